import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import { assignmentInputSchema } from "@/domain/schemas/authoring";
import type { Assignment } from "@/domain/schemas/catalog";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { DateTimeField, noonInAWeek } from "../shared/DateTimeField";
import { FormSheet } from "../shared/FormSheet";

export type AssignmentSheetProps = { programId: string; assignment?: Assignment; onClose: () => void };

export function AssignmentSheet({ programId, assignment, onClose }: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useZodForm(assignmentInputSchema, assignment ?? { title: "", dueAt: noonInAWeek() });
  const saving = useSaving(form, async (input) => {
    if (assignment) await write("PATCH", `/admin/assignments/${assignment.id}`, input);
    else await write("POST", `/admin/programs/${programId}/assignments`, input);
    onClose();
  });

  const title = t(assignment ? "admin.assignments.edit" : "admin.assignments.add");
  return (
    <FormSheet title={title} unsaved={form.formState.isDirty} onClose={onClose} {...saving}>
      <FormTextField control={form.control} name="title" label={t("admin.fields.title")} />
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateTimeField label={t("admin.assignments.due")} value={value} onChange={onChange} error={error?.message} />
        )}
      />
    </FormSheet>
  );
}
