import { createPool } from "../workers/pool";
import type * as tasks from "./tasks";

/** One thread, so that only one picture is in memory at a time. */
export const inUploadWorker = createPool<typeof tasks>("uploads", 1, 100);

/** Unzipping can take a minute, and no picture should wait for it. */
export const inCourseWorker = createPool<Pick<typeof tasks, "unpackCourse">>("uploads", 2, 20);
