import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Section, Text } from "@/components/ui";
import type { Assignment } from "@/domain/schemas/catalog";
import { DatedRow } from "../shared/DatedRow";
import { AssignmentSheet } from "./AssignmentSheet";

export type AssignmentSectionProps = { programId: string; assignments: Assignment[] };

export function AssignmentSection({ programId, assignments }: AssignmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ assignment?: Assignment }>();
  return (
    <Section title={t("admin.assignments.title")} count={assignments.length}>
      <Column gap="none">
        {assignments.length === 0 && <Text ink="faint">{t("admin.assignments.empty")}</Text>}
        {assignments.map((assignment) => (
          <DatedRow
            key={assignment.id}
            icon="flag"
            title={assignment.title}
            at={assignment.dueAt}
            path={`/admin/assignments/${assignment.id}`}
            onEdit={() => setEditing({ assignment })}
          />
        ))}
      </Column>
      <Button variant="quiet" icon="add" label={t("admin.assignments.add")} onPress={() => setEditing({})} />
      {editing && <AssignmentSheet programId={programId} {...editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
