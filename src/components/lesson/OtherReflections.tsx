import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ConfirmSheet, Row, Section, Text } from "@/components/ui";
import type { Reflection } from "@/domain/schemas/progress";
import type { ReflectionBox } from "@/hooks/sync/useReflectionEditor";

export type OtherReflectionsProps = { box: ReflectionBox };

/** Texts written apart from the one in the box. All are kept until the learner discards one. */
export function OtherReflections({ box: { others, switchTo, discard } }: OtherReflectionsProps): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Reflection>();

  function confirm(): void {
    if (asked) void discard(asked);
    setAsked(undefined);
  }

  return (
    <Section level={3} title={t("lesson.caseStudy.apart")}>
      <Text variant="detail" ink="secondary">
        {t("lesson.caseStudy.apartText")}
      </Text>
      {others.map((other) => (
        <Card key={other.text}>
          <Text selectable>{other.text}</Text>
          <Row wrap>
            <Button
              compact
              variant="quiet"
              label={t("lesson.caseStudy.editOther")}
              onPress={() => void switchTo(other)}
            />
            <Button
              compact
              variant="quietDanger"
              label={t("lesson.caseStudy.discardOther")}
              onPress={() => setAsked(other)}
            />
          </Row>
        </Card>
      ))}
      <ConfirmSheet
        visible={asked !== undefined}
        destructive
        title={t("lesson.caseStudy.confirmTitle")}
        message={t("lesson.caseStudy.confirmText")}
        confirmLabel={t("lesson.caseStudy.confirm")}
        onConfirm={confirm}
        onClose={() => setAsked(undefined)}
      />
    </Section>
  );
}
