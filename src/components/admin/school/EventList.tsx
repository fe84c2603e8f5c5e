import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, PagedTable, Screen } from "@/components/ui";
import type { AuthoredEvent } from "@/domain/schemas/authoring";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useEvents } from "@/hooks/admin/useAdminReads";
import { formatDateTime } from "@/i18n/format";
import { ConnectionNote } from "../shared/ConnectionNote";
import { DeleteDateSheet } from "../shared/DatedRow";
import { DeleteButton } from "../shared/DeleteButton";
import { EventSheet } from "./EventSheet";

export function EventList(): ReactElement {
  const { t } = useTranslation();
  const query = useEvents();
  const { remove } = useAdminActions();
  const [editing, setEditing] = useState<{ event?: AuthoredEvent }>();
  const [deleting, setDeleting] = useState<AuthoredEvent>();
  return (
    <Screen
      body="list"
      title={t("admin.events.title")}
      back="/manage"
      footer={<Button label={t("admin.events.add")} onPress={() => setEditing({})} />}
    >
      <PagedTable
        label={t("admin.events.title")}
        query={query}
        columns={[
          { title: t("admin.fields.title"), share: 2, cell: ({ title }) => title },
          { title: t("admin.events.starts"), cell: ({ startsAt }) => formatDateTime(startsAt) },
          { title: t("school.events.place"), share: 2, cell: ({ place = "" }) => place, inRow: () => null },
        ]}
        header={query.data && <ConnectionNote />}
        empty={<EmptyState icon="event" title={t("admin.events.empty")} message={t("admin.events.emptyHint")} />}
        icon={() => "event"}
        onOpen={(event) => setEditing({ event })}
        actions={(event) => <DeleteButton title={event.title} onPress={() => setDeleting(event)} />}
      />
      {editing && <EventSheet {...editing} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <DeleteDateSheet
          title={deleting.title}
          onDelete={() => remove("events", deleting.id)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
