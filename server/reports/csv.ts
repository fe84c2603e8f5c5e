import { stringify } from "csv-stringify/sync";
import { localeOf } from "@/domain/languages/choice";

export type Cell = string | number | null | undefined;

/** Without it Excel reads the file in the computer's old encoding. */
export const BYTE_ORDER_MARK = "\ufeff";

/** An Excel that expects the other separator begins a cell here, quoted or not. */
const FORMULA_AFTER_SEPARATOR = /([,;]"*)([=+@-])/g;

/** Writes rows as Excel expects them in a language: with semicolons where the comma is the decimal sign. */
export function csvWriter(language: string): (rows: Cell[][]) => string {
  const hasDecimalComma = new Intl.NumberFormat(localeOf(language)).format(0.5).includes(",");
  return (rows) =>
    stringify(rows, {
      delimiter: hasDecimalComma ? ";" : ",",
      record_delimiter: "\r\n",
      escape_formulas: true,
      cast: {
        string: (text) => text.replace(FORMULA_AFTER_SEPARATOR, "$1'$2"),
        number: (value) => String(value).replace(".", hasDecimalComma ? "," : "."),
      },
    });
}
