import { Lexer, type MarkedToken, type Token, type Tokens } from "marked";
import { isSafeLink } from "./links";

export type Span =
  string | { mark: "bold" | "italic" | "struck" | "code"; spans: Span[] } | { href: string; spans: Span[] };
export type TableBlock = { kind: "table"; align: Tokens.Table["align"]; titles: Span[][]; rows: Span[][][] };
export type Block =
  | { kind: "paragraph"; spans: Span[] }
  /** `depth` counts from 0, and never skips one. */
  | { kind: "heading"; depth: number; spans: Span[] }
  | { kind: "list"; items: { marker: string; blocks: Block[] }[] }
  | { kind: "quote"; blocks: Block[] }
  | { kind: "code"; text: string }
  | { kind: "rule" }
  | TableBlock;

/** Deeper lists and quotes would leave a phone no width, so they stay as typed. */
const DEEPEST = 6;
/** A file from a site generator begins with its settings, which would otherwise be read as a heading. */
const FRONT_MATTER = /^---\n(\w+:[^]{0,2000}?)\n---(\n|$)/;
const MARKS = { strong: "bold", em: "italic", del: "struck" } as const;

/** Marks that people type without meaning Markdown: 2*3*4, and "~5 to ~10". */
function isAccidental({ type, raw }: Token, before = "", after = ""): boolean {
  if (type === "del") return !raw.startsWith("~~");
  return /[a-z\d]/i.test(before.slice(-1)) && /^[a-z\d(]/i.test(after);
}

function spansOf(tokens: Token[], inLink = false): Span[] {
  return (tokens as MarkedToken[]).map((token, index): Span => {
    switch (token.type) {
      case "strong":
      case "em":
      case "del":
        if (isAccidental(token, tokens[index - 1]?.raw, tokens[index + 1]?.raw)) return token.raw;
        return { mark: MARKS[token.type], spans: spansOf(token.tokens, inLink) };
      case "codespan":
        return { mark: "code", spans: [token.text] };
      // A picture would be fetched from elsewhere, so it becomes a link to itself.
      case "image":
      case "link":
        if (inLink) return token.text;
        if (!isSafeLink(token.href)) return token.raw;
        return { href: token.href, spans: token.text.trim() ? spansOf(token.tokens, true) : [token.href] };
      case "escape":
        // A doubled backslash begins a network path far more often than it escapes one.
        return token.text === "\\" ? token.raw : token.text;
      case "br":
        return "\n";
      default:
        return token.raw;
    }
  });
}

/** Numbers stay as typed, unless all are the same, which is how Markdown asks for counting. */
function markersOf({ ordered, start, items }: Tokens.List): string[] {
  if (!ordered) return items.map(({ task, checked }) => (task ? (checked ? "☑" : "☐") : "•"));
  const typed = items.map(({ raw }) => /\d+[.)]/.exec(raw)?.[0] ?? "");
  if (new Set(typed).size > 1) return typed;
  return typed.map((marker, index) => (index ? `${Number(start) + index}${marker.slice(-1)}` : marker));
}

const asTyped = (text: string): Block => ({ kind: "paragraph", spans: [text] });

function blocksOf(tokens: Token[], nesting: number, openHeadings: number[]): Block[] {
  const inside = (inner: Token[]): Block[] => blocksOf(inner, nesting + 1, openHeadings);
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    if (token.type === "space" || token.type === "checkbox") return [];
    if (token.type === "paragraph" || token.type === "text")
      return token.tokens ? { kind: "paragraph", spans: spansOf(token.tokens) } : asTyped(token.raw);
    if (token.type === "heading" && token.text) {
      while ((openHeadings.at(-1) ?? 0) >= token.depth) openHeadings.pop();
      return { kind: "heading", depth: openHeadings.push(token.depth) - 1, spans: spansOf(token.tokens) };
    }
    if (token.type === "list" && nesting < DEEPEST) {
      const markers = markersOf(token);
      const items = token.items.map((item, index) => ({ marker: markers[index] ?? "", blocks: inside(item.tokens) }));
      return { kind: "list", items };
    }
    if (token.type === "blockquote" && nesting < DEEPEST) return { kind: "quote", blocks: inside(token.tokens) };
    if (token.type === "table") {
      const cells = (row: Tokens.TableCell[]): Span[][] => row.map((cell) => spansOf(cell.tokens));
      return { kind: "table", align: token.align, titles: cells(token.header), rows: token.rows.map(cells) };
    }
    // People indent prose, so only a fence makes code.
    if (token.type === "code" && !token.codeBlockStyle) return { kind: "code", text: token.text };
    return token.type === "hr" ? { kind: "rule" } : asTyped(token.raw.trimEnd());
  });
}

/** One block for each paragraph, with every character as typed. */
export function readPlainText(text: string): Block[] {
  return text.split(/\n\s*\n/).map(asTyped);
}

/** GitHub's Markdown, where a line break is kept and HTML is text. */
export function readMarkdown(text: string): Block[] {
  const [head = "", settings] = FRONT_MATTER.exec(text) ?? [];
  try {
    const blocks = blocksOf(new Lexer({ gfm: true, breaks: true }).lex(text.slice(head.length)), 0, []);
    return settings ? [{ kind: "code", text: settings }, ...blocks] : blocks;
  } catch (error) {
    // Thousands of nested marks overflow the stack.
    if (error instanceof RangeError) return readPlainText(text);
    throw error;
  }
}

export function wordsOf(spans: Span[]): string {
  return spans.map((span) => (typeof span === "string" ? span : wordsOf(span.spans))).join("");
}
