import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedTable, SearchField, Text } from "@/components/ui";
import { useProgramSearch } from "@/hooks/admin/useAdminReads";
import { iconOfAreas, nameAreas, useAreas } from "@/hooks/catalog/useAreas";
import { joinDetails } from "@/i18n/format";
import { ConnectionNote } from "../shared/ConnectionNote";
import { programSummaryLine } from "./programSummaryLine";
import { StatusBadge } from "./StatusBadge";

export type ProgramListProps = { hint?: string; onOpen: (programId: string) => void };

export function ProgramList({ hint, onOpen }: ProgramListProps): ReactElement {
  const { t } = useTranslation();
  const { query, search, searching } = useProgramSearch();
  const { data: areas } = useAreas();

  const header = (
    <>
      {query.data && <ConnectionNote />}
      <SearchField label={t("admin.programs.search")} {...search} />
      {!!hint && <Text ink="secondary">{hint}</Text>}
    </>
  );
  const empty = searching ? (
    <EmptyState icon="search-off" title={t("admin.programs.noMatch")} message={t("admin.programs.noMatchHint")} />
  ) : (
    <EmptyState icon="school" title={t("admin.programs.empty")} message={t("admin.programs.emptyHint")} />
  );

  return (
    <PagedTable
      label={t("admin.programs.title")}
      query={query}
      header={header}
      empty={empty}
      icon={({ areaIds }) => iconOfAreas(areas, areaIds)}
      onOpen={({ id }) => onOpen(id)}
      columns={[
        { title: t("admin.program.title"), share: 3, cell: ({ title }) => title },
        {
          title: t("catalog.filters.area"),
          share: 2,
          cell: ({ areaIds }) => joinDetails(...nameAreas(areas, areaIds)),
          inRow: () => null,
        },
        { title: t("common.columns.details"), share: 2, cell: (program) => programSummaryLine(t, program) },
        { title: t("common.columns.status"), cell: ({ status }) => <StatusBadge status={status} /> },
      ]}
    />
  );
}
