import { router } from "expo-router";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardSheet, Field, FormTextField, Screen, SegmentedControl, TwoColumns } from "@/components/ui";
import { draftOfProgram, programDraftSchema } from "@/domain/authoringDrafts";
import type { Program } from "@/domain/schemas/catalog";
import { levelSchema } from "@/domain/schemas/fields";
import { useSaving } from "@/hooks/admin/useSaving";
import { useWrite } from "@/hooks/admin/useWrite";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { AreasField } from "../shared/AreasField";
import { SaveButton } from "../shared/SaveButton";

/** Without a program, it creates a draft. */
export type ProgramFormProps = { program?: Program };

export function ProgramForm({ program }: ProgramFormProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useZodForm(programDraftSchema, draftOfProgram(program), { hours: t("admin.program.hoursInvalid") });
  const { control } = form;
  const guard = useLeaveGuard(form.formState.isDirty);
  const saving = useSaving(form, async (input) => {
    const { id } = await (program
      ? write<Program>("PATCH", `/admin/programs/${program.id}`, input)
      : write<Program>("POST", "/admin/programs", input));
    guard.release();
    router.dismissTo(`/manage/program/${id}`);
  });

  const levels = levelSchema.options.map((value) => ({ value, label: t(`common.levels.${value}`) }));
  const words = (
    <>
      <FormTextField control={control} name="title" label={t("admin.fields.title")} />
      <FormTextField multiline control={control} name="description" label={t("admin.program.description")} />
      <FormTextField
        multiline
        control={control}
        name="outcomes"
        label={t("admin.program.outcomes")}
        hint={t("admin.program.outcomesHint")}
      />
      <FormTextField
        control={control}
        name="hours"
        inputMode="decimal"
        label={t("admin.program.hours")}
        hint={t("admin.program.hoursHint")}
      />
    </>
  );
  const audience = (
    <>
      <Controller
        control={control}
        name="level"
        render={({ field: { value, onChange } }) => (
          <Field label={t("admin.program.level")}>
            <SegmentedControl label={t("admin.program.level")} options={levels} value={value} onChange={onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="areaIds"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <AreasField value={value} onChange={onChange} error={error?.message} hint={t("admin.program.areasHint")} />
        )}
      />
    </>
  );

  return (
    <Screen
      title={t(program ? "admin.program.edit" : "admin.programs.new")}
      back={program ? `/manage/program/${program.id}` : "/manage"}
      footer={<SaveButton {...saving} />}
    >
      <TwoColumns first={words} second={audience} />
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
