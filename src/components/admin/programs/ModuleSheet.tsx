import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import type { Module } from "@/domain/schemas/catalog";
import { useModuleEditor } from "@/hooks/admin/useEditors";
import { FormSheet } from "../shared/FormSheet";

export type ModuleSheetProps = { authored: AuthoredProgram; module?: Module; onClose: () => void };

export function ModuleSheet({ authored, module, onClose }: ModuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useModuleEditor(authored, module, onClose);
  const title = t(module ? "admin.modules.rename" : "admin.modules.add");
  return (
    <FormSheet title={title} editor={editor} onClose={onClose}>
      <FormTextField
        autoFocus
        control={editor.form.control}
        name="title"
        label={t("admin.fields.title")}
        onSubmitEditing={editor.saving.submit}
      />
    </FormSheet>
  );
}
