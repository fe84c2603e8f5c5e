import { Platform } from "react-native";
import { fonts } from "./fonts";

/** A browser paints in the system's font until Inter arrives, and must not embolden Inter's own semibold. */
function face(name: string, fontWeight: "400" | "600"): { fontFamily: string } {
  const web = { fontFamily: `${name}, system-ui, sans-serif`, fontWeight, fontSynthesis: "none" };
  return Platform.OS === "web" ? web : { fontFamily: name };
}

const regular = face(fonts.regular, "400");
const semiBold = face(fonts.semiBold, "600");

/** Emphasis inside a text. Inter's italics are not bundled: a browser and Android slant it, and iOS lends its own. */
export const emphasis = {
  bold: semiBold,
  italic: {
    fontStyle: "italic",
    ...Platform.select<object>({ web: { fontSynthesis: "style" }, ios: { fontFamily: "System" } }),
  },
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
} as const;

export const typography = {
  pageTitle: { ...semiBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  cardTitle: { ...semiBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  section: { ...semiBold, fontSize: 20, lineHeight: 24, letterSpacing: -0.3 },
  body: { ...regular, fontSize: 16, lineHeight: 24 },
  strong: { ...semiBold, fontSize: 16, lineHeight: 22 },
  label: { ...semiBold, fontSize: 14, lineHeight: 20 },
  detail: { ...regular, fontSize: 14, lineHeight: 20 },
  caption: { ...regular, fontSize: 12, lineHeight: 16 },
  tag: { ...semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
