import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Choice } from "./ChoiceGroup";
import { ChoiceSheet } from "./ChoiceSheet";
import { Column } from "./Column";
import { Field } from "./Field";
import { useFieldBox } from "./fieldBox";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export type SelectFieldProps<Value> = {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
};

export function SelectField<Value extends string | number>(props: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { label, options, value, onChange, hint, error, placeholder = t("common.choose") } = props;
  const [open, setOpen] = useState(false);
  const box = useFieldBox({ focused: open, invalid: !!error });
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable aria-label={t("common.labelled", { label, value: shown })} style={box} onPress={() => setOpen(true)}>
        <Column grow>
          <Text ink={chosen ? "main" : "faint"}>{shown}</Text>
        </Column>
        <Icon name="expand-more" ink="secondary" />
      </Tappable>
      <ChoiceSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
