import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, EmptyState, PagedTable, Screen, Text } from "@/components/ui";
import type { LearnerFilter } from "@/domain/schemas/administration";
import { useLearnerSearch, useProgramWithId } from "@/hooks/admin/useAdminReads";
import { formatPercent } from "@/i18n/format";
import { LearnerTools } from "../imports/LearnerTools";
import { PersonSearch } from "../people/PersonSearch";
import { ConnectionNote } from "../shared/ConnectionNote";
import { enrollmentStatusText } from "./enrollmentStatusText";
import { LearnerFilters } from "./LearnerFilters";

export type LearnerListProps = { programId: string };

export function LearnerList({ programId }: LearnerListProps): ReactElement {
  const { t } = useTranslation();
  const program = useProgramWithId(programId);
  const [filter, setFilter] = useState<LearnerFilter>({});
  const { query, search, searching } = useLearnerSearch(programId, filter);

  const header = (
    <>
      {query.data && <ConnectionNote />}
      {program && (
        <Text variant="cardTitle" heading={2}>
          {program.title}
        </Text>
      )}
      {program && <LearnerTools program={program} />}
      <PersonSearch {...search} />
      <LearnerFilters programId={programId} filter={filter} onChange={setFilter} />
    </>
  );
  const empty =
    searching || filter.status || filter.organisation ? (
      <EmptyState icon="search-off" title={t("admin.people.noMatch")} message={t("admin.enrollments.noMatchHint")} />
    ) : (
      <EmptyState icon="group" title={t("admin.enrollments.empty")} message={t("admin.enrollments.emptyHint")} />
    );

  return (
    <Screen body="list" title={t("admin.enrollments.title")} back="/manage">
      <PagedTable
        label={t("admin.enrollments.title")}
        query={query}
        header={header}
        empty={empty}
        onOpen={({ id }) => router.push(`/manage/enrollment/${id}`)}
        columns={[
          {
            title: t("admin.people.name"),
            share: 2,
            cell: (learner) => learner.displayName || t("admin.people.unnamed"),
          },
          { title: t("admin.people.email"), share: 3, cell: (learner) => learner.email },
          { title: t("admin.people.organisation"), share: 2, cell: (learner) => learner.organisation },
          {
            title: t("admin.enrollments.filters.status"),
            share: 2,
            cell: (learner) => enrollmentStatusText(t, learner),
            inRow: (learner) => <Badge label={enrollmentStatusText(t, learner)} />,
          },
          {
            title: t("admin.enrollments.progress"),
            cell: ({ status, percent }) => (
              <Badge tone={status === "completed" ? "accent" : "neutral"} label={formatPercent(percent)} />
            ),
          },
        ]}
      />
    </Screen>
  );
}
