import { expect, test } from "vitest";
import { fixture } from "../../testing";
import { utf16, workbookOf } from "../imports.testing";
import { readLearnerList } from "./list";

const read = async (content) => readLearnerList(Buffer.from(await content));
const peopleIn = async (content) => {
  const { people, skipped } = await read(content);
  expect(skipped).toEqual([]);
  return people.map(({ email, displayName, organisation }) => [email, displayName, organisation].filter(Boolean));
};
const skippedIn = async (content) => (await read(content)).skipped.map(({ line, cause }) => `${line} ${cause.reason}`);

const PEOPLE = [
  ["zofia@example.org", "Zofia Żak", "Tax, North"],
  ["o'neil@example.org", "Sé O'Neil", "Customs"],
];
const CLEAN = `Email,Name,Organisation\nzofia@example.org,Zofia Żak,"Tax, North"\no'neil@example.org,Sé O'Neil,Customs\n`;
const BODY = "zofia@example.org;Zofia Żak;Tax, North\r\no'neil@example.org;Sé O'Neil;Customs\r\n";
const SPLIT = "Żak;Zofia;zofia@example.org;Tax, North\nO'Neil;Sé;o'neil@example.org;Customs";

test.each(
  Object.entries({
    "a clean CSV": CLEAN,
    "semicolons and a byte order mark": `\ufeffE-MAIL;NAME;ORGANIZATION\r\n${BODY}`,
    "a sep= line": `sep=;\r\nEmail;Name;Organisation\r\n${BODY}`,
    "Excel's Unicode text": utf16(`Email;Name;Organisation\r\n${BODY}`.replaceAll(";", "\t")),
    "a title, empty rows and a repeated header": `Intake, spring;;\n;;\nEmail;Name;Organisation\n;;\n${BODY.replace("\n", "\nEmail;Name;Organisation\n")}${";;\n".repeat(200_000)}`,
    "spaces and capitals": `"Email address", "Full name", "Company"\n ZOFIA@Example.ORG , Zofia  Żak, "Tax, North"\nmailto:O’Neil@example.org, Sé O'Neil , Customs`,
    "English halves": `Last name;First name;E-mail address;Employer\n${SPLIT}`,
    "French halves": `NOM;PRÉNOM;Courriel;Organisme\n${SPLIT}`,
    "Spanish halves": `Apellidos;Nombre;Correo electrónico;Organización\n${SPLIT}`,
    "Polish halves": `Nazwisko;Imię;Adres e-mail;Urząd\n${SPLIT}`,
    "an address column under another heading": `Login;Imię i nazwisko;Instytucja\n${BODY}`,
    "Outlook's contacts": `"Title","First Name","Last Name","Company","Department","E-mail Address","E-mail Display Name","Notes"
"Dr","Zofia","Żak","Tax, North","Audit","zofia@example.org","Zofia (zofia@example.org)","Two
lines, cc boss@example.org"
"","Sé","O'Neil","Customs","","o'neil@example.org","",""`,
    "no header": BODY,
    "cells pasted without their header":
      "1\tZofia Żak\tzofia@example.org\tTax, North\n2\tSé O'Neil\to'neil@example.org\tCustoms",
    "a workbook with a cover sheet and a title": workbookOf({
      Cover: [["Intake"]],
      List: [
        ["", "Spring"],
        [],
        ["", "No.", "Email", "Name", "Organisation"],
        ["", 1, ...PEOPLE[0]],
        [],
        ["", 2, ...PEOPLE[1]],
      ],
    }),
  }),
)("%s gives the same people", async (_name, content) => expect(await peopleIn(content)).toEqual(PEOPLE));

test.each([
  "a@example.org\nb@example.org\n\nc@example.org",
  "a@example.org, b@example.org,c@example.org,",
  "a@example.org; b@example.org;\nc@example.org",
  "a@example.org b@example.org\tc@example.org",
  "- a@example.org\n• b@example.org\n3. c@example.org",
  "Email\na@example.org\nb@example.org\nc@example.org",
  "To: 'a@example.org'; <b@example.org>; c@example.org <c@example.org>",
])("bare addresses give no names: %j", async (text) => {
  expect(await peopleIn(text)).toEqual([["a@example.org"], ["b@example.org"], ["c@example.org"]]);
});

test.each([
  'Żak, Zofia <a@example.org>; "Two; B (HR)" <b@example.org>; c@example.org;',
  '"Żak, Zofia" <a@example.org>, "Two; B (HR)" <b@example.org>, c@example.org',
  'Żak, Zofia (a@example.org)\n"Two; B (HR)" [mailto:b@example.org]\nc@example.org',
])("a mail program's recipients keep their own names: %j", async (text) => {
  expect(await peopleIn(text)).toEqual([
    ["a@example.org", "Żak, Zofia"],
    ["b@example.org", "Two; B (HR)"],
    ["c@example.org"],
  ]);
});

test("each line that gives nobody is named by its number", async () => {
  const lines = [
    "Made by hr@example.org",
    "Email,Name,Notes",
    'a@example.org,A,"two\nlines"',
    "",
    "b@example,B",
    ",C",
    "A@example.org,A",
    "d@example.org,Żak, Zofia,x",
    `e@example.org,${"e".repeat(121)}`,
    "f@example.org g@example.org,F",
  ];
  expect(await skippedIn(lines.join("\n"))).toEqual([
    "1 aboveHeader",
    "6 badAddress",
    "7 noAddress",
    "8 repeated",
    "9 extraCells",
    "10 name",
    "11 badAddress",
  ]);
  expect(await read(lines.join("\n"))).toMatchObject({
    people: [{ email: "a@example.org" }],
    unreadColumns: ["Notes"],
  });
});

test("a mistyped address is never read as someone else's", async () => {
  const text = "zofia zak@example.org\nzofia,zak@example.org\nUnresolved Contact; B <b@example.org>";
  expect(await skippedIn(text)).toEqual(["1 badAddress", "2 badAddress", "3 badAddress"]);
  expect((await read(text)).people).toMatchObject([{ email: "b@example.org", displayName: "B" }]);
});

test("a line of millions of quotation marks is skipped", async () => {
  expect(await skippedIn(`a@example.org ${'"'.repeat(9_000_000)}`)).toEqual(["1 badAddress"]);
});

test("a workbook's rows keep Excel's numbers, and a second list in it is named", async () => {
  const sheets = { New: [["Email"], [], ["wrong"], ["a@example.org"]], Left: [["b@example.org"]] };
  expect(await skippedIn(workbookOf(sheets))).toEqual(["1 otherSheet", "3 badAddress"]);
});

test.each([
  ["not in the UTF-8 encoding", Buffer.from("Email;Name\na@example.org;Sé", "latin1")],
  ["Add a first row with their headings", "Zofia;Żak;a@example.org\nSé;O'Neil;b@example.org"],
  ["Add a first row with their headings", "A One;a@example.org;boss@example.org\nB Two;b@example.org;boss@example.org"],
  ["Several columns hold", "Name;Own;Manager\nA;a@example.org;boss@example.org"],
  ["line 2 is never closed", 'Email,Name\na@example.org,"A\nb@example.org,B'],
  ["line 2 is never closed", 'Email,Name\na@example.org,"A\nb@example.org,B"\nc@example.org,C'],
  ["No e-mail addresses", "Name\nZofia Żak"],
  ["ODS files cannot", fixture("budget.ods")],
  ["incomplete or damaged", workbookOf({ List: PEOPLE }).then((bytes) => bytes.subarray(0, -100))],
  ["too large to read", workbookOf({ List: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' })],
  ["too large to read", workbookOf({ List: '<row r="4000000000"/>' })],
  ["at most 20000 people", Array.from({ length: 20_001 }, (_, index) => `p${index}@example.org`).join(";")],
])("refuses a whole list with “%s” (%#)", (message, content) => expect(read(content)).rejects.toThrow(message));
