import AsyncStorage from "@react-native-async-storage/async-storage";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { fontFiles } from "@/theme/fontFiles";
// Storybook writes this file when it starts.
import { view } from "../storybook.requires";

const Stories = view.getStorybookUI({ storage: AsyncStorage });

export default function StorybookScreen(): ReactElement | null {
  const [loaded] = useFonts(fontFiles);
  return loaded ? <Stories /> : null;
}
