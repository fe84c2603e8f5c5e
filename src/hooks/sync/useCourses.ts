import { useMemo } from "react";
import { NoAnswerError } from "@/offline/connection";
import { courseOf, coursesOf, SyncError, type Course, type SyncState } from "@/offline/sync";
import { useReachable } from "../useReachable";
import { useChangesOnFocus } from "./useChangesOnFocus";
import { useCourseRecords } from "./useCourseRecords";
import { useStoredLearning } from "./useStoredLearning";
import { useSyncState } from "./useSyncState";

/** `data` is undefined while loading. `error` is set only when there is nothing to show. */
export type Learned<Data> = { data: Data | undefined; error: Error | null; refetch(): Promise<void> };

type Tables = Pick<SyncState, "courses" | "progress" | "attempts" | "drafts">;

const OUT_OF_REACH = new NoAnswerError("This device has not yet read the learner's enrollments.");
const NOT_READ = new SyncError("not_read");

function useLearned<Data>(view: (tables: Tables, programId: string) => Data, programId = ""): Learned<Data> {
  useChangesOnFocus();
  const { loaded, error, retry } = useStoredLearning();
  const courses = useCourseRecords();
  const progress = useSyncState((state) => state.progress);
  const attempts = useSyncState((state) => state.attempts);
  const drafts = useSyncState((state) => state.drafts);
  // On a new device, no courses means nothing until the server has been read once.
  const everRead = useSyncState((state) => state.marks.has("last"));
  const known = loaded && (everRead || !!courses?.size);
  const retrying = useSyncState((state) => state.retrying);
  const whyUnknown = useReachable() ? NOT_READ : OUT_OF_REACH;
  const data = useMemo(
    () => (known && courses ? view({ courses, progress, attempts, drafts }, programId) : undefined),
    [known, view, courses, progress, attempts, drafts, programId],
  );
  return { data, error: error ?? (!known && retrying ? whyUnknown : null), refetch: retry };
}

/** The learner's enrollments with unsent work counted in, the most recently used first. */
export function useCourses(): Learned<Course[]> {
  return useLearned(coursesOf);
}

const courseOrNull = (tables: Tables, programId: string): Course | null => courseOf(tables, programId) ?? null;

/** What every screen knows of an enrolled program, current whenever it comes into view. `data` is null when the learner is not enrolled. */
export function useCourse(programId: string): Learned<Course | null> {
  return useLearned(courseOrNull, programId);
}
