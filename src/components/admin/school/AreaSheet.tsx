import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import type { Area } from "@/domain/schemas/catalog";
import { useAreaEditor } from "@/hooks/admin/useSchoolEditors";
import { FormSheet } from "../shared/FormSheet";
import { AreaIconField } from "./AreaIconField";

export type AreaSheetProps = { area?: Area; onClose: () => void };

export function AreaSheet({ area, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useAreaEditor(area, onClose);
  const { control } = editor.form;
  return (
    <FormSheet title={t(area ? "school.areas.edit" : "admin.areas.add")} editor={editor} onClose={onClose}>
      <FormTextField
        autoFocus={!area}
        control={control}
        name="name"
        label={t("admin.areas.name")}
        onSubmitEditing={editor.saving.submit}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field: { value, onChange } }) => <AreaIconField value={value} onChange={onChange} />}
      />
    </FormSheet>
  );
}
