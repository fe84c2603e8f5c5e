import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";

export type DateTimeInputProps = {
  label: string;
  /** ISO 8601. It is empty only on the web, while a date is half typed. */
  value: string;
  onChange: (value: string) => void;
  format: (value: string) => string;
  textStyle: { color: string; fontFamily: string; fontSize: number };
};

/** Picks a moment in the device's time zone. */
export function DateTimeInput({ label, value, onChange, format, textStyle }: DateTimeInputProps): ReactElement {
  const choose = (_event: unknown, moment: Date): void => onChange(moment.toISOString());

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        aria-label={label}
        mode="datetime"
        display="compact"
        value={new Date(value)}
        onValueChange={choose}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  function open(): void {
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(value),
      onValueChange: (_event, day) => DateTimePickerAndroid.open({ mode: "time", value: day, onValueChange: choose }),
    });
  }

  return (
    <Pressable role="button" aria-label={label} aria-valuetext={format(value)} onPress={open} style={styles.button}>
      <Text style={textStyle}>{format(value)}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: "stretch", justifyContent: "center" } });
