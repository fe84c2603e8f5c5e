import type { Observable } from "@/offline/observable";
import type { NextLessons } from "@/offline/packages";
import { courseOf, type Course, type SyncState } from "@/offline/sync";

/** From the lesson that "Continue" opens onward, then what she has skipped. A locked quiz is of no use to her. */
export function unfinishedLessons({ lessons, nextLesson }: Course): Course["lessons"] {
  const start = nextLesson ? lessons.indexOf(nextLesson) : 0;
  return [...lessons.slice(start), ...lessons.slice(0, start)].filter(
    ({ state, locked }) => state !== "completed" && !locked,
  );
}

export function nextLessonsFrom(state: Observable<SyncState>): NextLessons {
  return {
    subscribe: state.subscribe,
    of(programId) {
      const course = state.get().loaded ? courseOf(state.get(), programId) : undefined;
      return course && unfinishedLessons(course).map(({ id }) => id);
    },
  };
}
