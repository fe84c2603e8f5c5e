import type { LessonInput, ProgramInput, QuestionInput } from "@/domain/schemas/authoring";

/** `media` and `attachments` name files in `demo/media`. `captions` is the text of an English caption file. */
export type DemoLesson = Omit<LessonInput, "mediaPath" | "captions" | "attachmentPaths"> & {
  media?: string;
  captions?: string;
  attachments?: string[];
};

export type DemoProgram = ProgramInput & { modules: { title: string; lessons: DemoLesson[] }[] };

export function single(text: string, options: string[], correct: number): QuestionInput {
  return { kind: "single", text, options, correct: [correct], points: 1 };
}

export function multi(text: string, options: string[], correct: number[]): QuestionInput {
  return { kind: "multi", text, options, correct, points: 1 };
}

export function trueFalse(text: string, isTrue: boolean): QuestionInput {
  return { kind: "trueFalse", text, options: ["True", "False"], correct: [isTrue ? 0 : 1], points: 1 };
}

export function prose(...paragraphs: string[]): string {
  return paragraphs.join("\n\n");
}
