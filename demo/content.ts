import type { LessonType, Question } from "@/domain/schemas/catalog";
import type { Level } from "@/domain/schemas/fields";

export type DemoQuestion = Pick<Question, "kind" | "text" | "options" | "correct" | "points">;

/** `media` and `attachments` name files in `demo/media`. */
export type DemoLesson = {
  type: LessonType;
  title: string;
  body?: string;
  media?: string;
  attachments?: string[];
  questions?: DemoQuestion[];
};

export type DemoProgram = {
  title: string;
  description: string;
  outcomes: string[];
  areas: string[];
  level: Level;
  hours: number;
  modules: { title: string; lessons: DemoLesson[] }[];
};

export function single(text: string, options: string[], correct: number): DemoQuestion {
  return { kind: "single", text, options, correct: [correct], points: 1 };
}

export function multi(text: string, options: string[], correct: number[]): DemoQuestion {
  return { kind: "multi", text, options, correct, points: 1 };
}

export function trueFalse(text: string, isTrue: boolean): DemoQuestion {
  return { kind: "trueFalse", text, options: ["True", "False"], correct: [isTrue ? 0 : 1], points: 1 };
}

export function prose(...paragraphs: string[]): string {
  return paragraphs.join("\n\n");
}
