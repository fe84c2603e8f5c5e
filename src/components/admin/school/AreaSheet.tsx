import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import { areaInputSchema } from "@/domain/schemas/authoring";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { FormSheet } from "../shared/FormSheet";

export type AreaSheetProps = { onClose: () => void };

export function AreaSheet({ onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useZodForm(areaInputSchema, { name: "" });
  const saving = useSaving(form, (input) => write("POST", "/admin/areas", input).then(onClose));
  return (
    <FormSheet title={t("admin.areas.add")} unsaved={form.formState.isDirty} onClose={onClose} {...saving}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t("admin.areas.name")}
        hint={t("admin.areas.nameHint")}
        onSubmitEditing={saving.submit}
      />
    </FormSheet>
  );
}
