import { hash } from "node:crypto";
import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { contentIdOf } from "@/domain/contentId";
import { BLOCK_BYTES, GB, limits } from "@/domain/limits";
import { tidyUp } from "../../jobs/housekeeping";
import { createProgram, enroll, noise, SIMULATION_HTML } from "../../testing";
import { courseLesson, scormManifest, scormZip, zipOf } from "../../testing/courses";
import { outcome, withSchool } from "../../testing/suite";

let school;
withSchool("all", (started) => (school = started));

const PAGE = "<!doctype html><h1>Welcome</h1>";
const media = (folder) => join(school.env.DATA_DIR, "media", folder);
const stored = async () => (await readdir(media(""), { recursive: true })).filter((name) => name.length > 12).sort();
const programOf = (zip) => createProgram(school.admin, { lessons: [courseLesson(zip)] });
const lessonOf = async (zip) => (await programOf(zip)).lessons[0];
const renamed = (members, rename) =>
  Object.fromEntries(Object.entries(members).map(([name, content]) => [rename(name), content]));

describe("a course is found however it was zipped", () => {
  const clean = {
    "imsmanifest.xml": scormManifest("1.2", [{ href: "Lição/start.html?mode=1" }]),
    "Lição/start.html": PAGE,
    "Lição/empty.js": "",
  };
  const withRawNames = (encode) =>
    Object.fromEntries(
      Object.entries(clean).map(([name, content]) => [name, { content, flags: 0, rawName: encode(name) }]),
    );

  test.each([
    ["inside a top folder", { "Course/": "", ...renamed(clean, (name) => `Course/${name}`) }],
    ["inside two, beside a note", { "read me.txt": "Hello", ...renamed(clean, (name) => `a/b/${name}`) }],
    [
      "on a Mac",
      {
        "__MACOSX/c/._imsmanifest.xml": "x",
        "c/.DS_Store": "x",
        ...renamed(clean, (name) => `c/${name.normalize("NFD")}`),
      },
    ],
    ["with backslashes", renamed(clean, (name) => `Course\\${name.replace("/", "\\")}`)],
    ["with leading dots", renamed(clean, (name) => `./${name}`)],
    ["with UTF-8 names that are not marked", withRawNames((name) => Buffer.from(name))],
    ["by a Portuguese Windows", withRawNames((name) => Buffer.from(name.replace("çã", "\x87\xc6"), "latin1"))],
    [
      "without compression",
      Object.fromEntries(Object.entries(clean).map(([name, content]) => [name, { content, method: 0 }])),
    ],
  ])("%s", async (_case, members) => {
    const lesson = await lessonOf(zipOf(members));
    expect(lesson.files.map(({ name }) => name)).toEqual(["Lição/empty.js", "Lição/start.html", "imsmanifest.xml"]);
    expect(lesson.course).toEqual({
      standard: "scorm12",
      items: [{ id: "item-1", title: "Part 1", href: "Li%C3%A7%C3%A3o/start.html?mode=1", sco: true }],
    });
    expect(contentIdOf(lesson)).toBe(contentIdOf(await lessonOf(zipOf(clean))));
  });

  test.each([
    [
      "in another case",
      { "IMSManifest.XML": scormManifest("2004", [{ href: "a\\Go%20On.HTM" }]), "A/go on.htm": PAGE },
      "A/go%20on.htm",
    ],
    ["an index page among others", { "about.html": PAGE, "INDEX.HTM": PAGE, "demo/index.html": PAGE }, "INDEX.HTM"],
    ["the only page at the top", { "game.html": PAGE, "lib/index.html": PAGE }, "game.html"],
    ["Storyline's page for the web", { "analytics-frame.html": PAGE, "story.html": PAGE }, "story.html"],
    ["a folder beside a note", { "readme.html": PAGE, "site/index.html": PAGE }, "site/index.html"],
    [
      "a site that holds a SCORM sample",
      { "index.html": PAGE, "x/imsmanifest.xml": scormManifest("1.2") },
      "index.html",
    ],
  ])("its launch page may be %s", async (_case, members, href) => {
    expect((await lessonOf(zipOf(members))).course.items.map((item) => item.href)).toEqual([href]);
  });
});

describe("a refusal names its cause and leaves nothing", () => {
  const site = (members) => zipOf({ "index.html": PAGE, ...members });
  const many = (count) => Object.fromEntries(Array.from({ length: count }, (_, n) => [n, { content: "", method: 0 }]));
  const flipped = site({ "z.txt": { content: "The deadline is Monday", method: 0 } });
  flipped.write("Friday", flipped.indexOf("Monday"));

  test.each([
    ["no page", zipOf({ "slides.pdf": "x" }), /^400 no_launch_page: .*index\.html/],
    ["no files", zipOf({}), /^400 no_launch_page/],
    ["pages but no index", zipOf({ "a.html": PAGE, "b.html": PAGE }), /^400 no_launch_page/],
    ["two courses", zipOf({ "a/index.html": PAGE, "b/index.html": PAGE }), /a\/index.html and b\/index.html/],
    ["a ZIP in a ZIP", zipOf({ "course.zip": site({}) }), /holds another ZIP, course.zip/],
    ["a missing launch page", scormZip("1.2", {}, [{ href: "gone.html" }]), /launch page, gone.html, is not in/],
    ["a launch page elsewhere", scormZip("1.2", {}, [{ href: "https://example.org/a" }]), /on another site/],
    [
      "a cut manifest",
      site({ "imsmanifest.xml": scormManifest("1.2").slice(0, 420) }),
      /imsmanifest.xml cannot be read/,
    ],
    ["H5P", zipOf({ "h5p.json": "{}", "content/content.json": "{}", "H5P.Quiz/index.html": PAGE }), /^415 .*H5P/],
    ["a path upwards", site({ "a/../../evil.js": "x" }), /^400 unsafe_path: .*evil\.js/],
    ["one with backslashes", site({ "..\\evil.js": "x" }), /^400 unsafe_path/],
    ["an absolute path", site({ "/tmp/evil.js": "x" }), /^400 unsafe_path/],
    ["a drive", site({ "C:\\evil.js": "x" }), /^400 unsafe_path/],
    ["a NUL in a name", site({ "a\0.js": "x" }), /^400 unsafe_path: .*a\?\.js/],
    ["a symbolic link", site({ link: { content: "../other", mode: 0o120777 } }), /a link instead of a file/],
    ["a password", site({ "a.js": { content: "x", flags: 1 } }), /has a password/],
    ["bzip2", site({ "a.js": { content: "x", method: 12 } }), /unusual kind of compression/],
    [
      "names in code page 866",
      site({ a: { content: "x", flags: 0, rawName: Buffer.from("e3e0aeaa", "hex") } }),
      /old encoding/,
    ],
    ["a cut ZIP", site({}).subarray(0, -30), /^400 damaged_file: The ZIP/],
    ["a changed byte", flipped, /^400 damaged_file: The ZIP/],
    ["a bomb", site({ a: { content: "x", sizeBytes: 1.5 * GB }, b: { content: "x", sizeBytes: GB } }), /^413 .*2 GB/],
    ["a bomb that hides its size", site({ z: { content: Buffer.alloc(50e6), sizeBytes: 10 } }), /^400 damaged_file/],
    ["a file too many", site(many(limits.courseFiles)), /^413 .*at most 10,?000 files/],
    [
      "a lone page's script",
      '<html><script src="js/app.js?v=2"></script>',
      /^400 needs_other_files: .*js\/app\.js.*Zip/,
    ],
    ["a lone page's styles", "<html><LINK href=style.css REL=stylesheet>", /^400 needs_other_files: .*style\.css/],
  ])("%s", async (_case, content, expected) => {
    const before = await stored();
    expect(await outcome(school.admin.tryUpload(content, "course.zip", "lesson&field=simulation"))).toMatch(expected);
    expect(await stored()).toEqual(before);
  });
});

test("a page that only mentions other files is not refused for them", async () => {
  const mentions = `<!-- <img src="old.png"> --><script>show('<img src="' + name + '.png"><img src="a.png">')</script>
    <img src="data:image/png;base64,AA.png"><img src="{{picture}}.png"><link rel="icon" href="favicon.ico">`;
  expect((await school.admin.upload(SIMULATION_HTML + mentions, "page.html")).mime).toBe("text/html");
});

test("what a killed server left half unzipped is removed a day later", async () => {
  const folder = media("incoming/left");
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, "0"), PAGE);
  await utimes(folder, 0, 0);
  await tidyUp(school.server.school);
  expect(await readdir(media("incoming"))).toEqual([]);
});

test("enrolled learners read each member, and none of them runs on the app's origin", async () => {
  const film = noise(BLOCK_BYTES + 5);
  const members = { "index.html": PAGE, "a/film.mp4": film, "logo.svg": "<svg/>", "none.css": "", LICENSE: "MIT" };
  const { program, lessons } = await programOf(zipOf(members));
  const [learner, stranger] = [await school.signIn("member@example.org"), await school.signIn("other@example.org")];
  await enroll(learner, program.id);

  const { files, upload, mediaPath } = lessons[0];
  expect(files.find(({ path }) => path === mediaPath).name).toBe("index.html");
  expect(files.find(({ name }) => name === "a/film.mp4")).toMatchObject({
    mime: "video/mp4",
    blocks: [hash("sha256", film.subarray(0, BLOCK_BYTES)), hash("sha256", film.subarray(BLOCK_BYTES))],
  });
  for (const { name, path } of files) {
    const { status, bytes, headers } = await learner.request("GET", `/media/${path}`);
    expect([status, bytes.equals(Buffer.from(members[name]))], name).toEqual([200, true]);
    expect(headers.get("content-security-policy")).toMatch(/^sandbox( allow-scripts)?;/);
    expect((await stranger.request("GET", `/media/${path}`)).status).toBe(403);
  }
  expect((await learner.request("GET", `/media/${upload.path}.5.js`)).status).toBe(404);
  expect((await learner.request("GET", `/media/${upload.path}`)).status).toBe(404);
  expect((await school.admin.request("GET", `/media/${upload.path}`)).bytes.equals(zipOf(members))).toBe(true);
});

test("a lesson gets a new version when a member changes or is renamed, and not when it is only zipped again", async () => {
  const first = await lessonOf(zipOf({ "index.html": PAGE, "a.js": "1" }));
  const seen = [[first.version, contentIdOf(first)]];
  for (const members of [
    { "top/a.js": "1", "top/index.html": PAGE },
    { "index.html": PAGE, "a.js": "2" },
    { "index.html": PAGE, "b.js": "2" },
  ]) {
    const { path } = await school.admin.upload(zipOf(members), "course.zip");
    const lesson = await school.admin.patch(`/admin/lessons/${first.id}`, { mediaPath: path });
    seen.push([lesson.version, contentIdOf(lesson)]);
  }
  expect(seen.map(([version]) => version)).toEqual([1, 1, 2, 3]);
  expect(new Set(seen.map(([, contentId]) => contentId)).size).toBe(3);
  const retitled = await school.admin.patch(`/admin/lessons/${first.id}`, { title: "Renamed" });
  expect(retitled.files.map(({ name }) => name)).toEqual(["b.js", "index.html"]);
});

test("a course of as many files as allowed arrives whole, also when two people upload it at once", async () => {
  const pages = Array.from({ length: limits.courseFiles - 1 }, (_, n) => [
    `p/${n}.txt`,
    { content: `${n % 50}`, method: 0 },
  ]);
  const zip = zipOf({ "index.html": PAGE, ...Object.fromEntries(pages) });
  const lessons = await Promise.all([lessonOf(zip), lessonOf(zip)]);
  expect(lessons.map(({ files }) => new Set(files.map(({ name }) => name)).size)).toEqual([10_000, 10_000]);
}, 120_000);
