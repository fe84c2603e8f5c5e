import { limits } from "@/domain/limits";
import { GARBLED } from "../text";
import { FULL_MARK, readWeight, Skip, trueOrFalse, type Choice, type Draft, type Entry } from "./draft";
import { readRichText, wholeText, type RichText } from "./richText";

/** While a question is taken apart, each escaped sign is one of the code points that Unicode reserves for such use. */
const ESCAPABLE = "\\:#={}~n";
const FIRST_STAND_IN = 0xfdd0;
const STAND_INS = /[\ufdd0-\ufdd7]/g;

const TITLE = /^::([^]*?)::/;
const FORMAT = /^\[(html|markdown|plain|moodle)\]/;
const WEIGHT = /^%([\d.,–−+ -]+)%/;
const TRUTH = /^(t|true|f|false)$/i;
/** Enough to tell that there are too many. */
const ENOUGH_ANSWERS = limits.questionOptions + 1;
const BLANK = "_____";

const hideEscapes = (text: string): string =>
  text
    .replace(STAND_INS, GARBLED)
    .replace(/\\([\\:#={}~n])/g, (_, sign: string) => String.fromCharCode(FIRST_STAND_IN + ESCAPABLE.indexOf(sign)));

const showEscapes = (text: string): string =>
  text.replace(STAND_INS, (standIn) => ESCAPABLE.charAt(standIn.charCodeAt(0) - FIRST_STAND_IN).replace("n", "\n"));

function richText(source: string, inherited: string | undefined): RichText {
  const text = source.trim();
  return readRichText(showEscapes(text.replace(FORMAT, "")), FORMAT.exec(text)?.[1] ?? inherited);
}

/** Whether a paragraph is the rest of the question before it, as when a word processor spaces every line. */
function continues(previous: string, next: string, isOpen: boolean): boolean {
  if (isOpen) return /^[=~#}]/.test(next) || /^[^{]*\}/.test(next);
  if (next.startsWith("::") || previous.includes("}")) return false;
  return previous.replace(TITLE, "") === "" || (next.startsWith("{") && !/\}./.test(next));
}

/** An empty line ends a question, and so does the next one's title. */
function* questionsIn(text: string): Generator<string> {
  const lines = text.split("\n").map((line) => line.trim());
  const paragraphs = lines
    .filter((line) => !line.startsWith("//"))
    .map((line) => (/^\$CATEGORY:/i.test(line) ? "" : line.replace(/\} *\/\/.*/, "}")))
    .join("\n")
    .trim()
    .split(/\n{2,}|(?<=\})\n(?=::)/);
  let parts: string[] = [];
  let isOpen = false;
  for (const paragraph of paragraphs) {
    const previous = parts.at(-1);
    if (previous !== undefined && !continues(previous, paragraph, isOpen)) {
      yield parts.join("\n");
      parts = [];
      isOpen = false;
    }
    parts.push(paragraph);
    if (/[{}]/.test(paragraph)) isOpen = paragraph.lastIndexOf("{") > paragraph.lastIndexOf("}");
  }
  yield parts.join("\n");
}

/**
 * In GIFT every = and ~ begins an answer, but authors forget to escape those in their text. Where each answer has its
 * own line, an = inside one is text. Where a sign could be either, the question is skipped.
 */
function splitAnswers(body: string): string[] {
  const answers = body.trim();
  const lines = answers.split(/\n(?=[=~])/, ENOUGH_ANSWERS);
  if (lines.length > 1) {
    if (!lines.some((line) => /[^]~| =\S/.test(line))) return lines;
    if (/^ *\n/.test(body)) throw new Skip("strayMark");
  }
  if (/\s[=~]/.test(answers) && /[^\s=~]=/.test(answers)) throw new Skip("strayMark");
  return answers.split(/(?=[=~])/, ENOUGH_ANSWERS);
}

/** Many authors mark the right option "~=", as in Moodle's embedded answers. Beside any other = it may be text. */
function withPlainMarks(body: string): string {
  return /(^|[^~])=/.test(body) ? body : body.replace(/(\s?)~=/g, (_, space: string) => `${space || " "}=`);
}

function readChoice(answer: string, format: string | undefined): Choice {
  const rest = answer.slice(1).trim();
  const [weighted = "", percentage] = WEIGHT.exec(rest) ?? [];
  const [text = "", ...feedback] = rest.slice(weighted.length).split("#");
  return {
    text: wholeText(richText(text, format)),
    weight: percentage ? readWeight(percentage) : answer.startsWith("=") ? FULL_MARK : 0,
    feedback: richText(feedback.join("#"), format).text,
  };
}

function readAnswers(body: string, format: string | undefined): Pick<Draft, "kind" | "choices"> {
  if (body.trim() === "") throw new Skip("essay");
  if (body.trim().startsWith("#")) throw new Skip("numerical");
  const [truth = "", ...comments] = body.split("#", 3).map((part) => part.trim());
  if (TRUTH.test(truth)) {
    const [wrong, right] = comments.map((comment) => richText(comment, format).text);
    return { kind: "trueFalse", choices: trueOrFalse(/^t/i.test(truth), { right, wrong }) };
  }
  if (!body.includes("~")) throw new Skip(/->|→/.test(body) ? "matching" : "shortAnswer");
  if (!/^\s*[=~]/.test(body)) throw new Skip("strayMark");

  const answers = splitAnswers(withPlainMarks(body));
  // As in "=C#".
  const endsInHash = answers.some((answer) => /\S#$/.test(answer.trim()));
  if (endsInHash && !answers.every((answer) => answer.includes("#"))) throw new Skip("strayMark");
  const choices = answers.map((answer) => readChoice(answer, format));
  const earning = choices.filter(({ weight }) => weight > 0);
  const takesOne =
    earning.length < 2 ||
    earning.filter(({ weight }) => weight === FULL_MARK).length === 1 ||
    answers.some((answer) => /^=(?!\s*%)/.test(answer));
  return { kind: takesOne ? "single" : "multi", choices };
}

function readQuestion(question: string, title: string): Draft {
  if (!/[{}]/.test(question)) throw new Skip("noAnswers");
  const [, before, inside, after] = /^([^{}]*)\{([^{}]*)\}([^{}]*)$/.exec(question) ?? [];
  if (before === undefined || inside === undefined || after === undefined) throw new Skip("braces");
  const format = FORMAT.exec(before)?.[1];
  const [body = "", ...general] = inside.split("####");
  const answers = readAnswers(body, format);

  const wordsFollow = /[\p{L}\d]/u.test(richText(after, format).text);
  const hasGap = answers.kind !== "trueFalse" && (wordsFollow || (after !== "" && !/[?.]$/.test(before.trim())));
  const text = wholeText(richText(hasGap ? before + BLANK + after : before + after.replace(/^\s*\.$/, ""), format));
  return { ...answers, text: text || title, feedback: richText(general.join(" "), format).text };
}

export function* giftEntries(text: string): Generator<Entry> {
  for (const source of questionsIn(hideEscapes(text))) {
    if (source === "") continue;
    const title = showEscapes(TITLE.exec(source)?.[1] ?? "").trim();
    const question = source.replace(TITLE, "").trim();
    const opening =
      question
        .replace(FORMAT, "")
        .replace(/\{[^]*/, "")
        .trim() || question;
    yield { title: title || showEscapes(opening), read: () => readQuestion(question, title) };
  }
}
