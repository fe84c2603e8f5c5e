import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, Text } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { mayModerate } from "@/domain/forums";
import type { Thread } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { useThreadLock } from "@/hooks/forums/useThreadLock";
import { useProfile } from "@/hooks/useProfile";
import { ActionError } from "./ActionError";
import { ConnectionNeeded } from "./ConnectionNeeded";
import { ThreadBadges } from "./ThreadBadges";

export type ThreadHeaderProps = { thread: Thread; log: ThreadLog };

export function ThreadHeader({ thread, log }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const { threadTitleOf } = useForumWords();
  const lock = useThreadLock(thread.id, log);

  return (
    <>
      <Text variant="cardTitle" heading={2} ink={thread.titleRemoved && "faint"}>
        {threadTitleOf(thread)}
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
      <ActionError error={lock.error} />
      <ConnectionNeeded message={t("forums.offline")} />
    </>
  );
}
