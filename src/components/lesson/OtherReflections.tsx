import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ConfirmSheet, Row, Section, Text } from "@/components/ui";
import type { ReflectionEditor } from "@/data/reflectionEditor";
import type { Reflection } from "@/domain/schemas/progress";

export type OtherReflectionsProps = {
  others: Reflection[];
  canReplaceOwn: boolean;
  onDiscard: ReflectionEditor["discard"];
};

/** Texts written apart from the one in the box. All are kept until the learner discards one. */
export function OtherReflections({ others, canReplaceOwn, onDiscard }: OtherReflectionsProps): ReactElement {
  const { t } = useTranslation();
  const [doomed, setDoomed] = useState<Reflection | "own">();
  const close = (): void => setDoomed(undefined);
  const discard = useMutation({ mutationFn: onDiscard, onSuccess: close });

  return (
    <>
      {others.length > 0 && (
        <Section level={3} title={t("lesson.caseStudy.apart")}>
          <Text variant="detail" ink="secondary">
            {t("lesson.caseStudy.apartText")}
          </Text>
          {others.map((other) => (
            <Card key={other.text}>
              <Text selectable>{other.text}</Text>
              <Row>
                <Button compact variant="quietDanger" label={t("lesson.caseStudy.discardOther")} onPress={() => setDoomed(other)} />
              </Row>
            </Card>
          ))}
          {canReplaceOwn && (
            <Button compact variant="quietDanger" label={t("lesson.caseStudy.discardOwn")} onPress={() => setDoomed("own")} />
          )}
        </Section>
      )}
      <ConfirmSheet
        visible={doomed !== undefined}
        destructive
        title={t(doomed === "own" ? "lesson.caseStudy.confirmOwn" : "lesson.caseStudy.confirmOther")}
        message={t("lesson.caseStudy.confirmText")}
        confirmLabel={t("lesson.caseStudy.confirm")}
        busy={discard.isPending}
        error={discard.isError ? t("lesson.saveFailed") : undefined}
        onConfirm={() => doomed && discard.mutate(doomed)}
        onClose={close}
      />
    </>
  );
}
