import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text } from "@/components/ui";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { lessonViewOf } from "@/offline/sync";

export type PendingMarkProps = { lessonId: string };

/** A quiet line under a lesson whose work has not reached the server. Otherwise nothing. */
export function PendingMark({ lessonId }: PendingMarkProps): ReactElement | null {
  const { t } = useTranslation();
  const waiting = useSyncState((state) => lessonViewOf(state, lessonId).pendingSync);
  const refused = useSyncState((state) => {
    const row = state.progress.get(lessonId);
    return !row?.dismissed && row?.refused;
  });
  if (!waiting && !refused) return null;
  return (
    <Row gap="xs">
      <Icon name={refused ? "sync-problem" : "cloud-queue"} size="small" ink="secondary" />
      <Text variant="caption" ink="secondary">
        {t(refused ? "sync.refusedMark" : "sync.pendingMark")}
      </Text>
    </Row>
  );
}
