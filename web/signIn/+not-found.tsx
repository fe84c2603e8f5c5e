import type { ReactElement } from "react";
import { Detour } from "@/components/shell/Detour";

export default function AnyOtherScreen(): ReactElement {
  return <Detour to="/sign-in" />;
}
