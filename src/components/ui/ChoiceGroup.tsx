import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { arrowKeys } from "@/platform/arrowKeys";
import { theme } from "@/theme";
import { ChoiceRow } from "./ChoiceRow";
import { Column } from "./Column";
import { Field } from "./Field";
import { usePalette } from "./surface";

export type Choice<Value> = { value: Value; label: string; hint?: string };

export type ChoiceGroupProps<Value> = {
  label: string;
  /** Keeps the label for screen readers only, where a heading already says it. */
  hideLabel?: boolean;
  options: readonly Choice<Value>[];
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Arrow keys only move the focus, for a choice that opens or closes something. */
  pressToChoose?: boolean;
} & (
  | { multiple?: false; value: Value | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

/** Radio buttons, or with `multiple` checkboxes, in one grey box. */
export function ChoiceGroup<Value extends string | number>(props: ChoiceGroupProps<Value>): ReactElement {
  const { label, hideLabel, options, hint, error, disabled, pressToChoose } = props;
  const backgroundColor = usePalette().inset;
  const isChecked = (value: Value): boolean => (props.multiple ? props.value.includes(value) : props.value === value);
  const stop = options.find(({ value }) => isChecked(value)) ?? options[0];

  function choose(value: Value): void {
    if (!props.multiple) props.onChange(value);
    else props.onChange(isChecked(value) ? props.value.filter((other) => other !== value) : [...props.value, value]);
  }

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Column
        role={props.multiple ? "group" : "radiogroup"}
        aria-label={label}
        {...(!props.multiple && arrowKeys({ choose: !pressToChoose }))}
        gap="xxs"
        style={[styles.box, { backgroundColor }]}
      >
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role={props.multiple ? "checkbox" : "radio"}
            label={option.label}
            hint={option.hint}
            checked={isChecked(option.value)}
            disabled={disabled}
            skipped={!props.multiple && option !== stop}
            onPress={() => choose(option.value)}
          />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { padding: theme.spacing.xs, borderRadius: theme.radius.control } });
