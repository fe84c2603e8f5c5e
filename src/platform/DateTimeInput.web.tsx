import { useState, type CSSProperties, type ReactElement } from "react";
import type { DateTimeInputProps } from "./DateTimeInput";

const MINUTE_MS = 60_000;
const BARE: CSSProperties = { flex: 1, alignSelf: "stretch", minWidth: 0, border: "none", background: "none" };

function toWallClock(value: string): string {
  const moment = new Date(value);
  return new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

/** The browser holds the text, since setting it would wipe a date that is half typed. */
export function DateTimeInput({ label, value, onChange, textStyle }: DateTimeInputProps): ReactElement {
  const [initial] = useState(() => toWallClock(value));
  return (
    <input
      type="datetime-local"
      aria-label={label}
      min="2000-01-01T00:00"
      max="9999-01-01T00:00"
      defaultValue={initial}
      onChange={({ target }) =>
        onChange(target.value && target.validity.valid ? new Date(target.value).toISOString() : "")
      }
      style={{ ...BARE, ...textStyle }}
    />
  );
}
