import fc from "fast-check";
import { encodeXML } from "entities";
import { expect, test } from "vitest";
import { newPersonSchema } from "@/domain/schemas/accounts";
import { questionInputSchema } from "@/domain/schemas/authoring";
import { ApiError } from "../http/errors";
import { workbookOf } from "./imports.testing";
import { readLearnerList } from "./learners/list";
import { readBank } from "./questions/bank";

const numRuns = Number(process.env.FUZZ_RUNS ?? 300);
const check = (arbitrary, property) => fc.assert(fc.asyncProperty(arbitrary, property), { numRuns });
const soup = (pieces, maxLength = 60) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: "max" }).map((parts) => parts.join(""));
const orRefused = (reading) =>
  reading.catch((error) => {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
  });

const words = soup([..."aZé9 =~#{}:\\%<>&\"',;/", "->", "&amp;", "\\n", "ż", "😀"], 12).map((text) =>
  `x${text}x`.replace(/ +/g, " "),
);
const questions = fc.array(
  fc
    .record({ text: words, options: fc.uniqueArray(words, { minLength: 2, maxLength: 6 }), right: fc.nat() })
    .map(({ right, ...rest }) => ({ kind: "single", points: 1, correct: [right % rest.options.length], ...rest })),
  { minLength: 1, maxLength: 4 },
);
const letter = (index) => "ABCDEF"[index];
const escape = (text) => text.replace(/[\\:#={}~]/g, "\\$&");
const gift =
  (between) =>
  ({ text, options, correct }) =>
    `[plain]${escape(text)}{${options.map((option, index) => between + (index === correct[0] ? "=" : "~") + escape(option)).join("")}}\n\n`;
const WRITERS = {
  "GIFT on one line": (bank) => bank.map(gift(" ")).join(""),
  "GIFT on several": (bank) => bank.map(gift("\n")).join(""),
  Aiken: (bank) =>
    bank
      .flatMap(({ text, options, correct }) => [
        text,
        ...options.map((option, index) => `${letter(index)}. ${option}`),
        `ANSWER: ${letter(correct[0])}`,
      ])
      .join("\n"),
  "Moodle XML": (bank) =>
    `<quiz>${bank
      .map(({ text, options, correct }) => {
        const answers = options.map(
          (option, index) =>
            `<answer fraction="${index === correct[0] ? 100 : 0}"><text>${encodeXML(encodeXML(option))}</text></answer>`,
        );
        return `<question type="multichoice"><questiontext format="html"><text><![CDATA[${encodeXML(text)}]]></text></questiontext>${answers.join("")}</question>`;
      })
      .join("")}</quiz>`,
};

test.each(Object.entries(WRITERS))("any bank written as %s is read back the same", (_format, write) =>
  check(
    questions,
    async (bank) => void expect(await readBank(Buffer.from(write(bank)))).toEqual({ questions: bank, skipped: [] }),
  ),
);

const BANK_PIECES = [
  ..."{}=~#%\\ \n\r\0",
  "\n\n",
  "::",
  "//",
  "####",
  "%50%",
  "T",
  "[html]",
  "<sup>",
  "</p>",
  "&#0;",
  "Who?",
  "\nA. ",
  "\nB) ",
  "\nANSWER: ",
  "B",
  "{=a ~b}",
  "\ufdd1",
  "<!--",
  "<![CDATA[",
  "<text>",
  "<__proto__/>",
];

test("a damaged bank gives valid questions, named skips or a refusal", () =>
  check(
    fc.tuple(
      questions,
      fc.constantFrom(...Object.values(WRITERS)),
      fc.nat(),
      fc.nat(20),
      soup(BANK_PIECES, 8),
      fc.boolean(),
    ),
    async ([bank, write, at, cut, damage, onlySoup]) => {
      const text = onlySoup ? "" : write(bank);
      const place = at % (text.length + 1);
      const result = await orRefused(readBank(Buffer.from(text.slice(0, place) + damage + text.slice(place + cut))));
      for (const question of result?.questions ?? []) expect(questionInputSchema.parse(question)).toEqual(question);
      for (const { title, reason } of result?.skipped ?? []) expect(title && reason).toBeTruthy();
    },
  ));

test("any table is read back the same, whatever its separator", () =>
  check(
    fc.tuple(fc.array(fc.tuple(words, words), { minLength: 1 }), fc.constantFrom(",", ";", "\t")),
    async ([cells, separator]) => {
      const people = cells.map(([displayName, organisation], index) => ({
        email: `p${index}@example.org`,
        displayName,
        organisation,
      }));
      const rows = [["Email", "Name", "Organisation"], ...people.map(Object.values)];
      const text = rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator)).join("\r\n");
      expect(await readLearnerList(Buffer.from(text))).toMatchObject({ people, skipped: [] });
    },
  ));

const LIST_PIECES = [
  ...",;\t|\"'<>()@ \n",
  "\nEmail",
  "Name",
  "Nom",
  "Żak",
  " a@example.org ",
  "<b@example.org>",
  "sep=;",
  "=",
];

test("any text gives valid people who are in it, or a refusal", () =>
  check(soup(LIST_PIECES), async (text) => {
    const { people = [] } = (await orRefused(readLearnerList(Buffer.from(text)))) ?? {};
    for (const person of people) {
      expect(person).toMatchObject(newPersonSchema.parse(person));
      expect(text.toLowerCase()).toContain(person.email);
    }
  }));

test("a damaged workbook is read or refused", async () => {
  const whole = await workbookOf({ List: [["Email"], ["a@example.org"]] });
  await check(fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1 }), async (changes) => {
    const bytes = Buffer.from(whole);
    for (const [at, value] of changes) bytes[at] = value;
    const { people = [] } = (await orRefused(readLearnerList(bytes))) ?? {};
    expect(people.length).toBeLessThan(2);
  });
});
