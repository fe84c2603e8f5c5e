import { Slot } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppFrame } from "@/components/shell/AppFrame";
import { StorageGate } from "@/components/shell/StorageGate";
import { PageNotice } from "@/components/ui";
import { signedInCodeStalled } from "@/data/signedInCode.web";
import { useObservable } from "@/hooks/useObservable";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function SignInLayout(): ReactElement {
  const { t } = useTranslation();
  const stalled = useObservable(signedInCodeStalled);
  // After an upgrade the server no longer has this release's files, and only a reload helps.
  const reload = { label: t("shell.reload"), onPress: () => location.reload() };
  return (
    <AppFrame>
      {stalled ? (
        <PageNotice icon="downloading" title={t("shell.stalled")} message={t("shell.stalledHint")} action={reload} />
      ) : (
        <StorageGate>
          <Slot />
        </StorageGate>
      )}
    </AppFrame>
  );
}
