import { describe, expect, test } from "vitest";
import { fixture, pdfBytes } from "../../testing";
import { utf16 } from "../imports.testing";
import { readBank } from "./bank";

const read = (content) => readBank(Buffer.from(content));
const single = (text, options, right, explanation) => ({
  kind: "single",
  text,
  options,
  correct: [right],
  points: 1,
  explanation,
});
const xmlOf = (...questions) => `<?xml version="1.0" encoding="UTF-8"?>\n<quiz>\n${questions.join("\n")}\n</quiz>\n`;
const html = (tag, text) => `<${tag} format="html"><text><![CDATA[${text}]]></text></${tag}>`;
const answer = (fraction, text, feedback = "") =>
  `<answer fraction="${fraction}"><text>${text}</text><feedback><text>${feedback}</text></feedback></answer>`;
const question = (type, text, ...parts) =>
  [
    `<question type="${type}">`,
    "<name><text>Named</text></name>",
    html("questiontext", text),
    ...parts,
    "</question>",
  ].join("\n");
const yesOrNo = [answer(100, "Yes"), answer(0, "No")];

const BANKS = {
  GIFT: `// Procurement
$CATEGORY: top/Tenders

::Signing::
Who signs the décision?
{
=The head
~The clerk
}

::Quorum::How many sit on the panel? {~One =Three}
`,
  Aiken: `Who signs the décision?
A. The head
B. The clerk
ANSWER: A

How many sit on the panel?
A) One
B) Three
ANSWER: B
`,
  "Moodle XML": xmlOf(
    `<question type="category"><category><text>top</text></category></question>`,
    question("multichoice", "<p>Who signs the décision?</p>", answer(100, "The head"), answer(0, "The clerk")),
    question("multichoice", "How many sit on the panel?", answer(0, "One"), answer(100, "Three")),
  ),
};
const SAVED = {
  "as it is": (text) => text,
  "with a byte order mark and Windows line ends": (text) => `\ufeff${text.replaceAll("\n", "\r\n")}\x1a`,
  "as UTF-16": utf16,
  "with old Mac line ends": (text) => text.replaceAll("\n", "\r"),
  "with Word's soft line breaks": (text) => text.replaceAll("\n", "\v"),
  "with non-breaking spaces": (text) => text.replaceAll(" ", "\u00a0"),
  "with an empty line after every line": (text) => text.replaceAll("\n", "\n\n"),
  "with no empty lines": (text) => text.replaceAll("\n\n", "\n"),
  "indented, with spaces at line ends": (text) => `\n\n${text.replaceAll("\n", " \t\n  ")}`,
  "with accents as separate marks": (text) => text.normalize("NFD"),
};

describe.each(Object.entries(BANKS))("%s", (_format, bank) => {
  test.each(Object.entries(SAVED))("gives the same questions %s", async (_how, save) => {
    expect(await read(save(bank))).toEqual({
      questions: [
        single("Who signs the décision?", ["The head", "The clerk"], 0),
        single("How many sit on the panel?", ["One", "Three"], 1),
      ],
      skipped: [],
    });
  });

  test("in Windows' old encoding is refused, not garbled", () =>
    expect(read(Buffer.from(bank, "latin1"))).rejects.toThrow("not in the UTF-8 encoding"));
});

test.each([
  [
    "a colon, an address and a sum in the text",
    "Choose: is 2+2=4 at https://example.org?{=Yes ~No}",
    { text: "Choose: is 2+2=4 at https://example.org?" },
  ],
  ["escaped signs", "Sign \\{x\\}?{=a\\=b ~c\\~d\\#e\\\\}", { text: "Sign {x}?", options: ["a=b", "c~d#e\\"] }],
  [
    "a bare = in an answer on its own line",
    "Sum?{\n~2+2=5\n=2 + 2 = 4#as 4 = 4\n}",
    { options: ["2+2=5", "2 + 2 = 4"], correct: [1] },
  ],
  ["answers that wrap", "Who?{~A ~B\n=C ~D}", { options: ["A", "B", "C", "D"], correct: [2] }],
  ["a comment between answers", "Who?{\n=A\n// check\n~B\n} // done", { text: "Who?", options: ["A", "B"] }],
  ["the mark of embedded answers", "Too {~many~=much ~few} salt", { options: ["many", "much", "few"], correct: [1] }],
  ["a missing word", "Bids open {~before =after} the deadline.", { text: "Bids open _____ the deadline." }],
  ["options that are percentages", "Rate?{=5% more ~10% less}", { options: ["5% more", "10% less"], correct: [0] }],
  [
    "shares, with a comma and a dash",
    "Which?{~%33,3%A ~%66.7%B ~%–100%C}",
    { kind: "multi", options: ["A", "B", "C"], correct: [0, 1] },
  ],
  ["half credit beside a full answer", "Which?{~%50%A =B ~C}", { kind: "single", correct: [1] }],
  [
    "true or false in any case",
    "It is so. {false#Look again.#Right.}",
    { kind: "trueFalse", correct: [1], explanation: "Right.\n\nLook again." },
  ],
  ["all feedback", "Who?{=A#Yes. ~B#Not B. ####See rule 4.}", { explanation: "See rule 4.\n\nYes.\n\nB: Not B." }],
  [
    "HTML",
    "[html]<p>Is 10<sup>2</sup> &lt; x?</p><ol><li>a</li><li>b</li></ol>{=<b>Yes</b> ~No}",
    { text: "Is 10² < x?\n1. a\n2. b", options: ["Yes", "No"] },
  ],
  ["a tag that is asked about", "What does <b> do?{=Bold ~Nothing}", { text: "What does <b> do?" }],
  ["Aiken in lower case with tabs", "Who?\na.\tX\nb.\tY\nAnswer : b", { options: ["X", "Y"], correct: [1] }],
  [
    "an Aiken question that begins like an option",
    "A. Smith wrote:\nI. this\nA. X\nB. Y\nANSWER: A",
    { text: "A. Smith wrote:\nI. this", options: ["X", "Y"] },
  ],
  [
    "a wrapped Aiken option, two answers and feedback",
    "Who?\nA. X\nand Z\nB. Y\nC. W\nANSWER: A, C\nFeedback: So.",
    { kind: "multi", options: ["X and Z", "Y", "W"], correct: [0, 2], explanation: "So." },
  ],
  [
    "XML that lists false first",
    xmlOf(question("truefalse", "So?", answer(100, "false"), answer(0, "true"))),
    { options: ["True", "False"], correct: [1] },
  ],
  [
    "XML options that look like numbers or markup",
    xmlOf(
      question(
        "multichoice",
        "Which?",
        answer(100, "007"),
        answer(0, "1.50"),
        answer(0, "&lt;p&gt;R&amp;amp;D &#233;&lt;/p&gt;"),
      ),
    ),
    { options: ["007", "1.50", "R&D é"] },
  ],
  [
    "XML with several answers, a grade and feedback",
    xmlOf(
      question(
        "multichoice",
        "Which?",
        "<single>false</single><defaultgrade>3.0000000</defaultgrade>",
        html("generalfeedback", "<p>Rule 4.</p>"),
        answer(50, "A", "Yes."),
        answer(-50, "B"),
        answer(50, "C"),
      ),
    ),
    { kind: "multi", correct: [0, 2], points: 3, explanation: "Rule 4.\n\nA: Yes." },
  ],
  [
    "a table",
    xmlOf(
      question(
        "multichoice",
        "<table><tr><td><p>1</p></td><td>2</td></tr>\n<tr><td>3</td><td>4</td></tr></table>",
        ...yesOrNo,
      ),
    ),
    { text: "1 | 2\n3 | 4" },
  ],
])("reads %s", async (_what, text, expected) => {
  expect(await read(text)).toMatchObject({ questions: [expected], skipped: [] });
});

const NEXT = { gift: "\n\nNext?{=Yes ~No}", aiken: "\nNext?\nA. Yes\nB. No\nANSWER: A" };
const beforeNext = (first) => xmlOf(first, question("multichoice", "Next?", ...yesOrNo));

test.each([
  ["shortAnswer", `::Named::Who?{=A =B}${NEXT.gift}`],
  ["numerical", `::Named::When?{#1822:5}${NEXT.gift}`],
  ["matching", `::Named::Match{=A -> B =C -> D}${NEXT.gift}`],
  ["essay", `Named{}${NEXT.gift}`],
  ["noAnswers", `Named${NEXT.gift}`],
  ["braces", `Named{=A ~B${NEXT.gift}`],
  ["braces", `Named{=A ~B} and {=C ~D}${NEXT.gift}`],
  ["strayMark", `Named{\n=about ~5 km\n~far\n}${NEXT.gift}`],
  ["strayMark", `Named{~%50%x=1 ~%50%y ~z}${NEXT.gift}`],
  ["strayMark", `Named{=C# ~Java}${NEXT.gift}`],
  ["severalRight", `Named{=A =B ~C}${NEXT.gift}`],
  ["noneRight", `Named{~A ~B}${NEXT.gift}`],
  ["weight", `Named{~%500%A ~B}${NEXT.gift}`],
  ["sameOptions", `Named{=A ~A}${NEXT.gift}`],
  ["optionCount", `Named{=A ${[..."BCDEFGHIJKLM"].map((letter) => `~${letter}`).join(" ")}}${NEXT.gift}`],
  ["longOption", `Named{=A ~${"b".repeat(501)}}${NEXT.gift}`],
  ["garbled", `Named{=A ~d\ufffdcision}${NEXT.gift}`],
  ["garbled", `Named{=A ~\x1b[32mB\0}${NEXT.gift}`],
  ["noAnswerLine", `Named\nA. X\nB. Y${NEXT.aiken}`],
  ["unknownAnswer", `Named\nA. X\nB. Y\nANSWER: C${NEXT.aiken}`],
  ["unknownAnswer", `Named\nA. X\nB. Y\nANSWER: A. Y${NEXT.aiken}`],
  ["letters", `Named\nA. X\nC. Y\nD. Z\nANSWER: C${NEXT.aiken}`],
  ["noOptions", `Named\nANSWER: A${NEXT.aiken}`],
  ["noAnswers", `Named\n${NEXT.aiken}`],
  ["picture", beforeNext(question("multichoice", 'What is <img src="@@PLUGINFILE@@/a.png">?', ...yesOrNo))],
  ["otherType", beforeNext(question("ddwtos", "Drag"))],
  ["severalRight", beforeNext(question("multichoice", "Which?", answer(100, "A"), answer(100, "B")))],
])("names a question that is skipped as %s, and reads the next whole (%#)", async (reason, text) => {
  expect(await read(text)).toMatchObject({
    questions: [single("Next?", ["Yes", "No"], 0)],
    skipped: [{ title: "Named", reason: expect.stringMatching(/^[A-Z][^{]+/), cause: { reason } }],
  });
});

test.each([
  ["DOCX files cannot", fixture("letter.docx")],
  ["RTF files cannot", "{\\rtf1\\ansi Who?\\{=A ~B\\}}"],
  ["PDF files cannot", pdfBytes()],
  ["not in the UTF-8 encoding", Buffer.from("So? {T}", "utf16le")],
  ["nothing to import", " \r\n"],
  ["No questions in GIFT", "Dear colleague,\n\nhere it is."],
  ["near line 4", BANKS["Moodle XML"].replace('"multichoice"', "“multichoice”")],
  ["cut off near line 9", BANKS["Moodle XML"].split("\n").slice(0, 8).join("\n") + '\n</question><question type="x">'],
  ["at most 10000 questions", "So?{T}\n\n".repeat(10_001)],
])("refuses a whole file with “%s”", (message, content) => expect(read(content)).rejects.toThrow(message));

test("a file's own entities are not expanded", async () => {
  const bank = xmlOf(question("multichoice", "Which?", answer(100, "&own;"), answer(0, "No")));
  const { questions } = await read(bank.replace("<quiz>", '<!DOCTYPE quiz [<!ENTITY own "expanded">]><quiz>'));
  expect(questions[0].options[0]).toBe("&own;");
});
