import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, ConfirmSheet, Field, Row, Section, Text } from "@/components/ui";
import { moved, type CheckedLesson, type LessonDraft } from "@/domain/authoringDrafts";
import { limits } from "@/domain/limits";
import type { QuestionInput } from "@/domain/schemas/authoring";
import { useDraftLeftUnder } from "@/hooks/forms/useKeptDraft";
import { joinDetails } from "@/i18n/format";
import { QuestionImportSheet } from "../imports/QuestionImportSheet";
import { DeleteButton } from "../shared/DeleteButton";
import { MoveButtons } from "../shared/MoveButtons";
import { QuestionSheet } from "./QuestionSheet";

export type QuestionsFieldProps = { control: Control<LessonDraft, unknown, CheckedLesson>; draftKey: string };

export function QuestionsField({ control, draftKey }: QuestionsFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: questions, onChange },
    fieldState: { error },
  } = useController({ control, name: "questions" });
  const [open, setOpen] = useState<{ sheet: "edit" | "delete" | "import"; index: number }>();
  useDraftLeftUnder(`${draftKey}/`, (index) => setOpen((now) => now ?? { sheet: "edit", index: Number(index) }));
  const nameOf = (index: number): string => t("admin.quiz.numbered", { number: index + 1 });
  const close = (): void => setOpen(undefined);

  function replace(index: number, ...replacement: QuestionInput[]): void {
    onChange([...questions.slice(0, index), ...replacement, ...questions.slice(index + 1)]);
    close();
  }

  return (
    <Section title={t("admin.quiz.questions")} count={questions.length}>
      {questions.map(({ kind, text, options, correct, points }, index) => (
        <Card key={index}>
          <Column gap="xs">
            <Text variant="detail" ink="secondary">
              {joinDetails(nameOf(index), t(`admin.quiz.kinds.${kind}`), t("admin.quiz.pointCount", { count: points }))}
            </Text>
            <Text variant="strong">{text}</Text>
            <Text variant="detail" ink="secondary">
              {t("admin.quiz.answerIs", {
                answer: joinDetails(...options.filter((_, option) => correct.includes(option))),
              })}
            </Text>
          </Column>
          <Row wrap>
            <Column grow>
              <Button
                compact
                variant="quiet"
                label={t("common.edit")}
                aria-label={t("admin.editNamed", { title: nameOf(index) })}
                onPress={() => setOpen({ sheet: "edit", index })}
              />
            </Column>
            <MoveButtons
              title={nameOf(index)}
              index={index}
              count={questions.length}
              onMove={(to) => onChange(moved(questions, index, to))}
            />
            <DeleteButton title={nameOf(index)} onPress={() => setOpen({ sheet: "delete", index })} />
          </Row>
        </Card>
      ))}
      <Field error={error?.message}>
        <Button
          variant="quiet"
          icon="add"
          label={t("admin.quiz.addQuestion")}
          disabled={questions.length >= limits.quizQuestions}
          onPress={() => setOpen({ sheet: "edit", index: questions.length })}
        />
      </Field>
      <Button
        variant="quiet"
        icon="upload-file"
        label={t("imports.questions.open")}
        disabled={questions.length >= limits.quizQuestions}
        onPress={() => setOpen({ sheet: "import", index: questions.length })}
      />

      {open?.sheet === "edit" && (
        <QuestionSheet
          title={nameOf(open.index)}
          draftKey={`${draftKey}/${open.index}`}
          question={questions[open.index]}
          onDone={(question) => replace(open.index, question)}
          onClose={close}
        />
      )}
      {open?.sheet === "import" && (
        <QuestionImportSheet
          existing={questions}
          onAdd={(added) => replace(questions.length, ...added)}
          onClose={close}
        />
      )}
      {open?.sheet === "delete" && (
        <ConfirmSheet
          visible
          destructive
          title={t("admin.deleteTitle", { title: nameOf(open.index) })}
          message={questions[open.index]?.text ?? ""}
          confirmLabel={t("common.delete")}
          onConfirm={() => replace(open.index)}
          onClose={close}
        />
      )}
    </Section>
  );
}
