import { Parser } from "htmlparser2";
import { Skip } from "./draft";

/** The parser's cost for each tag grows with the depth. */
const MAX_DEPTH = 200;
const MEDIA = /^(img|svg|math|video|audio|object|embed|iframe|canvas)$/;
const BLOCK = /^(p|div|h[1-6]|ul|ol|li|dl|dt|dd|table|tr|pre|blockquote|hr|section|figure|caption)$/;
const UNSHOWN = /^(script|style|head|xml)$/;
/** Text in Moodle's own format may be HTML. A lone tag is more likely to be what the question asks about. */
const LOOKS_LIKE_HTML = /<\/[a-z][a-z\d]*>|<(br ?\/?>|img\s)|&(#\d+|[a-z]+);/i;
const MARKDOWN_PICTURE = /!\[[^[\]]*\]\(/;
const ORDINAL_ENDING = /^(st|nd|rd|th|e|er|re|ère|ème|o|a|os|as)$/;
const PLAIN_SIGNS = "0123456789+-−";
const SCRIPTS = { sup: { signs: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻", mark: "^" }, sub: { signs: "₀₁₂₃₄₅₆₇₈₉₊₋₋", mark: "_" } };

export type RichText = { text: string; hasMedia: boolean };

/** Without its tag, 10<sup>2</sup> would read 102. */
function scripted(text: string, tag: keyof typeof SCRIPTS): string {
  const { signs, mark } = SCRIPTS[tag];
  if (/^[\d+−\s-]*$/.test(text)) return text.replace(/\S/g, (sign) => signs.charAt(PLAIN_SIGNS.indexOf(sign)));
  if (tag === "sup" && ORDINAL_ENDING.test(text)) return text;
  return text.length === 1 ? mark + text : `${mark}(${text})`;
}

function fromHtml(html: string): RichText {
  const pieces: string[] = [];
  const open: { name: string; href?: string; start: number; items: number }[] = [];
  let hasMedia = false;
  const breakLine = (): unknown => pieces.at(-1)?.endsWith("\n") || pieces.push("\n");

  new Parser({
    onopentag(name, { href }) {
      if (open.length > MAX_DEPTH) throw new Skip("garbled");
      const parent = open.at(-1);
      hasMedia ||= MEDIA.test(name);
      if (name === "br") pieces.push("\n");
      else if (BLOCK.test(name) && !(name === "p" && /^(li|t[dh])$/.test(parent?.name ?? ""))) breakLine();
      if (parent && name === "li") pieces.push(parent.name === "ol" ? `${(parent.items += 1)}. ` : "• ");
      if (parent && /^t[dh]$/.test(name) && (parent.items += 1) > 1) pieces.push(" | ");
      open.push({ name, href, start: pieces.length, items: 0 });
    },
    ontext(text) {
      if (open.some(({ name }) => UNSHOWN.test(name))) return;
      if (open.some(({ name }) => name === "pre")) pieces.push(text);
      else if (text.trim() || !pieces.at(-1)?.endsWith("\n")) pieces.push(text.replace(/\s+/g, " "));
    },
    onclosetag() {
      const { name = "", href = "", start = 0 } = open.pop() ?? {};
      if (name === "sup" || name === "sub") pieces.push(scripted(pieces.splice(start).join(""), name));
      hasMedia ||= href.includes("@@PLUGINFILE@@");
      if (/^https?:/.test(href) && pieces[start] !== href) pieces.push(` (${href})`);
      if (BLOCK.test(name) && !/^t[dh]$/.test(open.at(-1)?.name ?? "")) breakLine();
    },
  }).end(html);
  return { text: pieces.join(""), hasMedia };
}

/** A text in one of Moodle's formats (html, markdown, plain, or its own), as the plain text that a quiz shows. */
export function readRichText(source: string, format = "moodle"): RichText {
  const isHtml =
    format === "html" || (!format.startsWith("plain") && format !== "markdown" && LOOKS_LIKE_HTML.test(source));
  const { text, hasMedia } = isHtml ? fromHtml(source) : { text: source, hasMedia: MARKDOWN_PICTURE.test(source) };
  const lines = text.split("\n").map((line) => line.replace(/\s+/g, " ").trim());
  return {
    text: lines
      .join("\n")
      .replace(/\n{3,}/g, "\n\n")
      .trim(),
    hasMedia,
  };
}

/** For a question or an option, which may make no sense without its picture. */
export function wholeText({ text, hasMedia }: RichText): string {
  if (hasMedia) throw new Skip("picture");
  return text;
}
