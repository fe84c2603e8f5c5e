import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PageNotice } from "@/components/ui";
import { reportError } from "@/offline/reportError";
import { AppFrame } from "./AppFrame";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => reportError(error, "drawing a screen"), [error]);
  return (
    <AppFrame>
      <PageNotice
        icon="error-outline"
        title={t("errors.crashed")}
        message={t("errors.crashedHint")}
        action={{ label: t("errors.tryAgain"), onPress: () => void retry() }}
      />
    </AppFrame>
  );
}
