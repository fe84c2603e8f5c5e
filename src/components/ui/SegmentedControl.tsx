import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { arrowKeys, tabStop } from "@/platform/arrowKeys";
import { haptics } from "@/platform/haptics";
import { theme } from "@/theme";
import type { Choice } from "./ChoiceGroup";
import { Row } from "./Row";
import { usePalette } from "./surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export type SegmentedControlProps<Value> = {
  /** The group's name for screen readers. Wrap it in a `Field` to show one. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  /** Arrow keys only move the focus, for a choice that opens or closes something. */
  pressToChoose?: boolean;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, pressToChoose, onChange } = props;
  const backgroundColor = usePalette().inset;
  return (
    <Row
      wrap
      gap="none"
      role="radiogroup"
      aria-label={label}
      {...arrowKeys({ choose: !pressToChoose })}
      style={[styles.box, { backgroundColor }]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            {...tabStop(checked)}
            style={[styles.segment, checked && styles.checked]}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
          >
            <Text variant="label" ink="secondary" centered style={checked && styles.checkedLabel}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: theme.spacing.xs, borderRadius: theme.radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.field,
  },
  checked: { backgroundColor: theme.tones.primary.fill },
  checkedLabel: { color: theme.tones.primary.ink },
});
