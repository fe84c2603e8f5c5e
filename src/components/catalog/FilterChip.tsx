import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChoiceSheet, type Choice } from "@/components/ui";

const ANY = "";

export type FilterChipProps = {
  filter: "area" | "level" | "format";
  options: Choice<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

export function FilterChip({ filter, options, value, onChange }: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t(`catalog.filters.${filter}`);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon="expand-more"
        active={!!value}
        label={chosen?.label ?? label}
        aria-label={chosen && t("common.labelled", { label, value: chosen.label })}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={label}
        options={[{ value: ANY, label: t(`catalog.any.${filter}`) }, ...options]}
        value={value ?? ANY}
        onChange={(next) => onChange(next || undefined)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
