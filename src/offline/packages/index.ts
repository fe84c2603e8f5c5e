export { createDownloads } from "./downloads";
export { exceedsLimits } from "./manifest";
export { DamagedFileError } from "./openLesson";
export type * from "./types";

export { createDownloads as createLibrary } from "./downloads";
export type { Downloads as Library } from "./types";
