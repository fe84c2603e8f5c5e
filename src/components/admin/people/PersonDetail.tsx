import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  HeroCard,
  ListRow,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  TwoColumns,
} from "@/components/ui";
import { rankOf, type PersonRecord } from "@/domain/schemas/administration";
import { usePerson } from "@/hooks/admin/usePeople";
import { formatDate } from "@/i18n/format";
import { enrollmentStatusText } from "../enrollments/enrollmentStatusText";
import { ConnectionNote } from "../shared/ConnectionNote";
import { Gradually } from "../shared/Gradually";
import { AccessCard } from "./AccessCard";
import { PersonBadges } from "./PersonBadges";
import { PersonSheet } from "./PersonSheet";
import { RoleCard } from "./RoleCard";

export type PersonDetailProps = { userId: string };

export function PersonDetail({ userId }: PersonDetailProps): ReactElement {
  const { t } = useTranslation();
  const query = usePerson(userId);
  const [editing, setEditing] = useState(false);

  const summary = (person: PersonRecord): ReactElement => (
    <>
      <ConnectionNote />
      <HeroCard
        overline={person.organisation}
        title={person.displayName || t("admin.people.unnamed")}
        detail={person.email}
      >
        <Row wrap gap="xs">
          <PersonBadges person={person} />
        </Row>
        <Text variant="detail" ink="secondary">
          {t(person.hasSignedIn ? "admin.people.since" : "admin.people.neverSignedIn", {
            date: formatDate(person.createdAt),
          })}
        </Text>
        <Button label={t("admin.people.edit")} onPress={() => setEditing(true)} />
      </HeroCard>
      <Section title={t("admin.people.programs")} count={person.enrollments.length}>
        {person.enrollments.length === 0 && <Text ink="secondary">{t("admin.people.noPrograms")}</Text>}
        <Gradually of="rows">
          {person.enrollments.map((enrollment) => (
            <ListRow
              key={enrollment.id}
              title={enrollment.programTitle}
              onPress={() => router.push(`/manage/enrollment/${enrollment.id}`)}
            >
              <ProgressBar percent={enrollment.percent} label={enrollmentStatusText(t, enrollment)} />
            </ListRow>
          ))}
        </Gradually>
      </Section>
      {editing && <PersonSheet person={person} onClose={() => setEditing(false)} />}
    </>
  );
  const controls = (person: PersonRecord): ReactElement => (
    <>
      <RoleCard key={rankOf(person)} person={person} />
      <AccessCard person={person} />
    </>
  );

  return (
    <Screen title={t("admin.people.person")} back="/manage/people">
      <QueryView query={query}>
        {(person) => <TwoColumns first={summary(person)} second={controls(person)} />}
      </QueryView>
    </Screen>
  );
}
