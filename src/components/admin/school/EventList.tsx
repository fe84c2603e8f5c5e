import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, PagedList, Screen } from "@/components/ui";
import type { AuthoredEvent } from "@/domain/schemas/authoring";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useEvents } from "@/hooks/admin/useAdminReads";
import { ConnectionNote } from "../shared/ConnectionNote";
import { DatedRow } from "../shared/DatedRow";
import { EventSheet } from "./EventSheet";

export function EventList(): ReactElement {
  const { t } = useTranslation();
  const query = useEvents();
  const { remove } = useAdminActions();
  const [editing, setEditing] = useState<{ event?: AuthoredEvent }>();
  return (
    <Screen
      narrow
      body="list"
      title={t("admin.events.title")}
      back="/manage"
      footer={<Button label={t("admin.events.add")} onPress={() => setEditing({})} />}
    >
      <PagedList
        shape="row"
        query={query}
        header={query.data && <ConnectionNote />}
        empty={<EmptyState icon="event" title={t("admin.events.empty")} message={t("admin.events.emptyHint")} />}
        renderItem={(event) => (
          <DatedRow
            icon="event"
            title={event.title}
            at={event.startsAt}
            onDelete={() => remove("events", event.id)}
            onEdit={() => setEditing({ event })}
          />
        )}
      />
      {editing && <EventSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
