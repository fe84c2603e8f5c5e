import type { ReactElement } from "react";
import { theme } from "@/theme";
import type { SeekBarProps } from "./types";

export function SeekBar({ label, valueText, positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      max={Math.floor(durationSec)}
      value={positionSec}
      style={{ height: theme.sizes.target, margin: 0, accentColor: theme.colors.primary }}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
    />
  );
}
