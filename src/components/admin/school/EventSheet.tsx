import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui";
import { eventInputSchema } from "@/domain/schemas/authoring";
import type { SchoolEvent } from "@/domain/schemas/catalog";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { AreasField } from "../shared/AreasField";
import { DateTimeField, noonInAWeek } from "../shared/DateTimeField";
import { FormSheet } from "../shared/FormSheet";
import { ProgramChooser } from "./ProgramChooser";

export type EventSheetProps = { event?: SchoolEvent; onClose: () => void };

/** An event with neither an area nor a program would reach nobody. */
const schema = eventInputSchema.refine(({ areaIds, programId }) => areaIds.length > 0 || !!programId, {
  path: ["areaIds"],
  params: { code: "admin.events.noAudience" },
});

export function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useZodForm(schema, { title: "", startsAt: noonInAWeek(), areaIds: [], programId: null, ...event });
  const { control } = form;
  const saving = useSaving(form, async (input) => {
    if (event) await write("PATCH", `/admin/events/${event.id}`, input);
    else await write("POST", "/admin/events", input);
    onClose();
  });

  return (
    <FormSheet
      title={t(event ? "admin.events.edit" : "admin.events.add")}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      {...saving}
    >
      <FormTextField control={control} name="title" label={t("admin.fields.title")} />
      <Controller
        control={control}
        name="startsAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateTimeField label={t("admin.events.starts")} value={value} onChange={onChange} error={error?.message} />
        )}
      />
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
