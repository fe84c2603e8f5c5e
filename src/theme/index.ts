import { colors } from "./colors";
import { opacity } from "./opacity";
import { surfaces, tones } from "./palettes";
import { radius } from "./radius";
import { sizes } from "./sizes";
import { spacing } from "./spacing";
import { emphasis, typography } from "./typography";

export type { Ink, Surface, Tone } from "./palettes";
export type { SpacingName } from "./spacing";
export type { TextVariant } from "./typography";

export const theme = { colors, surfaces, tones, typography, emphasis, spacing, radius, sizes, opacity } as const;
