import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup, Field, QueryView, SearchField } from "@/components/ui";
import type { Program } from "@/domain/schemas/catalog";
import { useProgramSearch, useProgramWithId } from "@/hooks/admin/useAdminReads";

const SHOWN = 4;
const NONE = "";

export type ProgramChooserProps = { value: string | null | undefined; onChange: (programId: string | null) => void };

/** A school may have thousands of programs, so this offers the chosen one and the first few that match. */
export function ProgramChooser({ value, onChange }: ProgramChooserProps): ReactElement {
  const { t } = useTranslation();
  const { query, search } = useProgramSearch();
  const chosen = useProgramWithId(value);

  function optionsFrom(programs: Program[]): { value: string; label: string }[] {
    const shown = programs.slice(0, SHOWN);
    if (chosen && !shown.some(({ id }) => id === chosen.id)) shown.unshift(chosen);
    return [
      { value: NONE, label: t("admin.events.noProgram") },
      ...shown.map(({ id, title }) => ({ value: id, label: title })),
    ];
  }

  return (
    <Field label={t("admin.program.title")} hint={t("admin.events.programHint")}>
      <SearchField label={t("admin.programs.search")} {...search} />
      <QueryView query={query}>
        {(programs) => (
          <ChoiceGroup
            hideLabel
            label={t("admin.program.title")}
            options={optionsFrom(programs)}
            value={value ?? NONE}
            onChange={(id) => onChange(id === NONE ? null : id)}
          />
        )}
      </QueryView>
    </Field>
  );
}
