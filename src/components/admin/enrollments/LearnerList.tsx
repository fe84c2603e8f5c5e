import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, EmptyState, PagedList, ProgressBar, Screen, SearchField, Text } from "@/components/ui";
import { useLearnerSearch, useProgramWithId } from "@/hooks/admin/useAdminReads";
import { ConnectionNote } from "../shared/ConnectionNote";
import { enrollmentStatusText } from "./enrollmentStatusText";

export type LearnerListProps = { programId: string };

export function LearnerList({ programId }: LearnerListProps): ReactElement {
  const { t } = useTranslation();
  const program = useProgramWithId(programId);
  const { query, search, searching } = useLearnerSearch(programId);

  const header = (
    <>
      {query.data && <ConnectionNote />}
      {program && (
        <Text variant="cardTitle" heading={2}>
          {program.title}
        </Text>
      )}
      <SearchField label={t("admin.people.search")} {...search} />
    </>
  );
  const empty = searching ? (
    <EmptyState icon="search-off" title={t("admin.people.noMatch")} message={t("admin.people.noMatchHint")} />
  ) : (
    <EmptyState icon="group" title={t("admin.enrollments.empty")} message={t("admin.enrollments.emptyHint")} />
  );

  return (
    <Screen body="list" title={t("admin.enrollments.title")} back="/manage">
      <PagedList
        grid
        query={query}
        header={header}
        empty={empty}
        renderItem={(learner) => (
          <Card onPress={() => router.push(`/manage/enrollment/${learner.id}`)}>
            <Column gap="xxs">
              <Text variant="section">{learner.displayName || t("admin.people.unnamed")}</Text>
              <Text variant="detail" ink="secondary">
                {learner.email}
              </Text>
            </Column>
            <ProgressBar percent={learner.percent} label={enrollmentStatusText(t, learner)} />
          </Card>
        )}
      />
    </Screen>
  );
}
