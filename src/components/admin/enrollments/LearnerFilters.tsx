import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChoiceSheet, Row, SegmentedControl } from "@/components/ui";
import type { LearnerFilter } from "@/domain/schemas/administration";
import { useEnrollmentTotals, useOrganisations } from "@/hooks/admin/usePeople";

export type LearnerFiltersProps = {
  programId: string;
  filter: LearnerFilter;
  onChange: (filter: LearnerFilter) => void;
};

const STATUSES = ["all", "active", "completed"] as const;
const ANY = "";

/** Each status shows its total, within the chosen organisation. */
export function LearnerFilters({ programId, filter, onChange }: LearnerFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { status, organisation } = filter;
  const totals = useEnrollmentTotals(programId, organisation);
  const organisations = useOrganisations();
  const [choosing, setChoosing] = useState(false);

  const counts = totals && { ...totals, all: totals.active + totals.completed };
  const statuses = STATUSES.map((value) => {
    const label = t(`admin.enrollments.filters.${value}`);
    return { value, label: counts ? t("admin.enrollments.filters.counted", { label, total: counts[value] }) : label };
  });
  const anyOrganisation = t("admin.enrollments.filters.anyOrganisation");
  return (
    <>
      <SegmentedControl
        label={t("admin.enrollments.filters.status")}
        options={statuses}
        value={status ?? "all"}
        onChange={(value) => onChange({ organisation, status: value === "all" ? undefined : value })}
      />
      {(organisations.length > 0 || !!organisation) && (
        <Row>
          <Chip
            icon="expand-more"
            active={!!organisation}
            label={organisation ?? anyOrganisation}
            onPress={() => setChoosing(true)}
          />
        </Row>
      )}
      <ChoiceSheet
        visible={choosing}
        title={t("admin.people.organisation")}
        options={[
          { value: ANY, label: anyOrganisation },
          ...organisations.map(({ name }) => ({ value: name, label: name })),
        ]}
        value={organisation ?? ANY}
        onChange={(name) => onChange({ status, organisation: name || undefined })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
