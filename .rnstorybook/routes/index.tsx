import AsyncStorage from "@react-native-async-storage/async-storage";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { theme } from "@/theme";
// Storybook writes this file when it starts.
import { view } from "../storybook.requires";

const Stories = view.getStorybookUI({ storage: AsyncStorage });

export default function StorybookScreen(): ReactElement | null {
  const [loaded] = useFonts({ [theme.fonts.regular]: Inter_400Regular, [theme.fonts.semiBold]: Inter_600SemiBold });
  return loaded ? <Stories /> : null;
}
