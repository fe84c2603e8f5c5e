import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Column, HeroCard, Icon, Row, Text, ValueRow } from "@/components/ui";
import { resultsOf, type Score } from "@/domain/learning/scoring";
import { formatPercent } from "@/i18n/format";
import { announce } from "@/platform/announce";

export type QuizResultProps = {
  /** Oldest first, each with the pass mark that applied to it, where that is known. */
  scores: (Score & { passPercent?: number })[];
  currentMark?: number;
  /** Absent where attempts are not counted. */
  attemptsLeft?: number;
  /** Closes the card of figures. */
  children?: ReactNode;
};

export function QuizResult({ scores, currentMark, attemptsLeft, children }: QuizResultProps): ReactElement {
  const { t } = useTranslation();
  const { passed } = resultsOf(scores);
  const locked = attemptsLeft === 0;
  const verdict = t(passed ? "lesson.quiz.passed" : "lesson.quiz.failed");
  const lastScore = formatPercent(scores.at(-1)?.scorePercent ?? 0);
  const showsBest = locked || (passed && scores.length > 1);
  const [best] = scores.filter((score) => score.passed === passed).sort((a, b) => b.scorePercent - a.scorePercent);
  const { scorePercent = 0, passPercent: appliedMark } = (showsBest ? best : scores.at(-1)) ?? {};
  const summary = t(showsBest ? "lesson.quiz.bestScore" : "lesson.quiz.yourScore", {
    score: formatPercent(scorePercent),
  });
  const detail = locked ? t("lesson.quiz.locked") : undefined;
  const spoken = t("common.labelled", { label: verdict, value: summary });
  useEffect(() => announce(spoken), [spoken]);

  return (
    <>
      <View role="status" aria-live="polite">
        {passed ? (
          <HeroCard overline={summary} title={verdict} detail={detail} />
        ) : (
          <Card>
            <Column gap="xs">
              <Text variant="label">{summary}</Text>
              <Row>
                <Icon name="cancel" ink="danger" />
                <Text variant="cardTitle" ink="danger" heading={2}>
                  {verdict}
                </Text>
              </Row>
              {!!detail && (
                <Text variant="detail" ink="secondary">
                  {detail}
                </Text>
              )}
            </Column>
          </Card>
        )}
      </View>
      <Card>
        {appliedMark !== undefined && (
          <ValueRow label={t("lesson.quiz.passMark")} value={t("common.percent", { percent: appliedMark })} />
        )}
        {currentMark !== undefined && currentMark !== appliedMark && (
          <ValueRow label={t("lesson.quiz.passMarkNow")} value={t("common.percent", { percent: currentMark })} />
        )}
        {scores.length > 1 && <ValueRow label={t("lesson.quiz.lastAttempt")} value={lastScore} />}
        {attemptsLeft !== undefined && <ValueRow label={t("lesson.quiz.attemptsLeft")} value={String(attemptsLeft)} />}
        {children}
      </Card>
    </>
  );
}
