import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { chooseTypeface, loadTypefaces, type Typeface, type Typefaces } from "./typefaces";

export type CertificateText = {
  schoolName: string;
  serial: string;
  learnerName: string;
  programTitle: string;
  hours: number;
  issuedAt: number;
};

const HEADING = "Certificate of attendance";
const OMISSION = "[…]";
const OMISSION_NOTE = `${OMISSION} stands for characters that this page cannot print. The document's properties hold the full text.`;
const DATE = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });
const HOURS = new Intl.NumberFormat("en-GB", { style: "unit", unit: "hour", unitDisplay: "long" });

const color = {
  forest: "#163300",
  lime: "#9FE870",
  white: "#FFFFFF",
  card: "#F3F3F3",
  ink: "#0E0F0C",
  quiet: "#454745",
};
const PANEL = { x: 24, y: 24, width: 248, height: 547 };
const COLUMN = { x: 312, width: 482 };
const CARD = { y: 471, height: 100 };

type Block = { text: string; typeface: Typeface; size: number; color: string; tag?: "H1" | "P" };
type Page = PDFKit.PDFDocument;

function measure(page: Page, block: Block, width: number): number {
  return page.font(block.typeface.name).fontSize(block.size).heightOfString(block.text, { width });
}

function write(page: Page, block: Block, x: number, y: number, width: number): void {
  page.font(block.typeface.name).fontSize(block.size).fillColor(block.color);
  page.addStructure(page.struct(block.tag ?? "P", {}, [() => void page.text(block.text, x, y, { width })]));
}

/** Shrinks a block until it fits its height, and until no word is split unless that would make it tiny. */
function fitted(page: Page, block: Block, height: number): Block {
  const tooTall = measure(page, block, COLUMN.width) > height;
  const splitsWord = block.text.split(/[ -]/).some((word) => page.widthOfString(`${word} `) > COLUMN.width);
  return tooTall || (splitsWord && block.size > 16)
    ? fitted(page, { ...block, size: block.size * 0.92 }, height)
    : block;
}

/** What no typeface has is never drawn as a box: a pictograph is left out, and anything else is marked as omitted. */
function printable(original: string, typefaces: Typefaces): Pick<Block, "text" | "typeface"> {
  const { text, typeface, missing } = chooseTypeface(original, typefaces);
  const marked = Array.from(text, (character) => {
    if (!missing.includes(character)) return character;
    return /[\p{Emoji}\p{Me}]/u.test(character) ? "" : "\0";
  }).join("");
  return {
    typeface,
    text:
      marked
        .replace(/\0+( +\0+)*/g, OMISSION)
        .replace(/ +/g, " ")
        .trim() || OMISSION,
  };
}

function drawShapes(page: Page): void {
  page.markContent("Artifact", { type: "Layout" });
  page.save().roundedRect(PANEL.x, PANEL.y, PANEL.width, PANEL.height, 24).clip();
  page.rect(PANEL.x, PANEL.y, PANEL.width, PANEL.height).fill(color.forest);
  const seal = { x: PANEL.x + 68, y: PANEL.y + PANEL.height - 68 };
  for (let ring = 1; ring <= 8; ring += 1) {
    page
      .circle(seal.x, seal.y, 40 + ring * 26)
      .lineWidth(0.75)
      .strokeOpacity(0.5 - ring * 0.055)
      .stroke(color.lime);
  }
  page.circle(seal.x, seal.y, 40).fill(color.lime);
  page.translate(seal.x, seal.y).path("M-16 1 L-5 12 L17 -11");
  page.lineWidth(6).lineCap("round").lineJoin("round").strokeOpacity(1).stroke(color.forest).restore();
  page.roundedRect(COLUMN.x - 24, CARD.y, COLUMN.width + 48, CARD.height, 24).fill(color.card);
  page.endMarkedContent();
}

function writeHeading(page: Page, certificate: CertificateText, typefaces: Typefaces): void {
  const [x, y, width] = [PANEL.x + 28, PANEL.y + 32, PANEL.width - 48];
  const school = { ...printable(certificate.schoolName, typefaces), size: 12, color: color.white };
  const heading = { text: HEADING, typeface: typefaces.strong, size: 30, color: color.lime, tag: "H1" } as const;
  write(page, school, x, y, width);
  write(page, heading, x, y + measure(page, school, width) + 12, width);
}

function writeStatement(page: Page, certificate: CertificateText, typefaces: Typefaces): void {
  const lead = { typeface: typefaces.regular, size: 15, color: color.quiet };
  const name = fitted(page, { ...printable(certificate.learnerName, typefaces), size: 40, color: color.ink }, 125);
  const title = fitted(page, { ...printable(certificate.programTitle, typefaces), size: 26, color: color.forest }, 155);
  const lines: [Block, gapAfter: number][] = [
    [{ ...lead, text: "This certifies that" }, 8],
    [name, 28],
    [{ ...lead, text: "attended the training program" }, 8],
    [title, 12],
  ];
  if ((name.text + title.text).includes(OMISSION)) lines.push([{ ...lead, size: 9, text: OMISSION_NOTE }, 0]);

  const heights = lines.map(([block, gap]) => measure(page, block, COLUMN.width) + gap);
  let y = (PANEL.y + CARD.y - heights.reduce((sum, height) => sum + height)) / 2;
  lines.forEach(([block], index) => {
    write(page, block, COLUMN.x, y, COLUMN.width);
    y += heights[index] ?? 0;
  });
}

function writeDetails(page: Page, certificate: CertificateText, { regular, strong }: Typefaces): void {
  const rows = [
    ["Issued", DATE.format(certificate.issuedAt)],
    ["Duration", HOURS.format(certificate.hours)],
    ["Serial", certificate.serial],
  ] as const;
  rows.forEach(([label, value], index) => {
    const y = CARD.y + 21 + index * 22;
    write(page, { text: label, typeface: regular, size: 11, color: color.quiet }, COLUMN.x, y, 72);
    write(page, { text: value, typeface: strong, size: 11, color: color.ink }, COLUMN.x + 80, y, COLUMN.width - 80);
  });
}

/** One tagged A4 page. The same text gives the same bytes, on any instance and at any time. */
export async function renderCertificate(certificate: CertificateText): Promise<Buffer> {
  const typefaces = await loadTypefaces();
  const page = new PDFDocument({
    size: "A4",
    layout: "landscape",
    margin: 0,
    font: "",
    pdfVersion: "1.7",
    tagged: true,
    lang: "en",
    displayTitle: true,
    info: {
      Title: `${HEADING}: ${certificate.programTitle}`,
      Subject: certificate.learnerName,
      Author: certificate.schoolName,
      CreationDate: new Date(certificate.issuedAt),
    },
  });
  // pdfkit takes a parsed font, though its types know only bytes.
  for (const { name, font } of Object.values(typefaces)) page.registerFont(name, font as unknown as Buffer);

  drawShapes(page);
  writeHeading(page, certificate, typefaces);
  writeStatement(page, certificate, typefaces);
  writeDetails(page, certificate, typefaces);
  page.end();
  return buffer(page);
}
