import { router, useIsFocused, type Href } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { PlaceContext } from "@/components/ui/place";

export type RoutePlaceProps = { children: ReactNode };

function goBack(withoutHistory: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(withoutHistory);
}

/** Every navigator wraps its screens in this. */
export function RoutePlace({ children }: RoutePlaceProps): ReactElement {
  const inFront = useIsFocused();
  return <PlaceContext value={useMemo(() => ({ inFront, goBack }), [inFront])}>{children}</PlaceContext>;
}
