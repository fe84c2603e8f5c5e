import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row } from "@/components/ui";
import type { Thread } from "@/domain/schemas/forums";

export type ThreadBadgesProps = { thread: Thread };

export function ThreadBadges({ thread }: ThreadBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Badge tone="accent" label={t("forums.postCount", { count: thread.postCount })} />
      {thread.locked && <Badge icon="lock" label={t("forums.locked")} />}
    </Row>
  );
}
