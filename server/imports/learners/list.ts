import { limits } from "@/domain/limits";
import type { Refusal, RefusalKey } from "@/domain/refusals";
import { newPersonSchema } from "@/domain/schemas/accounts";
import type { SkippedLine } from "@/domain/schemas/imports";
import { refuse } from "../../http/errors";
import { documentFormat, excerpt, GARBLED, textOf, wrongFormat } from "../text";
import { skipLine, type LearnerList, type ListedPerson } from "./listed";
import { nameBeside, readLooseList, rowOfLine } from "./looseList";
import {
  findHeader,
  hasAddress,
  HEADER_WITHIN,
  isFilled,
  parseRows,
  readTable,
  SEPARATORS,
  tidyCell,
  type Mention,
  type Mentions,
  type Row,
} from "./table";
import { readSheets } from "./workbook";

/** Counts the empty ones too. */
const MAX_LINES = 5 * limits.listedLearners;
const MAX_CELLS = 100 * limits.listedLearners;
const MAX_UNREAD_COLUMNS = 20;

const tooMany = (): Error => refuse(413, "too_large.learners", { max: limits.listedLearners });

function readRows(rows: Row[]): Mentions {
  if (rows.length > limits.listedLearners + HEADER_WITHIN) throw tooMany();
  const header = findHeader(rows);
  return header ? readTable(rows, header) : readLooseList(rows);
}

/** The separator under which the top of the text has the fullest row of headings. */
function separatorOf(lines: string[]): string | undefined {
  const top = lines.filter((line) => /[\p{L}\d]/u.test(line)).slice(0, HEADER_WITHIN);
  const scores = SEPARATORS.map((separator) => {
    const rows = top.map((text) => ({ line: 0, cells: text.split(separator, 500).map(tidyCell) }));
    const header = findHeader(rows);
    return { separator, named: header?.named ?? 0, width: header ? rows[header.index]!.cells.length : 0 };
  });
  const [best] = scores.sort((one, other) => other.named - one.named || other.width - one.width);
  return best?.named ? best.separator : undefined;
}

function readText(text: string): Mentions {
  // Excel may leave thousands of rows of separators at the end.
  let end = text.length;
  while (end > 0 && /[\s;,]/.test(text.charAt(end - 1))) end -= 1;
  const content = text.slice(0, end).replace(/^"?sep=.?"?$/im, "");
  const lines = content.split("\n", MAX_LINES + 1);
  if (lines.length > MAX_LINES || content.split(/[\t;,|]/, MAX_CELLS + 1).length > MAX_CELLS)
    throw refuse(413, "too_large.sheet");
  if (content.split("@", MAX_LINES + 1).length > MAX_LINES) throw tooMany();
  const separator = separatorOf(lines);
  return readRows(
    separator ? parseRows(content, separator) : lines.map((line, index) => rowOfLine(line, index + 1)).filter(isFilled),
  );
}

function checked({ mentions, unreadColumns }: Mentions): LearnerList {
  if (mentions.length > limits.listedLearners) throw tooMany();
  const people = new Map<string, ListedPerson>();
  const skipped: SkippedLine[] = [];

  function take({ line, text, email, name, organisation, problem }: Mention): unknown {
    const skip = (key: RefusalKey, params?: Refusal["params"]): unknown =>
      skipped.push(skipLine(line, text, key, params));
    if (problem) return skip(`skipped_line.${problem}`);
    if (!email) return skip("skipped_line.noAddress");
    const given = name?.trim() || nameBeside(email);
    const { data, error } = newPersonSchema.safeParse({
      email,
      displayName: given === email ? undefined : given,
      organisation: organisation || undefined,
    });
    const wrong = error?.issues[0]?.path[0];
    if (wrong === "displayName" || given?.includes(GARBLED))
      return skip("skipped_line.name", { max: limits.nameChars });
    if (wrong === "organisation" || organisation?.includes(GARBLED))
      return skip("skipped_line.organisation", { max: limits.titleChars });
    if (!data || email.includes(GARBLED)) return skip("skipped_line.badAddress");
    const earlier = people.get(data.email);
    return earlier ? skip("skipped_line.repeated", { line: earlier.line }) : people.set(data.email, { ...data, line });
  }

  mentions.forEach(take);
  if (!mentions.some(({ text }) => hasAddress(text))) throw refuse(415, "unsupported_file.noAddresses");
  return {
    people: [...people.values()],
    skipped,
    unreadColumns: unreadColumns.slice(0, MAX_UNREAD_COLUMNS).map(excerpt),
  };
}

async function readWorkbook(bytes: Buffer): Promise<LearnerList> {
  const sheets = await readSheets(bytes);
  const [first, ...others] = sheets.filter(({ rows }) => rows.some(({ cells }) => cells.some(hasAddress)));
  const list = checked(readRows(first?.rows ?? []));
  const unread = others.map(({ name }) => skipLine(1, name, "skipped_line.otherSheet", { sheet: excerpt(name) }));
  return { ...list, skipped: [...unread, ...list.skipped] };
}

/** The distinct people in a workbook, a CSV or pasted text, and each line that gives none. */
export async function readLearnerList(content: Uint8Array): Promise<LearnerList> {
  const bytes = Buffer.from(content);
  const format = await documentFormat(bytes);
  // A workbook that was cut off may look like any ZIP.
  if (format === "xlsx" || format === "xlsm" || (format === "zip" && bytes.includes("xl/"))) return readWorkbook(bytes);
  if (format) throw wrongFormat(format, "learners");
  return checked(readText(textOf(bytes, "learners")));
}
