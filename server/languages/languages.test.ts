import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { startSchool } from "../testing";
import { scratchFolder, spawnPal } from "../testing/pal";
import { followLanguageFolder } from "./folder";

async function put(dataDir, name, content) {
  await mkdir(join(dataDir, "languages"), { recursive: true });
  const bytes = typeof content === "string" || Buffer.isBuffer(content) ? content : JSON.stringify(content);
  await writeFile(join(dataDir, "languages", name), bytes);
}

async function folderWith(name, content) {
  const [dataDir, told] = [await scratchFolder(), []];
  await put(dataDir, name, content);
  const read = followLanguageFolder(dataDir, (fault) => told.push(fault));
  return { dataDir, told, read, languages: await read() };
}

async function newSchool() {
  const school = await startSchool();
  onTestFinished(() => school.close());
  return school;
}

async function pal(words, DATA_DIR) {
  const process = await spawnPal(words, { DATA_DIR });
  return { code: await process.ended, output: process.output() };
}

const SAVE = '{\r\n  "common.save": "Übernehmen"\r\n}\r\n';

test.each([
  ["Notepad's UTF-8", "de.json", `\ufeff${SAVE}`],
  ["PowerShell's UTF-16", "DE.JSON", Buffer.from(`\ufeff${SAVE}`, "utf16le")],
  ["a translation tool's nested keys and blanks", "de.json", { common: { save: "Übernehmen", back: "" } }],
])("a file in %s reads like a clean one", async (_how, name, content) => {
  const { languages, told } = await folderWith(name, content);
  expect(languages).toMatchObject([{ tag: "de", name: "Deutsch" }]);
  expect({ texts: languages[0].texts, told }).toEqual({ texts: { "common.save": "Übernehmen" }, told: [] });
});

test.each([
  ["de.json", '{\n"common.save": "Speichern"\n"common.back": "Zurück" }', "not valid JSON on line 3"],
  ["de.json", Buffer.from(SAVE, "latin1"), "Save it as UTF-8"],
  ["de.json", "[]", "must hold one object"],
  ["de.json", "{}", "no text that can be used"],
  ["de.json", " ".repeat(1_000_001), "larger than 1 MB"],
  ["german.json", SAVE, '"german" is not a language code'],
  ["de.json.txt", SAVE, "must end in .json"],
])("a bad file is left out, and its cause is told once (%#)", async (name, content, cause) => {
  const { read, told } = await folderWith(name, content);
  expect(await read()).toEqual([]);
  expect(told).toEqual([expect.stringContaining(cause)]);
  expect(told[0]).toContain(name);
});

test("a bad line costs only itself", async () => {
  const { languages, told } = await folderWith("de.json", {
    "home.next": "Weiter: {{ title }}",
    "catalog.count_one": "Ein Kurs",
    "catalog.count_other": "Viele Kurse",
    "home.welcome": "Hallo, {{Name}}",
    "home.due": "Fällig {{date}",
    "common.back": 7,
    constructor: "Bauherr",
  });
  expect(languages[0].texts).toEqual({ "home.next": "Weiter: {{title}}", "catalog.count_one": "Ein Kurs" });
  const causes = ["lacks {{count}}", "has {{Name}}", "both pairs of braces", "must be a text", "is not a key"];
  expect(told).toEqual(causes.map((cause) => expect.stringContaining(cause)));
});

test("a save that breaks a file does not take its language away", async () => {
  const { dataDir, read, told, languages } = await folderWith("de.json", SAVE);
  await put(dataDir, "de.json", '{ "common.save": "Spei');
  expect(await read()).toEqual(languages);
  expect(told).toHaveLength(1);
});

test("a file is on offer with no restart, and gone when it is removed", async () => {
  const school = await newSchool();
  const offered = async () => (await school.anonymous.get("/languages")).items;
  await put(school.env.DATA_DIR, "pt_br.json", { "common.save": "Salvar" });
  const [added] = (await offered()).slice(4);
  expect(added).toMatchObject({ tag: "pt-BR", name: "Português (Brasil)" });
  const reply = await school.anonymous.get("/languages/pt-BR");
  expect(reply).toEqual({ version: added.version, texts: { "common.save": "Salvar" } });
  await rm(join(school.env.DATA_DIR, "languages"), { recursive: true });
  expect((await offered()).map(({ tag }) => tag)).toEqual(["en", "es", "fr", "pl"]);
});

test("the sign-in mail follows her choice, then her device, then the school, with the school's corrections", async () => {
  const school = await newSchool();
  const sent = vi.spyOn(school.server.school.mailer, "sendCode");
  async function letterTo(email, onDevice) {
    const headers = { "content-type": "application/json", "accept-language": onDevice };
    await fetch(`${school.url}/auth/start`, { method: "POST", headers, body: JSON.stringify({ email }) });
    return sent.mock.lastCall[2];
  }
  await school.admin.patch("/admin/school", { language: "es", name: "INAP" });
  await put(school.env.DATA_DIR, "fr.json", { "mail.codeSubject": "Votre sésame" });
  const { email } = await school.learner({ language: "pl" });

  expect((await letterTo(email, "fr")).text).toContain("przez 10 minut.");
  expect(await letterTo("a@example.org", "de,fr-BE;q=0.8,en;q=0.5")).toMatchObject({
    subject: "Votre sésame",
    text: expect.stringContaining("pendant 10 minutes"),
  });
  expect(await letterTo("b@example.org", "de")).toMatchObject({ from: "INAP", subject: "Su código de acceso" });
});

test("the template has the language's own plural forms, and passes the check as it is", async () => {
  const dataDir = await scratchFolder();
  const { output } = await pal(["language", "template", "cs"], dataDir);
  const forms = Object.keys(JSON.parse(output)).filter((key) => key.startsWith("catalog.hours"));
  expect(forms).toEqual(["one", "few", "many", "other"].map((form) => `catalog.hours_${form}`));
  await put(dataDir, "cs.json", output);
  const check = () => pal(["language", "check"], dataDir);
  expect(await check()).toEqual({ code: 0, output: expect.stringMatching(/^cs \(Čeština\): (\d+) of \1 texts\n$/) });
  await put(dataDir, "de.json", "{");
  expect(await check()).toEqual({ code: 1, output: expect.stringContaining("de.json cannot be used") });
});

test("a backup carries the school's files, and a restore puts them back", async () => {
  const [from, to, backup] = [await scratchFolder(), await scratchFolder(), await scratchFolder()];
  await put(from, "de.json", SAVE);
  await put(from, "it.json", "{");
  const server = await spawnPal([], { DATA_DIR: from });
  await server.address();
  expect(server.output()).toContain("it.json cannot be used");
  expect((await pal(["backup", backup], from)).code).toBe(0);
  expect((await pal(["restore", backup], to)).code).toBe(0);
  expect(await readFile(join(to, "languages/de.json"), "utf8")).toBe(SAVE);
});
