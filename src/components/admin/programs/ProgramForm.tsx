import { router } from "expo-router";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardSheet, Field, FormTextField, Screen, SegmentedControl, TwoColumns } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { levelSchema } from "@/domain/schemas/fields";
import { useProgramEditor } from "@/hooks/admin/useEditors";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { AreasField } from "../shared/AreasField";
import { EditorNotices } from "../shared/EditorNotices";
import { SaveButton } from "../shared/SaveButton";

/** Without a program, it creates a draft. */
export type ProgramFormProps = { authored?: AuthoredProgram };

export function ProgramForm({ authored }: ProgramFormProps): ReactElement {
  const { t } = useTranslation();
  const program = authored?.program;
  const editor = useProgramEditor(authored, leave);
  const guard = useLeaveGuard(editor.unsaved, editor.draft.forget);
  const { control } = editor.form;

  function leave({ id }: { id: string }): void {
    guard.release();
    router.dismissTo(`/manage/program/${id}`);
  }

  const levels = levelSchema.options.map((value) => ({ value, label: t(`common.levels.${value}`) }));
  const words = (
    <>
      <FormTextField control={control} name="title" label={t("admin.fields.title")} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t("admin.program.description")}
        hint={t("common.markdownHint")}
      />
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
      footer={<SaveButton {...editor.saving} />}
    >
      <EditorNotices editor={editor} />
      <TwoColumns first={words} second={audience} />
      <DiscardSheet {...guard.question} />
    </Screen>
  );
}
