import { rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { createClient, createProgram, enroll, simulationLesson, videoBytes, videoLesson } from "../testing";
import { outcome, withSchool } from "../testing/suite";
import { storedName } from "../media/store";

const video = videoBytes({ sizeBytes: 20_000, seed: 1 });
let school, saved, learner, file, address;
withSchool("each", async (started) => {
  school = started;
  saved = await createProgram(school.admin, {
    lessons: [videoLesson({ sizeBytes: 20_000, seed: 1 }), simulationLesson()],
  });
  learner = await school.learner();
  await enroll(learner, saved.program.id);
  [file] = saved.lessons[0].files;
  address = `/media/${file.path}`;
});

const get = (headers) => learner.request("GET", address, undefined, headers);

test("ranges give exactly the bytes asked for, uncompressed", async () => {
  for (const [range, start, end] of [
    ["0-0", 0, 0],
    ["100-199", 100, 199],
    ["19990-", 19_990, 19_999],
    ["-5", 19_995, 19_999],
    ["19000-99999", 19_000, 19_999],
  ]) {
    const { status, headers, bytes } = await get({ range: `bytes=${range}` });
    expect([status, headers.get("content-range"), headers.get("content-encoding")]).toEqual([
      206,
      `bytes ${start}-${end}/20000`,
      null,
    ]);
    expect(bytes).toEqual(video.subarray(start, end + 1));
  }
  const beyond = await get({ range: "bytes=20000-" });
  expect([beyond.status, beyond.headers.get("content-range"), beyond.body.error.code]).toEqual([
    416,
    "bytes */20000",
    "bad_range",
  ]);
});

test("If-Range never joins two different files, and If-None-Match saves the transfer", async () => {
  const etag = `"${file.sha256}"`;
  expect((await get()).headers.get("etag")).toBe(etag);
  expect((await get({ range: "bytes=10-19", "if-range": etag })).status).toBe(206);
  const other = await get({ range: "bytes=10-19", "if-range": '"other"' });
  expect([other.status, other.bytes.length]).toEqual([200, 20_000]);
  expect((await get({ "if-none-match": etag })).status).toBe(304);
  expect((await learner.request("HEAD", address)).headers.get("content-length")).toBe("20000");
});

test("a lesson's file is closed to whoever is not enrolled in a program that has it", async () => {
  const [stranger, leaver] = [await school.learner(), await school.learner()];
  await enroll(stranger, (await createProgram(school.admin, { lessons: [videoLesson()] })).program.id);
  await leaver.delete(`/enrollments/${(await enroll(leaver, saved.program.id)).id}`);
  for (const client of [stranger, leaver]) {
    expect(await outcome(client.request("GET", address, undefined, { "if-none-match": "*" }))).toBe(
      "403 forbidden: Not allowed",
    );
    expect(await outcome(client.request("POST", "/media-links", { path: file.path }))).toMatch(/^403/);
  }
  expect(await outcome(school.anonymous.request("GET", address))).toMatch(/^401/);
  const unattached = await school.admin.upload(video, "draft.mp4");
  expect(await outcome(learner.request("GET", `/media/${unattached.path}`))).toMatch(/^403/);
});

test("a download in progress survives the video's replacement, the lesson's deletion and the program's archiving", async () => {
  const { path } = await school.admin.upload(videoBytes({ sizeBytes: 20_000, seed: 2 }), "lecture.mp4");
  await school.admin.patch(`/admin/lessons/${saved.lessons[0].id}`, { mediaPath: path });
  await school.admin.delete(`/admin/lessons/${saved.lessons[0].id}`);
  await school.admin.patch(`/admin/programs/${saved.program.id}`, { status: "archived" });
  expect((await get()).bytes).toEqual(video);
});

test("a file that is unknown, outside the media folder or lost from disk is a 404", async () => {
  await rm(join(school.server.school.mediaDir, storedName({ ...file, purpose: "lesson" })));
  for (const path of [address, "/media/none.mp4", "/media/..%2Fschool.sqlite"]) {
    expect(await outcome(school.admin.request("GET", path))).toMatch(/^404 not_found/);
  }
});

test("uploaded HTML is served without the app's origin and without a network", async () => {
  const { headers } = await learner.request("GET", `/media/${saved.lessons[1].mediaPath}`);
  expect(headers.get("content-security-policy")).toMatch(/^sandbox allow-scripts; default-src 'none';/);
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test("a signed address opens its one file on any instance, and holds no token", async () => {
  const { url } = await learner.post("/media-links", { path: file.path });
  expect(url).not.toContain(learner.token);
  const elsewhere = createClient(await school.addInstance());
  expect((await elsewhere.request("GET", url)).bytes).toEqual(video);
  for (const altered of [
    url.replace(file.path, saved.lessons[1].mediaPath),
    url.replace(/\.\d+\./, ".9999999999999."),
    url.slice(0, -1),
  ]) {
    expect(await outcome(elsewhere.request("GET", altered))).toMatch(/^403/);
  }
  const sessionPart = /link=(\w+)/.exec(url)[1];
  expect(await outcome(createClient(school.url, sessionPart).request("GET", "/me"))).toMatch(/^401/);
});

test("a signed address ends with its time, and with its session", async () => {
  const link = async () => (await learner.post("/media-links", { path: file.path })).url;
  const old = await link();
  school.advance(16 * 60_000);
  expect(await outcome(school.anonymous.request("GET", old))).toMatch(/^403 link_expired/);
  const fresh = await link();
  await learner.post("/auth/sign-out");
  expect(await outcome(school.anonymous.request("GET", fresh))).toMatch(/^401/);
});
