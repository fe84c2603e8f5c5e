import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Section, Text } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import type { Assignment } from "@/domain/schemas/catalog";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { DatedRow } from "../shared/DatedRow";
import { AssignmentSheet } from "./AssignmentSheet";

export type AssignmentSectionProps = { authored: AuthoredProgram };

export function AssignmentSection({ authored }: AssignmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const { assignments } = authored;
  const { remove } = useAdminActions();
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
            onDelete={() => remove("assignments", assignment.id)}
            onEdit={() => setEditing({ assignment })}
          />
        ))}
      </Column>
      <Button variant="quiet" icon="add" label={t("admin.assignments.add")} onPress={() => setEditing({})} />
      {editing && <AssignmentSheet authored={authored} {...editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
