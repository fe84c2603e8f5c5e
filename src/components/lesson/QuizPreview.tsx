import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { scoreAnswers, type Quiz } from "@/domain/learning/scoring";
import { useQuizSteps } from "@/hooks/lesson/useQuizSteps";
import { QuizButtons } from "./QuizButtons";
import { QuizQuestion } from "./QuizQuestion";
import { QuizResult } from "./QuizResult";
import { QuizReview } from "./QuizReview";

export type QuizPreviewProps = { quiz: Quiz; onRestart: () => void };

export function QuizPreview({ quiz, onRestart }: QuizPreviewProps): ReactElement {
  const { t } = useTranslation();
  const steps = useQuizSteps(quiz);
  const [submitted, setSubmitted] = useState(false);
  const score = scoreAnswers(quiz, steps.answers);

  return submitted ? (
    <>
      <QuizResult scores={[{ ...score, passPercent: quiz.quizSettings.passPercent }]}>
        <Button variant="quiet" label={t("lesson.quiz.retry")} onPress={onRestart} />
      </QuizResult>
      <QuizReview questions={quiz.questions} answers={steps.answers} passed={score.passed} />
    </>
  ) : (
    <>
      <QuizQuestion steps={steps} />
      <QuizButtons steps={steps} onSubmit={() => setSubmitted(true)} />
    </>
  );
}
