import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionError } from "@/components/forums/ActionError";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { Button, EmptyState, PagedList, Section } from "@/components/ui";
import { useInbox } from "@/hooks/notifications/useInbox";
import { InboxRow } from "./InboxRow";

export type InboxListProps = { above: ReactNode };

export function InboxList({ above }: InboxListProps): ReactElement {
  const { t } = useTranslation();
  const { items, markRead, open } = useInbox();

  const markAll = items.data?.some((item) => !item.read) && (
    <Button compact variant="quiet" label={t("notifications.markAllRead")} onPress={() => markRead.mutate(undefined)} />
  );
  const header = (
    <>
      {above}
      <Section title={t("notifications.inbox")} action={markAll}>
        {items.data && <ConnectionNeeded message={t("notifications.offline")} />}
        <ActionError error={markRead.error} />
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
    <PagedList
      shape="row"
      query={items}
      header={header}
      empty={empty}
      renderItem={(item) => <InboxRow item={item} onOpen={open} />}
    />
  );
}
