import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";
import { lessonViewOf, standingOf } from "@/offline/sync";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { QuizAttempt } from "./QuizAttempt";
import { QuizResult } from "./QuizResult";

export function QuizLesson({ lesson }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const state = useObservable(sync.state);
  const standing = standingOf(state, lesson);
  const { passed, locked, draft, attemptsUsed, attemptsLeft } = standing;
  const [passedBefore] = useState(passed);
  const [retrying, setRetrying] = useState(false);

  // Another device may have used attempts.
  useEffect(() => void sync.syncNow(), [sync]);

  if (!locked && (draft || retrying || attemptsUsed === 0)) {
    return <QuizAttempt lesson={lesson} standing={standing} onSubmitted={() => setRetrying(false)} />;
  }

  // The buttons stay out of the footer, where the second tap of a double tap on "Submit" would land.
  return (
    <LessonFrame lesson={lesson}>
      <QuizResult
        scores={lessonViewOf(state, lesson.id).attempts}
        passPercent={lesson.quizSettings?.passPercent}
        attemptsLeft={attemptsLeft}
      />
      {!locked && (
        <Button variant={passed ? "quiet" : "primary"} label={t("lesson.quiz.retry")} onPress={() => setRetrying(true)} />
      )}
      <Completion missing={t(locked ? "lesson.missing.attempts" : "lesson.missing.quiz")} justFinished={!passedBefore} />
    </LessonFrame>
  );
}
