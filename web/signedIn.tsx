// All that a browser loads after Sign-in. It is one module, and so one file, because Metro moves whatever two later
// files share into the first screen's download.
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

export { startSession } from "@/data/session";

const routes = require.context("../app");

export function Screens(): ReactElement {
  return <ExpoRoot context={routes} />;
}
