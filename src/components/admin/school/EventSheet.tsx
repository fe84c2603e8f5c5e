import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import type { AuthoredEvent } from "@/domain/schemas/authoring";
import { useEventEditor } from "@/hooks/admin/useEditors";
import { AreasField } from "../shared/AreasField";
import { DateTimeField } from "../shared/DateTimeField";
import { FormSheet } from "../shared/FormSheet";
import { ProgramChooser } from "./ProgramChooser";

export type EventSheetProps = { event?: AuthoredEvent; onClose: () => void };

export function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const editor = useEventEditor(event, onClose);
  const { control } = editor.form;
  return (
    <FormSheet title={t(event ? "admin.events.edit" : "admin.events.add")} editor={editor} onClose={onClose}>
      <FormTextField control={control} name="title" label={t("admin.fields.title")} />
      <Controller
        control={control}
        name="startsAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateTimeField label={t("admin.events.starts")} value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="place"
        label={t("school.events.place")}
        hint={t("school.events.placeHint")}
      />
      <FormTextField multiline control={control} name="description" label={t("school.events.description")} />
      <Controller
        control={control}
        name="areaIds"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <AreasField value={value} onChange={onChange} error={error?.message} hint={t("admin.events.areasHint")} />
        )}
      />
      <Controller
        control={control}
        name="programId"
        rules={{ deps: ["areaIds"] }}
        render={({ field: { value, onChange } }) => <ProgramChooser value={value} onChange={onChange} />}
      />
    </FormSheet>
  );
}
