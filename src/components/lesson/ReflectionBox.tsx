import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Section, TextField } from "@/components/ui";
import type { ReflectionView } from "@/data/reflectionEditor";
import { limits } from "@/domain/limits";

export type ReflectionBoxProps = Pick<ReflectionView, "text" | "status"> & { onType: (text: string) => void };

export function ReflectionBox({ text, status, onType }: ReflectionBoxProps): ReactElement {
  const { t } = useTranslation();
  const label = t("lesson.caseStudy.reflection");
  const errors: Partial<Record<typeof status, string>> = {
    tooLong: t("lesson.caseStudy.tooLong", { max: limits.reflectionChars }),
    failed: t("lesson.caseStudy.failed"),
  };
  const marks: Partial<Record<typeof status, ReactElement>> = {
    saving: <Badge label={t("lesson.caseStudy.saving")} />,
    saved: <Badge tone="success" icon="check" label={t("lesson.caseStudy.saved")} />,
  };
  return (
    <Section title={label} action={marks[status]}>
      <TextField
        multiline
        hideLabel
        label={label}
        value={text}
        onChangeText={onType}
        hint={t("lesson.caseStudy.audience")}
        error={errors[status]}
        maxChars={limits.reflectionChars}
      />
    </Section>
  );
}
