import { createContext, use } from "react";
import { theme, type Surface } from "@/theme";

export const SurfaceContext = createContext<Surface>("page");

/** The colours that suit what the calling part stands on. */
export function usePalette(): (typeof theme.surfaces)[Surface] {
  return theme.surfaces[use(SurfaceContext)];
}
