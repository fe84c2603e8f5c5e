import { readMarkdown, readPlainText, wordsOf, type Block } from "./markdown";

const MOST_CHARS = 120;

function openingOf(blocks: Block[]): string {
  const block =
    blocks.find(({ kind }) => kind === "paragraph") ?? blocks.find(({ kind }) => kind === "list") ?? blocks[0];
  if (block?.kind === "list") return openingOf(block.items[0]?.blocks ?? []);
  if (block?.kind === "quote") return openingOf(block.blocks);
  return block && "spans" in block ? wordsOf(block.spans) : "";
}

/** One line for a card, without Markdown's marks: the first paragraph's whole sentences that fit, or else its words. */
export function summaryOf(text: string, markdown = false): string {
  const opening = openingOf(markdown ? readMarkdown(text) : readPlainText(text));
  const letters = [...opening.replace(/\s+/g, " ").trim()];
  const start = letters.slice(0, MOST_CHARS).join("");
  if (letters.length <= MOST_CHARS) return start;
  // A full stop near the start is more likely an abbreviation's.
  return /^.{20,}[.!?](?= )/.exec(start)?.[0] ?? `${start.replace(/[,;:]? \S*$/, "")}…`;
}
