import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, SearchField } from "@/components/ui";
import { lessonTypeSchema, type Area } from "@/domain/schemas/catalog";
import { levelSchema } from "@/domain/schemas/fields";
import type { CatalogFilters } from "@/hooks/catalog/useCatalog";
import { FilterChip } from "./FilterChip";

export type CatalogSearchProps = {
  filters: CatalogFilters;
  areas: Area[] | undefined;
  onChange: (change: CatalogFilters) => void;
};

export function CatalogSearch({ filters, areas = [], onChange }: CatalogSearchProps): ReactElement {
  const { t } = useTranslation();
  const options = {
    area: areas
      .filter(({ id, retired }) => !retired || id === filters.area)
      .map(({ id, name }) => ({ value: id, label: name })),
    level: levelSchema.options.map((value) => ({ value, label: t(`common.levels.${value}`) })),
    format: lessonTypeSchema.options.map((value) => ({ value, label: t(`common.lessonTypes.${value}`) })),
  };
  return (
    <Column gap="sm">
      <SearchField
        label={t("catalog.search")}
        value={filters.q ?? ""}
        onChangeText={(q) => onChange({ q, match: undefined })}
      />
      <Row wrap>
        {(["area", "level", "format"] as const).map((filter) => (
          <FilterChip
            key={filter}
            filter={filter}
            options={options[filter]}
            value={filters[filter]}
            onChange={(value) => onChange({ [filter]: value })}
          />
        ))}
      </Row>
    </Column>
  );
}
