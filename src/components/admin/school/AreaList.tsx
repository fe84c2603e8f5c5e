import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ListRow, PagedList, Screen } from "@/components/ui";
import { useAreas } from "@/hooks/catalog/useAreas";
import { ConnectionNote } from "../shared/ConnectionNote";
import { AreaSheet } from "./AreaSheet";

export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const query = useAreas();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      narrow
      body="list"
      title={t("admin.areas.title")}
      back="/manage"
      footer={<Button label={t("admin.areas.add")} onPress={() => setAdding(true)} />}
    >
      <PagedList
        shape="row"
        query={query}
        header={query.data && <ConnectionNote />}
        empty={<EmptyState icon="category" title={t("admin.areas.empty")} message={t("admin.areas.summary")} />}
        renderItem={(area) => <ListRow icon="category" title={area.name} />}
      />
      {adding && <AreaSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
