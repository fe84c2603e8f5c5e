import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  ProgressBar,
  QueryView,
  Screen,
  Section,
  Text,
  TwoColumns,
  ValueRow,
} from "@/components/ui";
import type { LearnerRecord } from "@/domain/schemas/administration";
import { useLearnerRecord } from "@/hooks/admin/useAdminReads";
import { formatDateTime, joinDetails } from "@/i18n/format";
import { ConnectionNote } from "../shared/ConnectionNote";
import { Gradually } from "../shared/Gradually";
import { CertificateCard } from "./CertificateCard";
import { LearnerRemoval } from "./LearnerRemoval";
import { LessonResultRow } from "./LessonResultRow";
import { enrollmentStatusText } from "./enrollmentStatusText";

export type LearnerDetailProps = { enrollmentId: string };

export function LearnerDetail({ enrollmentId }: LearnerDetailProps): ReactElement {
  const { t } = useTranslation();
  const query = useLearnerRecord(enrollmentId);

  const summary = (record: LearnerRecord): ReactElement => (
    <>
      <ConnectionNote />
      <Card hero>
        <Column gap="xs">
          <Text variant="label">{record.programTitle}</Text>
          <Text variant="section" ink="brand" heading={2}>
            {record.displayName || t("admin.people.unnamed")}
          </Text>
          <Text selectable variant="detail" ink="secondary">
            {joinDetails(record.email, record.organisation)}
          </Text>
        </Column>
        <ProgressBar percent={record.percent} label={enrollmentStatusText(t, record)} />
        {!!record.completedAt && !!record.completionReceivedAt && (
          <Column gap="xs">
            <ValueRow label={t("admin.enrollments.finished")} value={formatDateTime(record.completedAt)} />
            <ValueRow label={t("admin.enrollments.received")} value={formatDateTime(record.completionReceivedAt)} />
          </Column>
        )}
        <Button
          label={t("admin.enrollments.openPerson")}
          onPress={() => router.push(`/manage/person/${record.userId}`)}
        />
      </Card>
      <CertificateCard record={record} />
      <LearnerRemoval record={record} />
    </>
  );
  const results = ({ lessons }: LearnerRecord): ReactElement => (
    <Section title={t("admin.enrollments.lessons")} count={lessons.length}>
      <Gradually of="rows">
        {lessons.map((result) => (
          <LessonResultRow key={result.id} enrollmentId={enrollmentId} result={result} />
        ))}
      </Gradually>
    </Section>
  );

  return (
    <Screen title={t("admin.enrollments.learner")} back="/manage">
      <QueryView query={query}>
        {(record) => <TwoColumns wider="second" first={summary(record)} second={results(record)} />}
      </QueryView>
    </Screen>
  );
}
