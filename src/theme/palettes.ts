import { colors } from "./colors";

/** What a part stands on. Parts take their colours from it, so the same part suits all three. */
export type Surface = "page" | "card" | "hero";

type Pair = { fill: string; ink: string };

const lightInks = {
  main: colors.text,
  secondary: colors.textSecondary,
  faint: colors.textFaint,
  brand: colors.primary,
  success: colors.success,
  danger: colors.danger,
};

export type Ink = keyof typeof lightInks;

type SurfacePalette = { fill: string; inset: string; track: string; inks: Record<Ink, string> };

/** `inset` fills fields, thumbnails and quiet buttons. */
export const surfaces: Record<Surface, SurfacePalette> = {
  page: { fill: colors.page, inset: colors.card, track: colors.track, inks: lightInks },
  card: { fill: colors.card, inset: colors.page, track: colors.track, inks: lightInks },
  hero: {
    fill: colors.primary,
    inset: colors.trackOnPrimary,
    track: colors.trackOnPrimary,
    inks: {
      main: colors.page,
      secondary: colors.selected,
      faint: colors.selected,
      brand: colors.accent,
      success: colors.accent,
      danger: colors.dangerTint,
    },
  },
};

export const tones = {
  primary: { fill: colors.primary, ink: colors.accent },
  accent: { fill: colors.accent, ink: colors.primary },
  success: { fill: colors.selected, ink: colors.success },
  warning: { fill: colors.warning, ink: colors.warningText },
  danger: { fill: colors.danger, ink: colors.page },
  info: { fill: colors.textSecondary, ink: colors.page },
} as const satisfies Record<string, Pair>;

export type Tone = keyof typeof tones;
