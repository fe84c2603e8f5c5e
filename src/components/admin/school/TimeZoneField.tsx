import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, Column, FormTextField, Row } from "@/components/ui";
import type { SchoolSettings } from "@/domain/schemas/school";
import type { SchoolDraft } from "@/domain/schoolInput";
import { foldedWords, foldText } from "@/domain/search/words";

const SHOWN = 5;

export type TimeZoneFieldProps = { control: Control<SchoolDraft, unknown, SchoolSettings>; known: string[] };

/** The zones that hold every typed word, or else the device's own. */
function suggestions(known: string[], typed: string): string[] {
  const words = foldedWords(typed);
  const matching = known.filter((zone) => words.every((word) => foldText(zone).includes(word)));
  const isSearch = words.length > 0 && matching.length > 0 && !known.includes(typed);
  const zones = isSearch ? matching.slice(0, SHOWN) : [new Intl.DateTimeFormat().resolvedOptions().timeZone];
  return zones.filter((zone) => zone !== typed);
}

export function TimeZoneField({ control, known }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "timeZone" });
  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="timeZone"
        label={t("school.settings.timeZone")}
        hint={t("school.settings.timeZoneHint")}
        autoCorrect={false}
      />
      <Row wrap>
        {suggestions(known, field.value).map((zone) => (
          <Chip key={zone} label={zone} onPress={() => field.onChange(zone)} />
        ))}
      </Row>
    </Column>
  );
}
