import { useRef, type ReactElement } from "react";
import { useController, useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, ChoiceGroup, FormTextField, SegmentedControl } from "@/components/ui";
import { draftFieldsSchema, draftOfQuestion, marksWithout, questionDraftSchema } from "@/domain/authoringDrafts";
import { limits } from "@/domain/limits";
import type { QuestionInput } from "@/domain/schemas/authoring";
import { questionKindSchema } from "@/domain/schemas/catalog";
import { useSaving } from "@/hooks/admin/useSaving";
import { useKeptDraft } from "@/hooks/forms/useKeptDraft";
import { useZodForm } from "@/hooks/forms/useZodForm";
import { FormSheet } from "../shared/FormSheet";

export type QuestionSheetProps = {
  title: string;
  draftKey: string;
  question?: QuestionInput;
  onDone: (question: QuestionInput) => void;
  onClose: () => void;
};

export function QuestionSheet({ title, draftKey, question, onDone, onClose }: QuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(questionDraftSchema, draftOfQuestion(question), { correct: t("admin.quiz.markCorrect") });
  const { control } = form;
  const { field: kind } = useController({ control, name: "kind" });
  const { field: correct, fieldState } = useController({ control, name: "correct" });
  const options = useFieldArray({ control, name: "options" });
  const texts = useWatch({ control, name: "options" });
  // Options typed before a switch to true/false come back when it is undone.
  const setAside = useRef(draftOfQuestion().options);
  const draft = useKeptDraft(form, draftKey, { fields: draftFieldsSchema });
  const saving = useSaving(form, async (checked) => {
    draft.forget();
    onDone(checked);
  });
  const editor = { unsaved: form.formState.isDirty, draft, saving };

  function changeKind(next: QuestionInput["kind"]): void {
    if (next === kind.value) return;
    if (next === "trueFalse") {
      setAside.current = texts;
      options.replace([{ text: t("admin.quiz.true") }, { text: t("admin.quiz.false") }]);
    } else if (kind.value === "trueFalse") options.replace(setAside.current);
    if (kind.value !== "single" || next !== "multi") form.setValue("correct", []);
    kind.onChange(next);
  }

  function removeOption(index: number): void {
    options.remove(index);
    form.setValue("correct", marksWithout(correct.value, index));
  }

  const optionName = (index: number): string => t("admin.quiz.option", { number: index + 1 });
  const answers = {
    options: texts.map(({ text }, value) => ({ value, label: text.trim() || optionName(value) })),
    error: fieldState.error?.message,
  };

  return (
    <FormSheet title={title} saveLabel={t("common.done")} editor={editor} onClose={onClose}>
      <SegmentedControl
        label={t("admin.quiz.kind")}
        options={questionKindSchema.options.map((value) => ({ value, label: t(`admin.quiz.kindsInShort.${value}`) }))}
        value={kind.value}
        onChange={changeKind}
      />
      <FormTextField multiline control={control} name="text" label={t("admin.quiz.question")} />
      {kind.value !== "trueFalse" && (
        <>
          {options.fields.map(({ id }, index) => (
            <FormTextField
              key={id}
              control={control}
              name={`options.${index}.text`}
              label={optionName(index)}
              trailing={
                options.fields.length > 2 && (
                  <Button
                    iconOnly
                    variant="plain"
                    icon="close"
                    label={t("admin.deleteNamed", { title: optionName(index) })}
                    onPress={() => removeOption(index)}
                  />
                )
              }
            />
          ))}
          <Button
            variant="quiet"
            icon="add"
            label={t("admin.quiz.addOption")}
            disabled={options.fields.length >= limits.questionOptions}
            onPress={() => options.append({ text: "" })}
          />
        </>
      )}
      {kind.value === "multi" ? (
        <ChoiceGroup
          multiple
          label={t("admin.quiz.correctAnswers")}
          value={correct.value}
          onChange={correct.onChange}
          {...answers}
        />
      ) : (
        <ChoiceGroup
          label={t("admin.quiz.correctAnswer")}
          value={correct.value[0]}
          onChange={(index) => correct.onChange([index])}
          {...answers}
        />
      )}
      <FormTextField control={control} name="points" inputMode="numeric" label={t("admin.quiz.points")} />
      <FormTextField
        multiline
        control={control}
        name="explanation"
        label={t("quizReview.explanationField")}
        hint={t("quizReview.explanationHint")}
      />
    </FormSheet>
  );
}
