import { limits } from "@/domain/limits";
import { refusalOf, type Refusal, type RefusalKey } from "@/domain/refusals";
import { questionInputSchema, type QuestionInput } from "@/domain/schemas/authoring";
import { GARBLED } from "../text";

/** `weight` is the percentage of the mark that the option earns. */
export type Choice = { text: string; weight: number; feedback?: string };

/** A question as any of the formats gives it, in plain text. */
export type Draft = {
  kind: QuestionInput["kind"];
  text: string;
  choices: Choice[];
  feedback?: string;
  points?: number;
};

/** One question of a bank. `read` throws `Skip` if a quiz cannot hold it. */
export type Entry = { title: string; read(): Draft };

type Cause = RefusalKey extends infer Key ? (Key extends `skipped_question.${infer Name}` ? Name : never) : never;

/** Not an `Error`, whose stack would cost more than reading the question. */
export class Skip {
  readonly refusal: Refusal;

  constructor(cause: Cause, params?: Refusal["params"]) {
    this.refusal = refusalOf(`skipped_question.${cause}`, params);
  }
}

export const FULL_MARK = 100;

export function readWeight(percentage: string): number {
  const weight = Number(percentage.replace(",", ".").replace(/[–−]/, "-"));
  if (!(Math.abs(weight) <= FULL_MARK)) throw new Skip("weight");
  return weight;
}

export function trueOrFalse(isTrue: boolean, feedback: { right?: string; wrong?: string }): Choice[] {
  return [true, false].map((value) => ({
    text: value ? "True" : "False",
    weight: value === isTrue ? FULL_MARK : 0,
    feedback: value === isTrue ? feedback.right : feedback.wrong,
  }));
}

/** The general feedback, the right options' and, as far as there is room, the wrong options'. */
function explanationOf({ kind, choices, feedback }: Draft, correct: number[]): string | undefined {
  const paragraphsOf = (right: boolean): string[] =>
    choices.flatMap((choice, index) => {
      if (!choice.feedback || correct.includes(index) !== right) return [];
      const needsNoName = kind === "trueFalse" || (kind === "single" && right);
      return needsNoName ? choice.feedback : `${choice.text}: ${choice.feedback}`;
    });
  const join = (paragraphs: (string | undefined)[]): string => [...new Set(paragraphs)].filter(Boolean).join("\n\n");
  const main = [feedback, ...paragraphsOf(true)];
  const whole = join([...main, ...paragraphsOf(false)]);
  return (whole.length <= limits.explanationChars ? whole : join(main)) || undefined;
}

const TOO_LONG: Record<string, Skip> = {
  text: new Skip("longText", { max: limits.questionChars }),
  options: new Skip("longOption", { max: limits.optionChars }),
  explanation: new Skip("longFeedback", { max: limits.explanationChars }),
};

/** A quiz gives no partial credit, so where one option is chosen, only the one with the full mark is right. */
export function toQuestion(draft: Draft): QuestionInput {
  const { kind, text, choices, points = 1 } = draft;
  if (choices.length < 2 || choices.length > limits.questionOptions)
    throw new Skip("optionCount", { max: limits.questionOptions });
  const options = choices.map((choice) => choice.text);
  if ([text, ...options].some((part) => part.trim() === "")) throw new Skip("noText");
  if ([text, ...options].some((part) => part.includes(GARBLED))) throw new Skip("garbled");
  const correct = choices.flatMap(({ weight }, index) =>
    (kind === "multi" ? weight > 0 : weight === FULL_MARK) ? index : [],
  );
  if (correct.length === 0) throw new Skip("noneRight");
  if (kind !== "multi" && correct.length > 1) throw new Skip("severalRight");

  const explanation = explanationOf(draft, correct);
  const { data, error } = questionInputSchema.safeParse({ kind, text, options, correct, points, explanation });
  if (error) {
    const [issue] = error.issues;
    const isTooLong = issue?.code === "custom" && issue.params?.code === "tooLong";
    throw (isTooLong && TOO_LONG[String(issue.path[0])]) || new Skip("garbled");
  }
  if (new Set(data.options).size < options.length) throw new Skip("sameOptions");
  return data;
}
