import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import { usePushPermission } from "@/hooks/notifications/usePushPermission";
import { reportAs } from "@/offline/reportError";
import { pushChannel } from "@/platform/pushChannel";

export function PermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  const { openSettings } = pushChannel;

  if (permission === "unasked") {
    return (
      <AlertPill icon="notifications" message={t("notifications.permission.unasked")}>
        <Button compact variant="accent" label={t("notifications.permission.ask")} onPress={ask} />
      </AlertPill>
    );
  }
  if (permission !== "denied") return null;
  return (
    <AlertPill
      tone="warning"
      icon="notifications-off"
      message={t(`notifications.permission.${openSettings ? "denied" : "deniedInBrowser"}`)}
    >
      {openSettings && (
        <Button
          compact
          variant="quiet"
          label={t("notifications.permission.openSettings")}
          onPress={() => void openSettings().catch(reportAs("opening the settings"))}
        />
      )}
    </AlertPill>
  );
}
