// All that a browser loads after Sign-in. It is one module, and so one file, because Metro moves whatever two later
// files share into the first screen's.
export { startSession } from "@/data/session";

export const routes = require.context("../app");
