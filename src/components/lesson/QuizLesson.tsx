import { useMutation } from "@tanstack/react-query";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { quizIdOf } from "@/domain/contentId";
import { wasTakenOn } from "@/domain/learning/review";
import { useCurrentQuiz } from "@/hooks/lesson/useCurrentQuiz";
import { useLessonProgress } from "@/hooks/sync/useLessonProgress";
import { useQuizStatus } from "@/hooks/sync/useQuizStatus";
import { usePolling } from "@/hooks/usePolling";
import { useSession } from "@/hooks/useSession";
import { Completion } from "./Completion";
import { LessonFrame } from "./LessonFrame";
import { QuizAttempt } from "./QuizAttempt";
import { QuizResult } from "./QuizResult";
import { QuizReview } from "./QuizReview";
import { RefusedAttempt } from "./RefusedAttempt";

/** A learner who has asked for another attempt may be waiting on this page. */
const GRANT_CHECK_MS = 5_000;

export function QuizLesson({ lesson }: LessonContent): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { quiz, takeCurrent } = useCurrentQuiz(lesson);
  const status = useQuizStatus(quiz);
  const { attempts } = useLessonProgress(quiz.id);
  const { passed, locked, wouldPassNow, draft, attemptsUsed, attemptsLeft } = status;
  const [passedBefore] = useState(passed);
  const retry = useMutation({ mutationFn: takeCurrent });
  const { questions, quizSettings } = draft ?? quiz;
  const askedId = useMemo(
    () => questions && quizSettings && quizIdOf({ questions, quizSettings }),
    [questions, quizSettings],
  );

  // An attempt ends on the version that it began with, which may no longer be the quiz's.
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);
  const last = attempts.at(-1);
  const reviewed = useMemo(
    () => (last && wasTakenOn(last, quiz) ? quiz : lastDraft?.attemptId === last?.id ? lastDraft : undefined),
    [last, quiz, lastDraft],
  );
  usePolling(() => locked && !passed && sync.readChanges(), GRANT_CHECK_MS);

  // After a pass the result comes first, and "Retry" takes up an attempt that was put aside.
  if (!locked && (retry.isSuccess || attemptsUsed === 0 || (draft && !passed))) {
    return <QuizAttempt key={askedId} lesson={quiz} status={status} onClose={retry.reset} />;
  }

  // An attempt that release 0.1.0 stored has no mark until the server is next read.
  const currentMark = quiz.quizSettings?.passPercent;
  const scores = attempts.map((attempt) => ({
    ...attempt,
    passPercent: attempt.passPercent ?? (attempt.lessonVersion === quiz.version ? currentMark : undefined),
  }));

  // The buttons stay out of the footer, where the second tap of a double tap on "Submit" would land.
  return (
    <LessonFrame lesson={quiz}>
      <RefusedAttempt lessonId={quiz.id} />
      <QuizResult scores={scores} currentMark={currentMark} attemptsLeft={attemptsLeft}>
        {wouldPassNow && !locked && <AlertPill message={t("lesson.quiz.wouldPass")} />}
        {!locked && (
          <Button
            variant={passed ? "quiet" : "primary"}
            label={t("lesson.quiz.retry")}
            busy={retry.isPending}
            onPress={() => retry.mutate()}
          />
        )}
      </QuizResult>
      <Completion
        missing={t(locked ? "lesson.missing.attempts" : "lesson.missing.quiz")}
        justFinished={!passedBefore}
        stuck={locked}
      />
      {last && (
        <QuizReview questions={(reviewed ?? quiz).questions ?? []} answers={reviewed && last.answers} passed={passed} />
      )}
    </LessonFrame>
  );
}
