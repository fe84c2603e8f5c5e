import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { useLessonProgress } from "@/hooks/sync/useLessonProgress";
import { useQuizStanding } from "@/hooks/sync/useQuizStanding";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { QuizAttempt } from "./QuizAttempt";
import { QuizResult } from "./QuizResult";

export function QuizLesson({ lesson }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const standing = useQuizStanding(lesson);
  const { attempts } = useLessonProgress(lesson.id);
  const { passed, locked, draft, attemptsUsed, attemptsLeft } = standing;
  const [passedBefore] = useState(passed);
  const [retrying, setRetrying] = useState(false);

  if (!locked && (draft || retrying || attemptsUsed === 0)) {
    return <QuizAttempt lesson={lesson} standing={standing} onSubmitted={() => setRetrying(false)} />;
  }

  const retry = !locked && (
    <Button variant={passed ? "quiet" : "primary"} label={t("lesson.quiz.retry")} onPress={() => setRetrying(true)} />
  );

  // The buttons stay out of the footer, where the second tap of a double tap on "Submit" would land.
  return (
    <LessonFrame lesson={lesson}>
      <QuizResult scores={attempts} passPercent={lesson.quizSettings?.passPercent} attemptsLeft={attemptsLeft}>
        {retry}
      </QuizResult>
      <Completion
        missing={t(locked ? "lesson.missing.attempts" : "lesson.missing.quiz")}
        justFinished={!passedBefore}
      />
    </LessonFrame>
  );
}
