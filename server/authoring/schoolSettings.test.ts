import sharp from "sharp";
import { expect, test } from "vitest";
import { translations } from "../languages/shipped";
import { createClient, createProgram, pdfBytes } from "../testing";
import { photoBytes } from "../testing/photos";
import { outcome, withSchool } from "../testing/suite";

let school, admin, anonymous;
withSchool("each", (started) => ({ admin, anonymous } = school = started), { SCHOOL_NAME: "Default School" });

const set = (change) => admin.patch("/admin/school", change);
const tryTo = (change) => outcome(admin.request("PATCH", "/admin/school", change));
const areaNames = async () => (await admin.get("/areas")).items.map(({ name }) => name);
const found = async (q) => (await admin.get(`/programs?q=${q}`)).items.length;

test("a new school has the server's name and zone and is closed, and only administrators see who may join", async () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const open = { name: "Default School", timeZone, language: "en", contact: "", privacyUrl: "", accessibilityUrl: "" };
  for (const caller of [anonymous, await school.learner(), createClient(school.url, "expired")])
    expect(await caller.get("/school")).toEqual(open);
  expect(await admin.get("/school")).toMatchObject({ ...open, allowedDomains: [] });
});

test("another instance shows a change at once, in the manifest too, and an unchanged school costs a 304", async () => {
  const other = createClient(await school.addInstance());
  const held = { "if-none-match": (await other.request("GET", "/school")).headers.get("etag") };
  expect((await other.request("GET", "/school", undefined, held)).status).toBe(304);
  await set({ name: " Escuela\n Nacional " });
  expect((await other.request("GET", "/school", undefined, held)).body.name).toBe("Escuela Nacional");
  expect(JSON.parse((await other.request("GET", "/manifest.webmanifest")).bytes).name).toBe("Escuela Nacional");
});

test("domains, zones, languages and links are taken as people type them", async () => {
  const typed = ["@Gov.Example", " *@tax.example;", "https://www.city.example/en", "A@gov.example, łódź.example."];
  expect(
    await set({ allowedDomains: typed, timeZone: "america/new york", language: "ES", privacyUrl: "www.a.example/p" }),
  ).toMatchObject({
    allowedDomains: ["gov.example", "tax.example", "city.example", "xn--d-uga0v4h.example"],
    timeZone: "America/New_York",
    language: "es",
    privacyUrl: "https://www.a.example/p",
  });
  expect(await set({ allowedDomains: "anyone", timeZone: "Europe/Kyiv", privacyUrl: "" })).toMatchObject({
    allowedDomains: "anyone",
    timeZone: "Europe/Kyiv",
    privacyUrl: "",
  });
});

test("a bad setting is named, and nothing of its request is stored", async () => {
  const before = await admin.get("/school");
  for (const [change, words] of [
    [{ allowedDomains: ["gov.example", "gov"] }, /allowedDomains: “gov” is not a domain/],
    [{ allowedDomains: ["*.gov.example"] }, /“\*.gov.example” is not a domain/],
    [{ allowedDomains: "everyone" }, /allowedDomains/],
    [{ timeZone: "Madrid" }, /timeZone: Enter a time zone/],
    [{ language: "xx" }, /language: .*“xx”/],
    [{ privacyUrl: "javascript:alert(1)" }, /privacyUrl: Enter an address/],
    [{ accessibilityUrl: "https://" }, /accessibilityUrl: Enter an address/],
    [{ name: " " }, /name: This is required/],
    [{ signatory: "公共" }, /unprintable_name/],
    [{ logoPath: (await admin.upload(pdfBytes(), "logo.pdf")).path }, /logoPath: A logo must be/],
  ])
    expect(await tryTo({ contact: "Changed", ...change })).toMatch(new RegExp(`^400 .*${words.source}`));
  expect(await admin.get("/school")).toEqual(before);
});

test("a repeated save is recorded once, with only what changed, and a stale form overwrites nothing", async () => {
  const { editVersion: baseVersion, name } = await admin.get("/admin/school");
  for (let tries = 0; tries < 2; tries += 1) await set({ name, contact: "Office", editId: "first", baseVersion });
  expect(await tryTo({ contact: "", editId: "second", baseVersion })).toMatch(/^409 edit_conflict/);
  const entries = await school.db.selectFrom("auditEntries").selectAll().execute();
  expect(entries.map(({ params }) => JSON.parse(params))).toEqual([{ fields: ["contact"] }]);

  await Promise.all([set({ signatory: "A" }), set({ timeZone: "Asia/Tokyo" }), set({ allowedDomains: "anyone" })]);
  expect(await admin.get("/school")).toMatchObject({
    signatory: "A",
    timeZone: "Asia/Tokyo",
    allowedDomains: "anyone",
  });
});

test("a large or turned logo becomes a small upright one, and can be removed", async () => {
  const large = sharp({ create: { width: 4_000, height: 1_000, channels: 4, background: "#f008" } }).png();
  for (const [bytes, size] of [
    [await large.toBuffer(), { width: 660, height: 165 }],
    [await photoBytes(), { width: 20, height: 40 }],
  ]) {
    await set({ logoPath: (await admin.upload(bytes, "logo")).path });
    const png = Buffer.from((await anonymous.get("/school")).logo.split(",")[1], "base64");
    expect(await sharp(png).metadata()).toMatchObject({ ...size, format: "png", hasAlpha: false });
  }
  await set({ logoPath: null });
  expect(await anonymous.get("/school")).not.toHaveProperty("logo");
});

test("search finds a program by its area's new name and no longer by the old, on every instance", async () => {
  await createProgram(admin, { areaIds: ["integrity"] });
  const other = createClient(await school.addInstance(), admin.token);
  expect(await found("integrity")).toBe(1);
  await other.patch("/admin/areas/integrity", { name: "Ethics", icon: "gavel" });
  expect([await found("ethics"), await found("integrity")]).toEqual([1, 0]);

  const change = (id, body) => outcome(admin.request("PATCH", `/admin/areas/${id}`, body));
  expect(await change("integrity", { name: "ETHICS" })).toBe("200");
  expect(await change("budgeting", { name: "éthics" })).toMatch(/^409 area_exists/);
  expect(await change("budgeting", { icon: "no-such-icon" })).toMatch(/^400/);
  expect(await change("none", { name: "Other" })).toMatch(/^404/);
});

test("the starting areas follow the school's language, except one that it has renamed or whose name is taken", async () => {
  const spanish = (id) => translations.es[`areas.${id}`];
  await createProgram(admin, { areaIds: ["leadership"] });
  await admin.patch("/admin/areas/integrity", { name: "Ethics" });
  await admin.post("/admin/areas", { name: spanish("budgeting") });
  const english = await areaNames();

  await set({ language: "es" });
  expect((await areaNames()).filter((name) => english.includes(name)).sort()).toEqual(
    ["Budgeting", "Ethics", spanish("budgeting")].sort(),
  );
  expect(await found(spanish("leadership"))).toBe(1);
  await set({ language: "pl" });
  await set({ language: "en" });
  expect(await areaNames()).toEqual(english);
});

test("a retired area stays with the programs and people that have it, and they can still be saved", async () => {
  const { program } = await createProgram(admin, { areaIds: ["procurement"] });
  const learner = await school.learner();
  const retired = await admin.patch("/admin/areas/procurement", { retired: true });
  expect(retired).toEqual({ id: "procurement", name: "Procurement", icon: "shopping-cart", retired: true });
  expect(await found("procurement")).toBe(1);
  expect((await learner.patch("/me", { areaIds: ["procurement"] })).areaIds).toEqual(["procurement"]);
  await admin.patch(`/admin/programs/${program.id}`, { areaIds: ["procurement"] });
  expect(await outcome(admin.request("POST", "/admin/areas", { name: "Procurement" }))).toMatch(/A retired area/);
  expect(await admin.patch("/admin/areas/procurement", { retired: false })).not.toHaveProperty("retired");
});

test("an event's place and description reach its learners, outlast other edits, and can be cleared", async () => {
  const learner = await school.learner();
  const details = { place: "Room 4", description: "Bring a pen.\nAnd paper." };
  const startsAt = new Date(Date.now() + 86_400_000).toISOString();
  const { id } = await admin.post("/admin/events", { title: "A", startsAt, areaIds: ["procurement"], ...details });
  await admin.patch(`/admin/events/${id}`, { title: "B" });
  expect((await learner.get("/agenda")).events).toMatchObject([{ title: "B", ...details }]);
  expect(await admin.patch(`/admin/events/${id}`, { place: "" })).not.toHaveProperty("place");
});
