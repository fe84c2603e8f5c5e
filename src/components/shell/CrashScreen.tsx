import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PageNotice } from "@/components/ui";
import { AppFrame } from "./AppFrame";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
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
