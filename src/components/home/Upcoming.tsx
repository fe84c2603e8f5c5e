import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ListRow, Section, Skeleton, Text } from "@/components/ui";
import { useAgenda, type AgendaEntry } from "@/hooks/home/useAgenda";
import { useErrorText } from "@/hooks/useErrorText";
import { formatDateTime, joinDetails } from "@/i18n/format";
import { EventDetails } from "./EventDetails";

const AT_FIRST = 3;

export function Upcoming(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { entries, error } = useAgenda();
  const [limit, setLimit] = useState(AT_FIRST);
  const [openId, setOpenId] = useState<string>();
  const open = entries?.find(({ id }) => id === openId);

  function actionOf({ id, place, description, programId }: AgendaEntry): (() => void) | undefined {
    if (place || description) return () => setOpenId(id);
    return programId ? () => router.push(`/program/${programId}`) : undefined;
  }

  return (
    <Section title={t("home.upcoming")}>
      {!entries && (error ? <Text ink="faint">{errorText(error)}</Text> : <Skeleton shape="row" count={1} />)}
      {entries?.length === 0 && <Text ink="faint">{t("home.nothingUpcoming")}</Text>}
      {!!entries?.length && (
        <Column gap="none">
          {entries.slice(0, limit).map((entry) => (
            <ListRow
              key={entry.id}
              icon={entry.kind === "due" ? "flag" : "event"}
              title={entry.title}
              detail={joinDetails(
                t(`home.${entry.kind}`, { date: formatDateTime(entry.at) }),
                entry.programTitle,
                !entry.place?.includes("://") && entry.place,
              )}
              onPress={actionOf(entry)}
            />
          ))}
        </Column>
      )}
      {entries && entries.length > limit && (
        <Button
          variant="quiet"
          label={t("home.showAll", { total: entries.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
      {open && <EventDetails event={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
