import type { Font, GlyphRun } from "fontkit";
import { LRUCache } from "lru-cache";

const KEPT_WORDS = 500;

function shape(font: Font, word: string): GlyphRun {
  // A glyph remembers the letters that it first stood for, which would make a page depend on the pages before it.
  Object.assign(font, { _glyphs: {} });
  // Without these, "3x4" and "->" become symbols, and a letter split into parts is copied out as another.
  // `ccmp` is needed only to take the dot off an i under an accent.
  return font.layout(word, { calt: false, liga: false, ccmp: /\p{Soft_Dotted}\p{M}/u.test(word) });
}

/** A parsed font that many documents can use. Most words are on every certificate, so it shapes each only once. */
export function sharedFont(font: Font): Font {
  const words = new LRUCache<string, GlyphRun>({ max: KEPT_WORDS, memoMethod: (word) => shape(font, word) });
  function layout(word: string): GlyphRun {
    const run = words.memo(word);
    // pdfkit scales the positions in place.
    return Object.create(run, { positions: { value: run.positions.map((position) => ({ ...position })) } });
  }
  return new Proxy(font, { get: (target, name) => (name === "layout" ? layout : Reflect.get(target, name)) });
}
