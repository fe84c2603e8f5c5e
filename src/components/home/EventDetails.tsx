import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field, Sheet, Text } from "@/components/ui";
import { LinkedText } from "@/components/ui/LinkedText";
import type { AgendaEntry } from "@/hooks/home/useAgenda";
import { formatDateTime } from "@/i18n/format";

export type EventDetailsProps = { event: AgendaEntry; onClose: () => void };

export function EventDetails({ event, onClose }: EventDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { title, at, place, description, programId } = event;

  function openProgram(): void {
    onClose();
    router.push(`/program/${programId}`);
  }

  const footer = !!programId && <Button variant="quiet" label={t("school.events.openProgram")} onPress={openProgram} />;
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <Field label={t("admin.events.starts")}>
        <Text>{formatDateTime(at)}</Text>
      </Field>
      {!!place && (
        <Field label={t("school.events.place")}>
          <LinkedText selectable text={place} />
        </Field>
      )}
      {!!description && <LinkedText selectable text={description} />}
    </Sheet>
  );
}
