import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ListRow, Row, Text, type IconName } from "@/components/ui";
import type { InboxItem, NotificationCategory } from "@/domain/schemas/notifications";
import { noticeWords } from "@/i18n/noticeWords";
import { formatDateTime } from "@/i18n/format";

export type InboxRowProps = { item: InboxItem; onOpen: (item: InboxItem) => void };

const ICONS: Record<NotificationCategory, IconName> = {
  newPrograms: "school",
  deadlines: "alarm",
  events: "event",
  replies: "forum",
};

export function InboxRow({ item, onOpen }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, body, status } = noticeWords(item, t);
  return (
    <ListRow
      icon={ICONS[item.category]}
      iconTone={item.read ? undefined : "accent"}
      title={title}
      detail={body}
      onPress={item.read && item.targetGone ? undefined : () => onOpen(item)}
    >
      {!!status && <Text variant="label">{status}</Text>}
      <Row wrap>
        <Text variant="caption" ink="faint">
          {t("notifications.sent", { date: formatDateTime(item.sentAt) })}
        </Text>
        {!item.read && <Badge tone="success" label={t("notifications.unread")} />}
      </Row>
    </ListRow>
  );
}
