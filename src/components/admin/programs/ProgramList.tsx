import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, EmptyState, PagedList, Row, SearchField, Text } from "@/components/ui";
import { useProgramSearch } from "@/hooks/admin/useAdminReads";
import { ConnectionNote } from "../shared/ConnectionNote";
import { programSummaryLine } from "./programSummaryLine";
import { StatusBadge } from "./StatusBadge";

export type ProgramListProps = { hint?: string; onOpen: (programId: string) => void };

export function ProgramList({ hint, onOpen }: ProgramListProps): ReactElement {
  const { t } = useTranslation();
  const { query, search, searching } = useProgramSearch();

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
    <PagedList
      grid
      query={query}
      header={header}
      empty={empty}
      renderItem={(program) => (
        <Card onPress={() => onOpen(program.id)} style={{ flexGrow: 1 }}>
          <Column gap="sm">
            <Text variant="section">{program.title}</Text>
            <Row spread wrap>
              <Text variant="detail" ink="secondary">
                {programSummaryLine(t, program)}
              </Text>
              <StatusBadge status={program.status} />
            </Row>
          </Column>
        </Card>
      )}
    />
  );
}
