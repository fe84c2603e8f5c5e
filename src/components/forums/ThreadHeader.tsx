import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Row, Text } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { mayModerate } from "@/domain/forums";
import type { Thread } from "@/domain/schemas/forums";
import { useErrorText } from "@/hooks/useErrorText";
import { useProfile } from "@/hooks/useProfile";
import { useSession } from "@/hooks/useSession";
import { ConnectionNeeded } from "./ConnectionNeeded";
import { ThreadBadges } from "./ThreadBadges";

export type ThreadHeaderProps = { thread: Thread; log: ThreadLog };

export function ThreadHeader({ thread, log }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { profile } = useProfile();
  const errorText = useErrorText();
  const lock = useMutation({
    mutationFn: (locked: boolean) => api.json<Thread>(`/threads/${thread.id}`, { method: "PATCH", body: { locked } }),
    onSuccess: ({ id, locked }) => log.record({ type: "thread.locked", threadId: id, locked }),
  });

  return (
    <>
      <Text variant="cardTitle" heading={2}>
        {thread.title}
      </Text>
      <Row spread wrap>
        <ThreadBadges thread={thread} />
        {mayModerate(profile) && (
          <Button
            compact
            variant="quiet"
            icon={thread.locked ? "lock-open" : "lock"}
            label={t(thread.locked ? "forums.unlock" : "forums.lock")}
            busy={lock.isPending}
            onPress={() => lock.mutate(!thread.locked)}
          />
        )}
      </Row>
      {lock.error && <AlertPill tone="danger" message={errorText(lock.error)} />}
      <ConnectionNeeded message={t("forums.offline")} />
    </>
  );
}
