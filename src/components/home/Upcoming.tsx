import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ListRow, Section, Skeleton, Text } from "@/components/ui";
import { useAgenda } from "@/hooks/home/useAgenda";
import { useErrorText } from "@/hooks/useErrorText";
import { formatDateTime, joinDetails } from "@/i18n/format";

const AT_FIRST = 3;

export function Upcoming(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { entries, error } = useAgenda();
  const [limit, setLimit] = useState(AT_FIRST);

  return (
    <Section title={t("home.upcoming")}>
      {!entries && (error ? <Text ink="faint">{errorText(error)}</Text> : <Skeleton shape="row" count={1} />)}
      {entries?.length === 0 && <Text ink="faint">{t("home.nothingUpcoming")}</Text>}
      {!!entries?.length && (
        <Column gap="none">
          {entries.slice(0, limit).map(({ id, kind, title, at, programId, programTitle }) => (
            <ListRow
              key={id}
              icon={kind === "due" ? "flag" : "event"}
              title={title}
              detail={joinDetails(t(`home.${kind}`, { date: formatDateTime(at) }), programTitle)}
              onPress={programId ? () => router.push(`/program/${programId}`) : undefined}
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
    </Section>
  );
}
