import { chooseTypeface, type Typeface, type Typefaces } from "./typefaces";

export const OMISSION = "[…]";

export type Page = PDFKit.PDFDocument;
export type Block = { text: string; typeface: Typeface; size: number; color: string; tag?: "H1" | "P" };

export function measure(page: Page, block: Block, width: number): number {
  return page.font(block.typeface.name).fontSize(block.size).heightOfString(block.text, { width });
}

export function write(page: Page, block: Block, x: number, y: number, width: number): void {
  page.font(block.typeface.name).fontSize(block.size).fillColor(block.color);
  page.addStructure(page.struct(block.tag ?? "P", {}, [() => void page.text(block.text, x, y, { width })]));
}

/** Shrinks a block until it fits its box, and until no word is split unless that would make it tiny. */
export function fitted(page: Page, block: Block, width: number, height: number): Block {
  const tooTall = measure(page, block, width) > height;
  const splitsWord = block.text.split(/[ -]/).some((word) => page.widthOfString(`${word} `) > width);
  return tooTall || (splitsWord && block.size > 16)
    ? fitted(page, { ...block, size: block.size * 0.92 }, width, height)
    : block;
}

/** What no typeface has is never drawn as a box: a pictograph is left out, and anything else is marked as omitted. */
export function printable(original: string, typefaces: Typefaces): Pick<Block, "text" | "typeface"> {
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
