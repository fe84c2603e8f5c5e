import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListRow } from "@/components/ui";

const PAGES = [
  { name: "events", icon: "event" },
  { name: "areas", icon: "category" },
  { name: "people", icon: "group" },
] as const;

export function SchoolMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      {PAGES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`admin.${name}.title`)}
          detail={t(`admin.${name}.summary`)}
          onPress={() => router.push(`/manage/${name}`)}
        />
      ))}
    </Column>
  );
}
