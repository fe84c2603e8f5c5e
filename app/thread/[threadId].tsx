import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ThreadView } from "@/components/forums/ThreadView";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useLiveThread } from "@/hooks/forums/useLiveThread";
import { ServerError } from "@/offline/connection";

export default function ThreadScreen(): ReactElement {
  const { threadId, at } = useLocalSearchParams<{ threadId: string; at?: string }>();
  return <LiveThread key={threadId} threadId={threadId} startAtLatest={at === "latest"} />;
}

function LiveThread({ threadId, startAtLatest }: { threadId: string; startAtLatest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { thread, log } = useLiveThread(threadId);
  if (thread.data) return <ThreadView thread={thread.data} log={log} startAtLatest={startAtLatest} />;

  return (
    <Screen narrow title={t("forums.thread")} back="/discussions">
      {thread.error instanceof ServerError && thread.error.status === 404 ? (
        <EmptyState icon="forum" title={t("forums.gone")} />
      ) : (
        <QueryView query={thread}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
