import { buffer } from "node:stream/consumers";
import { encodeXML } from "entities";
import { ZipFile } from "yazl";

export function formOf(content: string | Buffer): FormData {
  const form = new FormData();
  form.set("file", new Blob([content as BlobPart]), "upload");
  return form;
}

const SCHEMAS = "http://schemas.openxmlformats.org";
const SPREADSHEET = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** An XLSX with shared strings, as Excel writes one. A sheet is its rows, or the XML inside its `sheetData`. */
export function workbookOf(sheets: Record<string, (string | number)[][] | string>): Promise<Buffer> {
  const zip = new ZipFile();
  const add = (name: string, xml: string): void => zip.addBuffer(Buffer.from(`<?xml version="1.0"?>${xml}`), name);
  const strings: string[] = [];
  const names = Object.keys(sheets);
  const cell = (value: string | number, place: string): string => {
    if (value === "") return "";
    if (typeof value === "number") return `<c r="${place}"><v>${value}</v></c>`;
    return `<c r="${place}" t="s"><v>${strings.push(`<si><t>${encodeXML(value)}</t></si>`) - 1}</v></c>`;
  };
  const row = (cells: (string | number)[], index: number): string => {
    const xml = cells.map((value, column) => cell(value, `${String.fromCharCode(65 + column)}${index + 1}`)).join("");
    return xml && `<row r="${index + 1}">${xml}</row>`;
  };

  const type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml";
  add("[Content_Types].xml", `<Types><Override PartName="/xl/workbook.xml" ContentType="${type}"/></Types>`);
  const listed = names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`);
  add(
    "xl/workbook.xml",
    `<workbook ${SPREADSHEET} xmlns:r="${RELATIONSHIPS}"><sheets>${listed.join("")}</sheets></workbook>`,
  );
  const links = names.map(
    (_, id) => `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${id}.xml"/>`,
  );
  links.push(`<Relationship Id="s" Type="${RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/>`);
  add("xl/_rels/workbook.xml.rels", `<Relationships>${links.join("")}</Relationships>`);
  Object.values(sheets).forEach((rows, id) => {
    const data = typeof rows === "string" ? rows : rows.map(row).join("");
    add(`xl/worksheets/${id}.xml`, `<worksheet ${SPREADSHEET}><sheetData>${data}</sheetData></worksheet>`);
  });
  add("xl/sharedStrings.xml", `<sst ${SPREADSHEET}>${strings.join("")}</sst>`);
  zip.end();
  return buffer(zip.outputStream);
}

export const utf16 = (text: string): Buffer => Buffer.from(`\ufeff${text}`, "utf16le");
