export { createLibrary } from "./library";
export { exceedsLimits } from "./manifest";
export type * from "./types";
