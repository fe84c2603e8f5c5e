import { use, useId, useRef, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { countChars } from "@/domain/text";
import { theme } from "@/theme";
import { Field } from "./Field";
import { useFieldBox } from "./fieldBox";
import { FormScrollContext } from "./FormScrollView";
import { Icon, type IconName } from "./Icon";

const AREA_HEIGHT = 132;
/** Fits above the keyboard of the smallest iPhone. Longer text scrolls inside, where iOS follows the cursor. */
const IOS_MAX_HEIGHT = 220;

export type TextFieldProps = Omit<TextInputProps, "style" | "value" | "maxLength"> & {
  label: string;
  value: string;
  /** Keeps the label for screen readers only, where an icon or a heading already says it. */
  hideLabel?: boolean;
  /** With `multiline`: one line high at first, for a footer. */
  compact?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is never cut off; the form's schema refuses it. */
  maxChars?: number;
  icon?: IconName;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** With `multiline` it is a text area. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, compact, hint, error, maxChars, icon, trailing, onFocus, onBlur, ...input } = props;
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, invalid: !!error });
  const boxRef = useRef<View>(null);
  const scrolling = use(FormScrollContext);
  const noteId = useId();
  const counter = maxChars ? t("common.counter", { used: countChars(input.value), max: maxChars }) : undefined;
  const description = { "aria-invalid": !!error, "aria-describedby": error || hint || counter ? noteId : undefined };

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} counter={counter} noteId={noteId}>
      <View ref={boxRef} style={[box, input["aria-disabled"] && styles.disabled]}>
        {icon && <Icon name={icon} ink="faint" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textFaint}
          style={[
            styles.input,
            input.multiline && styles.area,
            input.multiline && (compact ? styles.growing : styles.tall),
          ]}
          {...(compact && Platform.OS === "web" && { rows: 1 })}
          onFocus={(event) => {
            setFocused(true);
            if (input.multiline) scrolling?.keepInView(boxRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            scrolling?.keepInView(null);
            onBlur?.(event);
          }}
          {...description}
          {...input}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

// A line height pushes a single line off centre on iOS.
const { lineHeight, ...font } = theme.typography.body;

const styles = StyleSheet.create({
  input: {
    ...font,
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.target,
    color: theme.colors.text,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  area: { lineHeight, paddingVertical: theme.spacing.md, textAlignVertical: "top" },
  tall: { minHeight: AREA_HEIGHT, ...(Platform.OS === "ios" && { maxHeight: IOS_MAX_HEIGHT }) },
  // A phone's field grows with its text by itself.
  growing: { maxHeight: AREA_HEIGHT, ...(Platform.OS === "web" && { fieldSizing: "content" }) },
  disabled: { opacity: theme.opacity.disabled },
  trailing: { marginRight: -theme.spacing.sm },
});
