export { createDownloads } from "./downloads";
export { exceedsLimits } from "./manifest";
export { DamagedFileError } from "./openLesson";
export type * from "./types";
export { NEXT_LESSONS } from "./nextLessons";
