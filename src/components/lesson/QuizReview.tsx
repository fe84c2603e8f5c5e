import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, Column, Row, Section, Text } from "@/components/ui";
import { Markdown } from "@/components/ui/Markdown";
import { reviewOf, type ReviewedQuestion } from "@/domain/learning/review";
import type { Question } from "@/domain/schemas/catalog";

const AT_A_TIME = 20;

function Part({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xxs">
      <Text variant="detail" ink="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}

const lines = (options: string[]): ReactElement[] => options.map((option, index) => <Text key={index}>{option}</Text>);

function ReviewCard({ number, text, given, solution }: ReviewedQuestion): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="reviewed-question">
      <Row spread wrap>
        <Text variant="label" ink="secondary">
          {t("quizReview.number", { number })}
        </Text>
        {given?.right === true && <Badge tone="success" icon="check" label={t("quizReview.isRight")} />}
        {given?.right === false && <Badge tone="danger" icon="close" label={t("quizReview.isWrong")} />}
      </Row>
      <Text variant="strong" heading={3}>
        {text}
      </Text>
      {given && (
        <Part label={t("quizReview.yourAnswer")}>
          {lines(given.options.length > 0 ? given.options : [t("quizReview.noAnswer")])}
        </Part>
      )}
      {solution && !given?.right && <Part label={t("quizReview.rightAnswer")}>{lines(solution.options)}</Part>}
      {!!solution?.explanation && (
        <Part label={t("quizReview.explanation")}>
          <Markdown text={solution.explanation} />
        </Part>
      )}
    </Card>
  );
}

export type QuizReviewProps = {
  questions: Question[];
  /** Undefined if the attempt was at other questions. */
  answers: number[][] | undefined;
  /** Any attempt has passed. */
  passed: boolean;
};

export function QuizReview({ questions, answers, passed }: QuizReviewProps): ReactElement {
  const { t } = useTranslation();
  const reviewed = useMemo(() => reviewOf(questions, answers, passed), [questions, answers, passed]);
  const [shown, setShown] = useState(AT_A_TIME);
  const count = reviewed.filter(({ given }) => given?.right === false).length;
  const summary = count === 0 ? t("quizReview.allRight") : t("quizReview.wrong", { count, total: questions.length });

  return (
    <Section title={t(answers || !passed ? "quizReview.title" : "quizReview.answersTitle")}>
      <Column gap="xxs">
        <Text ink="secondary">{answers ? summary : t("quizReview.changed")}</Text>
        {!passed && <Text ink="secondary">{t("quizReview.afterPass")}</Text>}
      </Column>
      {reviewed.slice(0, shown).map((question) => (
        <ReviewCard key={question.number} {...question} />
      ))}
      {reviewed.length > shown && (
        <Button variant="quiet" label={t("quizReview.showMore")} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Section>
  );
}
