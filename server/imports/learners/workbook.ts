import { buffer } from "node:stream/consumers";
import readWorkbook from "read-excel-file/universal";
import { fromBufferPromise } from "yauzl";
import { MB } from "@/domain/limits";
import { ApiError, refuse } from "../../http/errors";
import { isFilled, tidyCell, type Row } from "./table";

export type Sheet = { name: string; rows: Row[] };

const UNPACKED_BYTES = 100 * MB;
const MAX_CELLS = 10_000_000;
/** The address of a row or a cell. A cell that closes itself has only a style. */
const PLACE = /<(?:\w+:)?(row|c)\s[^<>]*?\br\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*?(\/?)>/g;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells the reader will make of a sheet: it fills in every one up to the farthest. */
function cellsOf(xml: string): number {
  let [allRows, rows, columns] = [0, 0, 0];
  for (const [, tag, letters = "", digits, isEmpty] of xml.matchAll(PLACE)) {
    allRows = Math.max(allRows, Number(digits));
    if (tag !== "c" || isEmpty) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  return allRows + rows * columns;
}

/** A small workbook can unpack to more than memory holds. */
async function assertReadable(bytes: Buffer): Promise<void> {
  let [unpacked, cells] = [0, 0];
  const zip = await fromBufferPromise(bytes);
  for await (const entry of zip.eachEntry()) {
    if (!/\.xml(\.rels)?$/.test(entry.fileName)) continue;
    unpacked += entry.uncompressedSize;
    if (unpacked <= UNPACKED_BYTES) cells += cellsOf((await buffer(await zip.openReadStreamPromise(entry))).toString());
    if (!(unpacked <= UNPACKED_BYTES && cells <= MAX_CELLS)) throw refuse(413, "too_large.sheet");
  }
}

/** Each sheet's rows that are not empty, with the numbers that Excel shows. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertReadable(bytes);
    return (await readWorkbook(new Uint8Array(bytes).buffer)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => tidyCell(String(cell ?? ""))) }))
        .filter(isFilled),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : refuse(400, "damaged_file.workbook");
  }
}
