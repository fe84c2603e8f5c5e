import type { Span } from "@/domain/schemas/progress";

type Place = [scoId: string, suspendData: string];

/** What one user did in one lesson. "Tried" includes calls that failed or were cut short by a kill. */
export type LessonStory = {
  saved: {
    positionSec: number;
    timeSpentSec: number;
    spans: [file: string, span: Span][];
    texts: string[];
    places: Place[];
  };
  tried: { timeSpentSec: number; spans: [file: string, span: Span][]; discards: string[]; places: Place[] };
  /** Some device showed it as completed. */
  completed: boolean;
};

/** The score is counted here from the options picked, without the product's scoring. */
export type AttemptStory = { lessonId: string; maxAttempts: number; scores: number[]; saved: boolean };

/** The simulation's own account of a user, kept apart from the engine and the merge. */
export type Story = {
  lesson(id: string): LessonStory;
  isQuiz(lessonId: string): boolean;
  lessons: Map<string, LessonStory>;
  attempts: Map<string, AttemptStory>;
};

export function createStory(): Story {
  const lessons = new Map<string, LessonStory>();
  const attempts = new Map<string, AttemptStory>();
  return {
    lessons,
    attempts,
    isQuiz: (id) => [...attempts.values()].some(({ lessonId }) => lessonId === id),
    lesson(id) {
      const story = lessons.get(id) ?? {
        saved: { positionSec: 0, timeSpentSec: 0, spans: [], texts: [], places: [] },
        tried: { timeSpentSec: 0, spans: [], discards: [], places: [] },
        completed: false,
      };
      lessons.set(id, story);
      return story;
    },
  };
}
