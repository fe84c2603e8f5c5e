import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "@/components/ui";
import { useFieldBox } from "@/components/ui/fieldBox";
import { formatDateTime } from "@/i18n/format";
import { DateTimeInput } from "@/platform/DateTimeInput";
import { theme } from "@/theme";

export type DateTimeFieldProps = { label: string; value: string; onChange: (value: string) => void; error?: string };

const { fontFamily, fontSize } = theme.typography.body;
const textStyle = { fontFamily, fontSize, color: theme.colors.text };

export function DateTimeField({ error, ...input }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const hint = t(Date.parse(input.value) < openedAt ? "admin.dates.past" : "admin.dates.timeZone");
  return (
    <Field label={input.label} hint={hint} error={error && t("admin.dates.incomplete")}>
      <View style={useFieldBox({ invalid: !!error })}>
        <DateTimeInput format={formatDateTime} textStyle={textStyle} {...input} />
      </View>
    </Field>
  );
}
