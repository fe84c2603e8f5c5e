import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import { useAreaEditor } from "@/hooks/admin/useEditors";
import { FormSheet } from "../shared/FormSheet";

export type AreaSheetProps = { onClose: () => void };

export function AreaSheet({ onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useAreaEditor(onClose);
  return (
    <FormSheet title={t("admin.areas.add")} editor={editor} onClose={onClose}>
      <FormTextField
        autoFocus
        control={editor.form.control}
        name="name"
        label={t("admin.areas.name")}
        hint={t("admin.areas.nameHint")}
        onSubmitEditing={editor.saving.submit}
      />
    </FormSheet>
  );
}
