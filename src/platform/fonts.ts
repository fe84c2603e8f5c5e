import { useFonts } from "expo-font";
import { fontFiles } from "@/theme/fontFiles";

/** Whether text may be drawn yet. A phone keeps the font that a text was first drawn in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
