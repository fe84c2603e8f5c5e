import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ListRow } from "@/components/ui";

const PAGES = [
  { name: "settings", words: "school.settings", icon: "settings" },
  { name: "events", words: "admin.events", icon: "event" },
  { name: "areas", words: "admin.areas", icon: "category" },
  { name: "people", words: "admin.people", icon: "group" },
  { name: "activity", words: "admin.audit", icon: "history" },
] as const;

export function SchoolMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      {PAGES.map(({ name, words, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${words}.title`)}
          detail={t(`${words}.summary`)}
          onPress={() => router.push(`/manage/${name}`)}
        />
      ))}
    </Column>
  );
}
