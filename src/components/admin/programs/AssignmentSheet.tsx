import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import type { Assignment } from "@/domain/schemas/catalog";
import { useAssignmentEditor } from "@/hooks/admin/useEditors";
import { DateTimeField } from "../shared/DateTimeField";
import { FormSheet } from "../shared/FormSheet";

export type AssignmentSheetProps = { authored: AuthoredProgram; assignment?: Assignment; onClose: () => void };

export function AssignmentSheet({ authored, assignment, onClose }: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useAssignmentEditor(authored, assignment, onClose);
  const title = t(assignment ? "admin.assignments.edit" : "admin.assignments.add");
  return (
    <FormSheet title={title} editor={editor} onClose={onClose}>
      <FormTextField control={editor.form.control} name="title" label={t("admin.fields.title")} />
      <Controller
        control={editor.form.control}
        name="dueAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateTimeField label={t("admin.assignments.due")} value={value} onChange={onChange} error={error?.message} />
        )}
      />
    </FormSheet>
  );
}
