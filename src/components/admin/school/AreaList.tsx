import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, EmptyState, PagedTable, Screen } from "@/components/ui";
import { iconOfArea } from "@/domain/areaIcons";
import type { Area } from "@/domain/schemas/catalog";
import { useSchoolActions } from "@/hooks/admin/useSchoolActions";
import { useAreas } from "@/hooks/catalog/useAreas";
import { ActionSheet } from "../shared/ActionSheet";
import { ConnectionNote } from "../shared/ConnectionNote";
import { AreaSheet } from "./AreaSheet";

const stepOf = ({ retired }: Area): "offer" | "retire" => (retired ? "offer" : "retire");

export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const query = useAreas();
  const { setRetired } = useSchoolActions();
  const [editing, setEditing] = useState<{ area?: Area }>();
  const [asked, setAsked] = useState<Area>();
  const retiredMark = (area: Area): ReactElement | null =>
    area.retired ? <Badge tone="warning" label={t("school.areas.retired")} /> : null;
  return (
    <Screen
      body="list"
      title={t("admin.areas.title")}
      back="/manage"
      footer={<Button label={t("admin.areas.add")} onPress={() => setEditing({})} />}
    >
      <PagedTable
        label={t("admin.areas.title")}
        query={query}
        columns={[
          { title: t("admin.areas.name"), share: 3, cell: ({ name }) => name },
          {
            title: t("school.areas.status"),
            cell: (area) => retiredMark(area) ?? t("school.areas.offered"),
            inRow: retiredMark,
          },
        ]}
        header={query.data && <ConnectionNote />}
        empty={<EmptyState icon="category" title={t("admin.areas.empty")} message={t("admin.areas.summary")} />}
        icon={iconOfArea}
        onOpen={(area) => setEditing({ area })}
        actions={(area) => (
          <Button
            iconOnly
            icon={area.retired ? "restore" : "archive"}
            label={t(`school.areas.${stepOf(area)}Named`, { name: area.name })}
            onPress={() => setAsked(area)}
          />
        )}
      />
      {editing && <AreaSheet {...editing} onClose={() => setEditing(undefined)} />}
      {asked && (
        <ActionSheet
          title={t(`school.areas.${stepOf(asked)}Question`, { name: asked.name })}
          message={t(`school.areas.${stepOf(asked)}Effect`)}
          confirmLabel={t(`school.areas.${stepOf(asked)}`)}
          run={() => setRetired(asked.id, !asked.retired)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Screen>
  );
}
