import { decodeXML } from "entities";
import { XMLParser, XMLValidator } from "fast-xml-parser";
import { limits } from "@/domain/limits";
import { refuse } from "../../http/errors";
import { FULL_MARK, readWeight, Skip, trueOrFalse, type Choice, type Draft, type Entry } from "./draft";
import { readRichText, wholeText, type RichText } from "./richText";

/** Children by name and attributes by "@name". An element that holds only text is that text. */
type Element = string | { [name: string]: Element[] | string | undefined };

const MAX_TAGS = 60 * limits.bankQuestions;
const MAX_POINTS = 1_000;
const UNASKABLE = new Map([
  ["shortanswer", new Skip("shortAnswer")],
  ["numerical", new Skip("numerical")],
  ["matching", new Skip("matching")],
  ["essay", new Skip("essay")],
  ["description", new Skip("noAnswers")],
]);

// A file's own entities are never expanded, and <text> is taken as it stands, since some tools write bare HTML there.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  parseTagValue: false,
  processEntities: false,
  stopNodes: ["*.text"],
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function children(element: Element | undefined, name: string): Element[] {
  const found = typeof element === "object" && element[name];
  return Array.isArray(found) ? found : [];
}

function attribute(element: Element | undefined, name: string): string | undefined {
  const found = typeof element === "object" && element[`@${name}`];
  return typeof found === "string" ? found : undefined;
}

const child = (element: Element | undefined, name: string): Element | undefined => children(element, name)[0];

function textOf(element: Element | undefined): string {
  const holder = child(element, "text") ?? element;
  const raw = typeof holder === "object" ? holder["#text"] : holder;
  const parts = (typeof raw === "string" ? raw : "").split(/<!\[CDATA\[([^]*?)(?:\]\]>|$)/);
  return parts.map((part, index) => (index % 2 === 1 ? part : decodeXML(part))).join("");
}

function readQuestion(question: Element): Draft {
  const type = attribute(question, "type") ?? "";
  if (!["multichoice", "multichoiceset", "oumultiresponse", "truefalse"].includes(type))
    throw UNASKABLE.get(type) ?? new Skip("otherType", { type: type.slice(0, 40) });
  const stem = child(question, "questiontext");
  const rich = (element: Element | undefined): RichText =>
    readRichText(textOf(element), attribute(element, "format") ?? attribute(stem, "format"));
  if (textOf(child(question, "image")) !== "") throw new Skip("picture");

  const choices = children(question, "answer").map((answer): Choice => ({
    text: wholeText(rich(answer)),
    weight: readWeight(attribute(answer, "fraction") ?? "0"),
    feedback: rich(child(answer, "feedback")).text,
  }));
  const grade = Math.round(Number(textOf(child(question, "defaultgrade")))) || 1;
  const common = {
    text: wholeText(rich(stem)),
    feedback: rich(child(question, "generalfeedback")).text,
    points: Math.min(Math.max(grade, 1), MAX_POINTS),
  };
  if (type === "truefalse") return { ...common, kind: "trueFalse", choices: inTrueFalseOrder(choices) };
  const takesOne = type === "multichoice" && !/^(false|0)$/i.test(textOf(child(question, "single")));
  return { ...common, kind: takesOne ? "single" : "multi", choices };
}

/** Moodle writes "true" and "false" in either order. Where a tool wrote other words, they stay. */
function inTrueFalseOrder(choices: Choice[]): Choice[] {
  const [right, ...alsoRight] = choices.filter(({ weight }) => weight === FULL_MARK);
  if (!right) throw new Skip("noneRight");
  if (alsoRight.length > 0) throw new Skip("severalRight");
  if (choices.length > 2) throw new Skip("optionCount", { max: 2 });
  if (!/^(true|false)$/i.test(right.text)) return choices;
  const wrong = choices.find((choice) => choice !== right);
  return trueOrFalse(/^t/i.test(right.text), { right: right.feedback, wrong: wrong?.feedback });
}

function parse(text: string): Element {
  if (text.split("<", MAX_TAGS + 1).length > MAX_TAGS)
    throw refuse(413, "too_large.questions", { max: limits.bankQuestions });
  const xml = text.trimStart();
  const validity = XMLValidator.validate(xml);
  const linesAbove = text.slice(0, text.length - xml.length).split("\n").length - 1;
  if (validity !== true) {
    // The validator puts tags that were never closed on line 1.
    const line = validity.err.msg.startsWith("Invalid '[") ? text.split("\n").length : linesAbove + validity.err.line;
    throw refuse(400, "damaged_file.xml", { line });
  }
  try {
    return parser.parse(xml) as Element;
  } catch {
    throw refuse(400, "damaged_file.xml", { line: linesAbove + 1 });
  }
}

export function* moodleXmlEntries(text: string): Generator<Entry> {
  const root = parse(text);
  for (const question of [root, ...children(root, "quiz")].flatMap((quiz) => children(quiz, "question"))) {
    if (attribute(question, "type") === "category") continue;
    const title = textOf(child(question, "name")).trim() || textOf(child(question, "questiontext"));
    yield { title, read: () => readQuestion(question) };
  }
}
