import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, SearchField, Text } from "@/components/ui";
import type { SearchedList } from "@/hooks/admin/useAdminReads";

export function PersonSearch(search: SearchedList<never>["search"]): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <SearchField label={t("admin.people.search")} {...search} />
      <Text variant="detail" ink="secondary">
        {t("admin.people.searchHint")}
      </Text>
    </Column>
  );
}
