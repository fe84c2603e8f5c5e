import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { FontDisplay } from "expo-font";
import { fonts } from "./fonts";

/** What `useFonts` loads. */
export const fontFiles = {
  [fonts.regular]: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  [fonts.semiBold]: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
};
