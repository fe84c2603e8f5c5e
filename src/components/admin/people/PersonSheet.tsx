import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import type { Person } from "@/domain/schemas/administration";
import { usePersonEditor } from "@/hooks/admin/usePeople";
import { FormSheet } from "../shared/FormSheet";

export type PersonSheetProps = { person?: Person; onSaved?: (person: Person) => void; onClose: () => void };

/** Without a person, it adds one. */
export function PersonSheet({ person, onSaved, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = usePersonEditor(person, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const field = { control: editor.form.control, autoCorrect: false, onSubmitEditing: editor.saving.submit };
  return (
    <FormSheet title={t(person ? "admin.people.edit" : "admin.people.add")} editor={editor} onClose={onClose}>
      <FormTextField
        {...field}
        autoFocus
        name="email"
        label={t("admin.people.email")}
        hint={t(person ? "admin.people.emailChangeHint" : "admin.people.emailHint")}
        inputMode="email"
        autoCapitalize="none"
      />
      <FormTextField {...field} name="displayName" label={t("admin.people.name")} autoCapitalize="words" />
      <FormTextField {...field} name="organisation" label={t("admin.people.organisation")} />
    </FormSheet>
  );
}
