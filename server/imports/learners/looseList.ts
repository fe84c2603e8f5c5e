import { refuse } from "../../http/errors";
import { hasAddress, SEPARATORS, textOfRow, tidyCell, type Mention, type Mentions, type Row } from "./table";

const BULLET = /^(?:[-–•*·]|\d{1,5}[.)]|(?:to|cc|bcc) ?:)\s+/i;
const NAMED_ADDRESS = /^([^<>@]*|"[^"]*" *|'[^']*' *)[<([] *([^<>()[\]\s]*@[^<>()[\]\s]*) *[>)\]]$/;
/** What is left of an address with a typing mistake, as in "anna,nowak@example.org", is not a name. */
const PIECE_OF_ADDRESS = /^[a-z\d._-]+$/;

const unquote = (text: string): string =>
  text
    .trim()
    .replace(/^["“„'](.*)["”']$/, "$1")
    .replaceAll('""', '"');

function splitOutsideQuotes(text: string, separators: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  for (const { 0: found, index } of text.matchAll(new RegExp(`"[^"]*"|[${separators}]|$`, "g"))) {
    if (found.startsWith('"')) continue;
    pieces.push(text.slice(start, index));
    start = index + 1;
  }
  return pieces.map((piece) => piece.trim()).filter(Boolean);
}

/** The name in `Name <address>`. */
export function nameBeside(address: string): string | undefined {
  const name = unquote(NAMED_ADDRESS.exec(address)?.[1] ?? "");
  return name && !hasAddress(name) ? name : undefined;
}

/** Outlook puts a semicolon between recipients and a bare comma inside a name, so a comma only counts after an address. */
function recipientsIn(text: string): string[] {
  return splitOutsideQuotes(text, ";\t|").flatMap((part) => {
    const recipients: string[] = [];
    let pieces: string[] = [];
    for (const piece of splitOutsideQuotes(part, ",")) {
      if (!hasAddress(piece)) pieces.push(piece);
      else {
        const words = piece.split(/ +/);
        const isNamed = /[>)\]]$/.test(piece);
        const found = words.every(hasAddress) ? [...pieces, ...words] : [...pieces, piece];
        for (const recipient of isNamed ? [[...pieces, piece].join(", ")] : found) recipients.push(recipient);
        pieces = [];
      }
    }
    return recipients.concat(pieces);
  });
}

/** A line of text as a row. One that lists recipients is a single cell. */
export function rowOfLine(text: string, line: number): Row {
  const bare = text.trim().replace(BULLET, "");
  const isList = /[>)\]]/.test(bare) && recipientsIn(bare).some((one) => NAMED_ADDRESS.test(one));
  const separator = !isList && SEPARATORS.find((one) => bare.replace(/"[^"]*"/g, "").includes(one));
  const cells = separator ? splitOutsideQuotes(bare, separator) : [bare];
  return { line, cells: cells.map((cell) => (isList ? cell : unquote(tidyCell(cell)))) };
}

function mentionsIn(row: Row): Mention[] {
  const { line } = row;
  const text = textOfRow(row);
  const addresses = row.cells.filter(hasAddress).flatMap(recipientsIn);
  const others = row.cells.filter((cell) => !hasAddress(cell) && /\p{L}/u.test(cell));
  const [address = ""] = addresses;
  const bare = (recipient: string): Pick<Mention, "email" | "name"> => ({
    email: NAMED_ADDRESS.exec(recipient)?.[2] ?? recipient,
    name: nameBeside(recipient),
  });
  if (addresses.length > 1) return [...addresses, ...others].map((one) => ({ line, text: one, ...bare(one) }));
  if (others.length === 0 || !address) return [{ line, text, ...bare(address) }];
  if (others.some((cell) => PIECE_OF_ADDRESS.test(cell))) return [{ line, text, email: "", problem: "badAddress" }];
  return [{ line, text, email: bare(address).email, name: others[0], organisation: others[1] }];
}

/** Beside an address, one cell is a name and two are a name and an organisation, unless they may be a name's halves. */
function assertClear(rows: Row[]): void {
  const shapes = rows
    .map(({ cells }) => ({
      addresses: cells.filter(hasAddress).length,
      others: cells.filter((cell) => !hasAddress(cell) && /\p{L}/u.test(cell) && !PIECE_OF_ADDRESS.test(cell)),
    }))
    .filter(({ addresses }) => addresses > 0);
  const wide = shapes.filter(({ addresses, others }) => addresses === 1 && others.length > 1);
  const wholeNames = wide.filter(({ others }) => others[0]!.includes(" "));
  const hasTwoAddressColumns =
    shapes.length > 1 && shapes.every(({ addresses, others }) => addresses > 1 && others.length > 0);
  if (hasTwoAddressColumns || wide.some(({ others }) => others.length > 2) || wholeNames.length < wide.length / 2)
    throw refuse(415, "unsupported_file.noHeader");
}

/** A list with no row of headings: bare addresses, recipients from a mail program, or a few cells for each person. */
export function readLooseList(rows: Row[]): Mentions {
  assertClear(rows);
  return { mentions: rows.flatMap(mentionsIn), unreadColumns: [] };
}
