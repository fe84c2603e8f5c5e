import { useWindowDimensions } from "react-native";
import { theme } from "@/theme";

/** Whether there is room for two columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= theme.sizes.wideFrom;
}
