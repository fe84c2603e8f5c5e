import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, HeroCard, ValueRow } from "@/components/ui";
import { resultsOf, type Score } from "@/domain/learning/scoring";
import { formatPercent } from "@/i18n/format";
import { announce } from "@/platform/announce";

export type QuizResultProps = {
  /** Oldest first. */
  scores: Score[];
  passPercent: number | undefined;
  /** Absent where attempts are not counted. */
  attemptsLeft?: number;
  /** Closes the card of figures. */
  children?: ReactNode;
};

export function QuizResult({ scores, passPercent = 0, attemptsLeft, children }: QuizResultProps): ReactElement {
  const { t } = useTranslation();
  const { passed, bestPercent = 0 } = resultsOf(scores);
  const locked = attemptsLeft === 0;
  const verdict = t(passed ? "lesson.quiz.passed" : "lesson.quiz.failed");
  const lastScore = formatPercent(scores.at(-1)?.scorePercent ?? 0);
  const summary =
    locked || (passed && scores.length > 1)
      ? t("lesson.quiz.bestScore", { score: formatPercent(bestPercent) })
      : t("lesson.quiz.yourScore", { score: lastScore });
  const spoken = t("common.labelled", { label: verdict, value: summary });
  useEffect(() => announce(spoken), [spoken]);

  return (
    <>
      <View role="status" aria-live="polite">
        <HeroCard overline={summary} title={verdict} detail={locked ? t("lesson.quiz.locked") : undefined} />
      </View>
      <Card>
        <ValueRow label={t("lesson.quiz.passMark")} value={t("common.percent", { percent: passPercent })} />
        {scores.length > 1 && <ValueRow label={t("lesson.quiz.lastAttempt")} value={lastScore} />}
        {attemptsLeft !== undefined && <ValueRow label={t("lesson.quiz.attemptsLeft")} value={String(attemptsLeft)} />}
        {children}
      </Card>
    </>
  );
}
