import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { InboxRow } from "@/components/notifications/InboxRow";
import { NotificationSwitches } from "@/components/notifications/NotificationSwitches";
import { PermissionHint } from "@/components/notifications/PermissionHint";
import { AlertPill, Button, EmptyState, PagedList, Screen, Section, TwoColumns } from "@/components/ui";
import { useInbox } from "@/hooks/notifications/useInbox";
import { useErrorText } from "@/hooks/useErrorText";

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { items, markRead, open } = useInbox();

  const markAll = items.data?.some((item) => !item.read) && (
    <Button compact variant="quiet" label={t("notifications.markAllRead")} onPress={() => markRead.mutate(undefined)} />
  );
  const header = (
    <>
      <TwoColumns gap="md" first={<NotificationSwitches />} second={<PermissionHint />} />
      <Section title={t("notifications.inbox")} action={markAll}>
        {items.data && <ConnectionNeeded message={t("notifications.offline")} />}
        {markRead.error && <AlertPill tone="danger" message={errorText(markRead.error)} />}
      </Section>
    </>
  );
  const empty = (
    <EmptyState
      icon="notifications-none"
      title={t("notifications.emptyTitle")}
      message={t("notifications.emptyText")}
    />
  );

  return (
    <Screen body="list" title={t("notifications.title")}>
      <PagedList
        grid
        shape="row"
        query={items}
        header={header}
        empty={empty}
        renderItem={(item) => <InboxRow item={item} onOpen={open} />}
      />
    </Screen>
  );
}
