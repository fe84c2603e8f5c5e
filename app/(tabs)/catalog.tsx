import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CatalogSearch } from "@/components/catalog/CatalogSearch";
import { ProgramCard } from "@/components/catalog/ProgramCard";
import { ResultCount } from "@/components/catalog/ResultCount";
import { AlertPill, EmptyState, PagedList, Screen, SlabGap } from "@/components/ui";
import { useAreas } from "@/hooks/catalog/useAreas";
import { useCatalog } from "@/hooks/catalog/useCatalog";
import { useCatalogFilters } from "@/hooks/catalog/useCatalogFilters";
import { useCourses } from "@/hooks/sync/useCourses";

export default function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const { filters, change, reset } = useCatalogFilters();
  const { programs, narrowed, partial } = useCatalog(filters);
  const { data: areas } = useAreas();
  const statuses = new Map(useCourses().data?.map(({ programId, enrollment }) => [programId, enrollment.status]));

  const header = (
    <>
      <CatalogSearch filters={filters} areas={areas} onChange={change} />
      <SlabGap />
      {partial && <AlertPill tone="warning" message={t("catalog.partlySaved")} />}
      <ResultCount count={programs.data?.length} more={!!programs.hasNextPage} onReset={narrowed ? reset : undefined} />
    </>
  );
  const empty = narrowed ? (
    <EmptyState icon="search-off" title={t("catalog.noMatch")} message={t("catalog.noMatchHint")} />
  ) : (
    <EmptyState icon="school" title={t("catalog.empty")} message={t("catalog.emptyHint")} />
  );

  return (
    <Screen body="list" title={t("catalog.title")}>
      <PagedList
        grid
        query={programs}
        header={header}
        empty={empty}
        renderItem={(program) => <ProgramCard program={program} areas={areas} status={statuses.get(program.id)} />}
      />
    </Screen>
  );
}
