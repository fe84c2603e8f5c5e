import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Card, Column, Row, Text, Thumbnail, type IconName } from "@/components/ui";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { useReachable } from "@/hooks/useReachable";
import { useSession } from "@/hooks/useSession";
import { formatDateTime } from "@/i18n/format";
import { reportAs } from "@/offline/reportError";
import { queueStatusOf, type QueueStatus } from "@/offline/sync";
import { RefusedItems } from "./RefusedItems";

const ICONS: Record<QueueStatus["headline"], IconName> = {
  checking: "cloud-queue",
  unreadable: "sync-problem",
  offline: "cloud-off",
  retrying: "sync-problem",
  sending: "cloud-upload",
  refused: "sync-problem",
  unconfirmed: "sync-problem",
  saved: "cloud-done",
};

/** The queue in plain words, with what was refused and why. */
export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const state = useSyncState((whole) => whole);
  const { headline, count, refused, damaged, syncedAt } = queueStatusOf(state, useReachable());
  // Only the learner's own request spins the button. Uploads behind the scenes would make it flicker.
  const [asked, setAsked] = useState(false);

  function syncNow(): void {
    setAsked(true);
    void sync.syncNow().then(() => setAsked(false));
  }

  return (
    <Card testID="sync-status">
      <Row gap="md">
        <Thumbnail icon={ICONS[headline]} tone={headline === "saved" ? "success" : undefined} />
        <Column gap="xxs" grow>
          <Text variant="strong" role="status" aria-live="polite">
            {t(`sync.status.${headline}`, { count })}
          </Text>
          <Text variant="detail" ink="secondary">
            {syncedAt ? t("sync.lastSync", { time: formatDateTime(syncedAt) }) : t("sync.neverSynced")}
          </Text>
        </Column>
      </Row>
      {state.storageFailure && <AlertPill tone="danger" message={t(`sync.storage.${state.storageFailure}`)} />}
      {damaged && (
        <AlertPill tone="warning" message={t("sync.damaged")}>
          <Button
            compact
            variant="quiet"
            label={t("sync.dismiss")}
            onPress={() => void sync.dismissDamage().catch(reportAs("dismissing a notice"))}
          />
        </AlertPill>
      )}
      <RefusedItems items={refused} />
      <Button variant="quiet" icon="sync" label={t("sync.syncNow")} busy={asked} onPress={syncNow} />
    </Card>
  );
}
