import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { TextField } from "./TextField";

export type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <Button iconOnly variant="plain" icon="close" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
  );
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={value !== "" && clear}
    />
  );
}
