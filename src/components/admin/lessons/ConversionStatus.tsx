import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, ProgressBar, Text } from "@/components/ui";
import type { Conversion } from "@/domain/schemas/media";
import { useRetryConversion } from "@/hooks/admin/useConversions";
import { useErrorText } from "@/hooks/useErrorText";

export type ConversionStatusProps = { conversion: Conversion };

/** One line or a bar, without controls, so that it can stand in a list's row. */
export function ConversionStatus({ conversion: { state, playable, percent } }: ConversionStatusProps): ReactElement {
  const { t } = useTranslation();
  const words = t(`admin.conversion.${playable ? "small" : "full"}.${state}`);
  if (state === "converting") return <ProgressBar percent={percent} label={words} />;
  return (
    <Text variant="detail" ink={state === "failed" ? "danger" : "faint"}>
      {words}
    </Text>
  );
}

/** The status, or a failure with its cause and a way to try again. */
export function ConversionNotice({ conversion }: ConversionStatusProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { lessonId, playable, failure, failureDetail } = conversion;
  const retry = useRetryConversion(lessonId);
  if (!failure) return <ConversionStatus conversion={conversion} />;
  const cause = [t(`admin.conversion.causes.${failure}`), failureDetail].filter(Boolean).join("\n\n");
  return (
    <AlertPill
      tone={playable ? "warning" : "danger"}
      message={t(`admin.conversion.${playable ? "small" : "full"}.failed`)}
      detail={retry.error ? errorText(retry.error) : cause}
    >
      <Button
        compact
        variant="quiet"
        label={t("common.tryAgain")}
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </AlertPill>
  );
}
