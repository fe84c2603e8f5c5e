import { refusalOf, type Refusal, type RefusalKey } from "@/domain/refusals";
import type { NewPerson } from "@/domain/schemas/accounts";
import type { SkippedLine } from "@/domain/schemas/imports";
import { because, excerpt } from "../text";

export type ListedPerson = NewPerson & { line: number };

/** What the worker makes of a list. */
export type LearnerList = { people: ListedPerson[]; skipped: SkippedLine[]; unreadColumns: string[] };

export function skipLine(line: number, text: string, key: RefusalKey, params?: Refusal["params"]): SkippedLine {
  return { line, text: excerpt(text), ...because(refusalOf(key, params)) };
}
