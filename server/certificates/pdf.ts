import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { encode } from "uqr";
import { word, type Wording } from "../languages/word";
import { color } from "./colors";
import { detailsOf } from "./details";
import { loadTypefaces, type Typefaces } from "./typefaces";
import { fitted, measure, OMISSION, printable, write, type Block, type Page } from "./typesetting";

export type CertificateText = {
  schoolName: string;
  serial: string;
  learnerName: string;
  programTitle: string;
  hours: number;
  issuedAt: number;
  /** A calendar day, as "2027-01-31". */
  completedOn: string;
  revoked: boolean;
  signatory: string;
  signatoryTitle: string;
  verifyUrl: string;
};

const PANEL = { x: 24, y: 24, width: 248, height: 547 };
const HEAD = { x: PANEL.x + 28, y: PANEL.y + 28, width: PANEL.width - 56 };
const LOGO = { height: 84, padding: 12 };
const COLUMN = { x: 312, width: 482 };
const SIGNATURE_Y = 396;
const CARD = { y: 451, height: 120 };
const QR = { x: 710, y: CARD.y + 12, side: 96 };

type Sheet = { page: Page; certificate: CertificateText; wording: Wording; typefaces: Typefaces };

function strong({ typefaces }: Sheet, text: string, size: number, ink = color.ink): Block {
  return { ...printable(text, typefaces), size, color: ink };
}

/** The fallback typeface has one weight. */
function quiet(sheet: Sheet, text: string, size: number): Block {
  const block = strong(sheet, text, size, color.quiet);
  return block.typeface === sheet.typefaces.strong ? { ...block, typeface: sheet.typefaces.regular } : block;
}

function drawShapes({ page, certificate }: Sheet): void {
  page.save().roundedRect(PANEL.x, PANEL.y, PANEL.width, PANEL.height, 24).clip();
  page.rect(PANEL.x, PANEL.y, PANEL.width, PANEL.height).fill(certificate.revoked ? color.quiet : color.forest);
  if (!certificate.revoked) drawSeal(page, PANEL.x + 68, PANEL.y + PANEL.height - 68);
  page.restore();
  page.roundedRect(COLUMN.x - 24, CARD.y, COLUMN.width + 48, CARD.height, 24).fill(color.card);
}

function drawSeal(page: Page, x: number, y: number): void {
  for (let ring = 1; ring <= 7; ring += 1) {
    page
      .circle(x, y, 40 + ring * 22)
      .lineWidth(0.75)
      .strokeOpacity(0.5 - ring * 0.06)
      .stroke(color.lime);
  }
  page.circle(x, y, 40).fill(color.lime);
  page.translate(x, y).path("M-16 1 L-5 12 L17 -11");
  page.lineWidth(6).lineCap("round").lineJoin("round").strokeOpacity(1).stroke(color.forest);
}

function drawLogo(page: Page, logo: string): void {
  const { height, padding } = LOGO;
  page.roundedRect(HEAD.x, HEAD.y, HEAD.width, height, 12).fill(color.white);
  const fit: [number, number] = [HEAD.width - 2 * padding, height - 2 * padding];
  page.image(logo, HEAD.x + padding, HEAD.y + padding, { fit, align: "center", valign: "center" });
}

/** Each run of dark modules is one rectangle, and all are filled at once, so that no seams show between them. */
function drawQrCode(page: Page, address: string): void {
  // Trying all eight masks takes a tenth of the page's time, and a random code reads as well with any.
  const { data, size } = encode(address, { ecc: "M", border: 4, maskPattern: 2 });
  page.roundedRect(QR.x, QR.y, QR.side, QR.side, 12).fill(color.white);
  page.save().translate(QR.x, QR.y);
  page.scale(QR.side / size);
  const runs = data.flatMap((row, y) =>
    row.flatMap((dark, x) => (dark && !row[x - 1] ? [`${x} ${y} ${row.indexOf(false, x) - x} 1 re`] : [])),
  );
  page.addContent(runs.join("\n")).fill(color.ink).restore();
}

function writeHeading(sheet: Sheet, y: number): void {
  const { page, certificate, wording } = sheet;
  const { x, width } = HEAD;
  const school = strong(sheet, certificate.schoolName, 13, color.white);
  const heading = strong(sheet, word(wording, "certificate.heading"), 28, color.lime);
  write(page, school, x, y, width);
  write(page, { ...fitted(page, heading, width, 120), tag: "H1" }, x, y + measure(page, school, width) + 12, width);
}

function writeStatement(sheet: Sheet): void {
  const { page, certificate, wording } = sheet;
  const { x, width } = COLUMN;
  const name = fitted(page, strong(sheet, certificate.learnerName, 40), width, 100);
  const title = fitted(page, strong(sheet, certificate.programTitle, 26, color.forest), width, 110);
  const lines: [Block, gapAfter: number][] = [
    [quiet(sheet, word(wording, "certificate.aboveName"), 15), 8],
    [name, 24],
    [quiet(sheet, word(wording, "certificate.aboveProgram"), 15), 8],
    [title, 8],
  ];
  if (certificate.revoked) lines.unshift([strong(sheet, word(wording, "certificate.revoked"), 15, color.danger), 16]);
  if ((name.text + title.text).includes(OMISSION))
    lines.push([quiet(sheet, word(wording, "certificate.omission"), 9), 0]);

  const heights = lines.map(([block, gap]) => measure(page, block, width) + gap);
  const floor = certificate.signatory ? SIGNATURE_Y : CARD.y;
  let y = (PANEL.y + floor - heights.reduce((sum, height) => sum + height)) / 2;
  lines.forEach(([block], index) => {
    write(page, block, x, y, width);
    y += heights[index] ?? 0;
  });
}

function writeLine(page: Page, block: Block, x: number, y: number, width: number): void {
  write(page, fitted(page, block, width, block.size * 1.4), x, y, width);
}

function writeSignatory(sheet: Sheet): void {
  const { signatory, signatoryTitle } = sheet.certificate;
  writeLine(sheet.page, strong(sheet, signatory, 13), COLUMN.x, SIGNATURE_Y, COLUMN.width);
  if (signatoryTitle) writeLine(sheet.page, quiet(sheet, signatoryTitle, 11), COLUMN.x, SIGNATURE_Y + 18, COLUMN.width);
}

function writeDetails(sheet: Sheet): void {
  const { page, certificate, wording } = sheet;
  const { x } = COLUMN;
  const [width, labels] = [QR.x - 12 - x, 96];
  detailsOf(certificate, wording).forEach(([label, value], index) => {
    const y = CARD.y + 20 + index * 21;
    writeLine(page, quiet(sheet, label, 11), x, y, labels - 8);
    writeLine(page, strong(sheet, value, 11), x + labels, y, width - labels);
  });
  const address = quiet(sheet, word(wording, "certificate.verifyAt", { address: certificate.verifyUrl }), 9);
  writeLine(page, address, x, CARD.y + 89, width);
  page.link(QR.x, QR.y, QR.side, QR.side, certificate.verifyUrl);
}

/** One tagged A4 page. The same arguments give the same bytes, on any instance and at any time. */
export async function renderCertificate(
  certificate: CertificateText,
  wording: Wording,
  logo?: string,
): Promise<Buffer> {
  const typefaces = await loadTypefaces();
  const page = new PDFDocument({
    size: "A4",
    layout: "landscape",
    margin: 0,
    font: "",
    pdfVersion: "1.7",
    tagged: true,
    lang: wording.language,
    displayTitle: true,
    info: {
      Title: word(wording, "certificate.documentTitle", { program: certificate.programTitle }),
      Subject: certificate.learnerName,
      Author: certificate.schoolName,
      CreationDate: new Date(certificate.issuedAt),
    },
  });
  // pdfkit takes a parsed font, though its types know only bytes.
  for (const { name, font } of Object.values(typefaces)) page.registerFont(name, font as unknown as Buffer);
  const sheet = { page, certificate, wording, typefaces };

  // The school's name and the address are also written out, so a screen reader can pass over their pictures.
  page.markContent("Artifact", { type: "Layout" });
  drawShapes(sheet);
  if (logo) drawLogo(page, logo);
  drawQrCode(page, certificate.verifyUrl);
  page.endMarkedContent();
  writeHeading(sheet, HEAD.y + (logo ? LOGO.height + 20 : 4));
  writeStatement(sheet);
  if (certificate.signatory) writeSignatory(sheet);
  writeDetails(sheet);
  page.end();
  return buffer(page);
}
