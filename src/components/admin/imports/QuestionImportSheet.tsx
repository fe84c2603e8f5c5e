import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import { fitIntoQuiz } from "@/domain/importedQuestions";
import { limits } from "@/domain/limits";
import type { QuestionInput } from "@/domain/schemas/authoring";
import { useQuestionImport } from "@/hooks/admin/useImport";
import { useErrorText } from "@/hooks/useErrorText";
import { joinDetails } from "@/i18n/format";
import { ServerError } from "@/offline/connection";
import { ImportSheet } from "./ImportSheet";
import { PreviewList } from "./PreviewList";

export type QuestionImportSheetProps = {
  existing: QuestionInput[];
  onAdd: (questions: QuestionInput[]) => void;
  onClose: () => void;
};

export function QuestionImportSheet({ existing, onAdd, onClose }: QuestionImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const source = useQuestionImport();
  const { questions = [], skipped = [] } = source.preview ?? {};

  // A bank has no words of its own for true and false, so they are those of a question that is typed in.
  const worded = (question: QuestionInput): QuestionInput =>
    question.kind === "trueFalse" && question.options[0] === "True"
      ? { ...question, options: [t("admin.quiz.true"), t("admin.quiz.false")] }
      : question;
  const { added, left } = fitIntoQuiz(existing, questions.map(worded));
  const add = <Button label={t("imports.questions.add", { count: added.length })} onPress={() => onAdd(added)} />;

  return (
    <ImportSheet subject="questions" source={source} confirm={added.length > 0 && add} onClose={onClose}>
      {added.length === 0 && <AlertPill tone="warning" message={t("imports.questions.none")} />}
      <PreviewList
        title={t("imports.skipped")}
        items={[...skipped, ...left]}
        describe={(item) =>
          "cause" in item
            ? { name: item.title, detail: errorText(new ServerError(400, item.cause)) }
            : { name: item.question.text, detail: t(`imports.questions.${item.why}`, { max: limits.quizQuestions }) }
        }
      />
      <PreviewList
        title={t("imports.questions.found")}
        items={added}
        describe={({ text, options, correct }) => ({
          name: text,
          detail: t("admin.quiz.answerIs", { answer: joinDetails(...correct.map((index) => options[index])) }),
        })}
      />
    </ImportSheet>
  );
}
