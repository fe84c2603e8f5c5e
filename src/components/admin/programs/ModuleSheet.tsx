import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import { moduleInputSchema } from "@/domain/schemas/authoring";
import type { Module } from "@/domain/schemas/catalog";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { FormSheet } from "../shared/FormSheet";

export type ModuleSheetProps = { programId: string; module?: Module; onClose: () => void };

export function ModuleSheet({ programId, module, onClose }: ModuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useZodForm(moduleInputSchema, { title: module?.title ?? "" });
  const saving = useSaving(form, async (input) => {
    if (module) await write("PATCH", `/admin/modules/${module.id}`, input);
    else await write("POST", `/admin/programs/${programId}/modules`, input);
    onClose();
  });

  const title = t(module ? "admin.modules.rename" : "admin.modules.add");
  return (
    <FormSheet title={title} unsaved={form.formState.isDirty} onClose={onClose} {...saving}>
      <FormTextField
        autoFocus
        control={form.control}
        name="title"
        label={t("admin.fields.title")}
        onSubmitEditing={saving.submit}
      />
    </FormSheet>
  );
}
