import { Asset } from "expo-asset";
import { fontFiles } from "@/theme/fontFiles";

// expo-font inserts its style sheet anew for each font, and Firefox then abandons the one that was loading.
for (const [family, { uri, display }] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(uri).uri}")`, { display }));
}

/** A browser swaps the font in when it arrives. */
export function useFontsReady(): boolean {
  return true;
}
