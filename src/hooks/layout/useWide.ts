import { useWindowDimensions } from "react-native";
import { theme } from "@/theme";

/** Whether there is room for two columns. */
export function useWide(): boolean {
  return useWindowDimensions().width >= theme.sizes.wideFrom;
}

/** Whether there is room for tabs at the side, and for tables. */
export function useDesk(): boolean {
  return useWindowDimensions().width >= theme.sizes.deskFrom;
}
