import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Section, TextField } from "@/components/ui";
import { limits } from "@/domain/limits";
import type { ReflectionBox } from "@/hooks/sync/useReflectionEditor";
import { useErrorText } from "@/hooks/useErrorText";

export type ReflectionFieldProps = { box: ReflectionBox };

export function ReflectionField({ box: { text, status, error, type, retry } }: ReflectionFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const label = t("lesson.caseStudy.reflection");
  const mark = {
    untouched: undefined,
    saving: <Badge label={t("lesson.caseStudy.saving")} />,
    saved: <Badge tone="success" icon="check" label={t("lesson.caseStudy.saved")} />,
    tooLong: <Badge tone="warning" label={t("lesson.caseStudy.tooLong")} />,
    failed: <Button compact variant="quiet" label={t("lesson.saveAgain")} onPress={() => void retry()} />,
  }[status];

  return (
    <Section title={label} action={mark}>
      <TextField
        multiline
        hideLabel
        label={label}
        value={text}
        onChangeText={(typed) => void type(typed)}
        hint={t("lesson.caseStudy.audience")}
        error={error ? errorText(error) : undefined}
        maxChars={limits.reflectionChars}
      />
    </Section>
  );
}
