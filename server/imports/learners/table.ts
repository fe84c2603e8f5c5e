import { CsvError, parse } from "csv-parse/sync";
import { refuse } from "../../http/errors";
import { columnsOf, nameColumns, type Columns } from "./columns";

export type Row = { line: number; cells: string[] };

/** One person as written, or with `problem` a part of the list that cannot be one. */
export type Mention = {
  line: number;
  text: string;
  email: string;
  name?: string;
  organisation?: string;
  problem?: "aboveHeader" | "extraCells" | "badAddress";
};
export type Mentions = { mentions: Mention[]; unreadColumns: string[] };

export const SEPARATORS = ["\t", ";", ",", "|"];
/** How many rows that are not empty may stand above the headings. */
export const HEADER_WITHIN = 30;

export const hasAddress = (cell: string): boolean => cell.includes("@");
export const isFilled = ({ cells }: Row): boolean => cells.some(Boolean);
export const textOfRow = ({ cells }: Row): string => cells.filter(Boolean).join(", ");

/** Without the wrapping by which some systems keep Excel from converting a cell. */
export const tidyCell = (cell: string): string => cell.trim().replace(/^="(.*)"$/, "$1");

export function parseRows(text: string, delimiter: string): Row[] {
  let line = 1;
  const rows: Row[] = [];
  const take = (cells: string[]): null => {
    rows.push({ line, cells: cells.map(tidyCell) });
    line += cells.join("").split("\n").length;
    return null;
  };
  try {
    parse(text, {
      delimiter,
      record_delimiter: "\n",
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: take,
    });
  } catch (error) {
    throw error instanceof CsvError ? refuse(400, "damaged_file.quote", { line }) : error;
  }
  return rows.filter(isFilled);
}

export type Header = { index: number; columns: Columns; named: number };

/** The row near the top that names the most columns. */
export function findHeader(rows: Row[]): Header | undefined {
  const firstAddress = rows.findIndex(({ cells }) => cells.some(hasAddress));
  const candidates = rows.slice(0, HEADER_WITHIN).flatMap(({ cells }, index) => {
    const columns = columnsOf(cells);
    const named = Object.keys(columns).length;
    // Among addresses, one familiar word is more likely to be a cell than a heading.
    return named > (firstAddress >= 0 && index > firstAddress ? 1 : 0) ? { index, columns, named } : [];
  });
  return candidates.sort((one, other) => other.named - one.named)[0];
}

/** The column that is headed as the addresses and holds some, or else the only one that holds any. */
function addressColumn(rows: Row[], headed: number | undefined): number {
  const holding = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, index) => (hasAddress(cell) ? index : []))));
  if (headed !== undefined && holding.has(headed)) return headed;
  if (holding.size === 0) throw refuse(415, "unsupported_file.noAddresses");
  if (holding.size > 1) throw refuse(415, "unsupported_file.addressColumns");
  return Math.min(...holding);
}

export function readTable(rows: Row[], { index, columns }: Header): Mentions {
  const headings = rows[index]!.cells;
  const headingText = textOfRow(rows[index]!);
  const body = rows.slice(index + 1).filter((row) => textOfRow(row) !== headingText);
  const email = addressColumn(body, columns.email);
  const names = nameColumns(columns).filter((column) => column !== email);
  const { organisation = -1 } = columns;

  function mentionOf(row: Row): Mention {
    const { line, cells } = row;
    const [first = "", ...rest] = names.map((column) => cells[column] ?? "");
    // "Name" beside "Surname" may hold the whole name all the same.
    const parts =
      rest.length === 1 && names.includes(columns.name ?? -1) ? withoutRepeat(first, rest[0]!) : [first, ...rest];
    const person = { email: cells[email] ?? "", name: parts.join(" "), organisation: cells[organisation] };
    if ([person.name, person.organisation ?? ""].some((cell) => cell.includes("\n") && hasAddress(cell)))
      throw refuse(400, "damaged_file.quote", { line });
    const problem = cells.slice(headings.length).some(Boolean) ? "extraCells" : undefined;
    return { line, text: textOfRow(row), ...person, problem };
  }

  const above = rows.slice(0, index).filter(({ cells }) => cells.some(hasAddress));
  const read = new Set([email, organisation, ...names]);
  return {
    mentions: [
      ...above.map((row): Mention => ({ line: row.line, text: textOfRow(row), email: "", problem: "aboveHeader" })),
      ...body.map(mentionOf),
    ],
    unreadColumns: headings.filter(
      (heading, column) => heading && !read.has(column) && body.some(({ cells }) => cells[column]),
    ),
  };
}

function withoutRepeat(first: string, last: string): string[] {
  if (first.endsWith(` ${last}`)) return [first];
  return last.startsWith(`${first} `) ? [last] : [first, last];
}
