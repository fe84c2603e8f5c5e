import { afterAll, beforeAll, expect, test } from "vitest";
import { createProgram, enroll, noise, pdfBytes, SIMULATION_HTML, startSchool, videoBytes } from "../testing";
import { postsOf, refusal, replyTo, startThread } from "../../tests/forums/support";

let school, author, reader;
beforeAll(async () => {
  school = await startSchool();
  [author, reader] = [await school.learner(), await school.learner()];
});
afterAll(() => school.close());

const attach = async (user) => ({ attachmentPath: (await user.upload(pdfBytes(), "Πρακτικά.pdf", "forum")).path });
const mayRead = async (user, { attachmentPath }) =>
  (await user.request("GET", `/media/${attachmentPath}`)).status < 400;
const pdfOf = (size) => Buffer.concat([pdfBytes(), noise(size)]).subarray(0, size);

test("an upload is private until it is posted, and again once its post is deleted", async () => {
  const file = await attach(author);
  expect([await mayRead(author, file), await mayRead(reader, file)]).toEqual([true, false]);
  const [post] = await postsOf(await startThread(author, file), reader);
  expect(post.attachment).toEqual({ name: "Πρακτικά.pdf", mime: "application/pdf", sizeBytes: pdfBytes().length });
  expect((await reader.request("GET", `/media/${post.attachmentPath}`)).bytes).toEqual(pdfBytes());
  await author.delete(`/posts/${post.id}`);
  expect(await mayRead(reader, file)).toBe(false);
});

test("a hidden post's attachment is closed to everyone, also through a signed link or a second post", async () => {
  const file = await attach(author);
  const thread = await startThread(reader);
  const post = await replyTo(thread, author, "See this", file);
  await school.admin.patch(`/posts/${post.id}`, { hidden: true });
  expect(JSON.stringify(await postsOf(thread, reader))).not.toMatch(/\.pdf/);
  for (const user of [author, reader]) {
    expect(await mayRead(user, file)).toBe(false);
    expect((await user.request("POST", "/media-links", { path: file.attachmentPath })).status).toBeGreaterThan(400);
    const repost = await refusal(user, "POST", `/threads/${thread.id}/posts`, { body: "Again", ...file });
    expect(repost).toEqual([400, "invalid_input"]);
  }
  await school.admin.patch(`/posts/${post.id}`, { hidden: false });
  expect(await mayRead(reader, file)).toBe(true);
});

test("an attachment in a withdrawn program's forum stays with its learners only", async () => {
  const { program } = await createProgram(school.admin);
  await enroll(author, program.id);
  const file = await attach(school.admin);
  await startThread(school.admin, file, program.id);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });
  expect([await mayRead(author, file), await mayRead(reader, file)]).toEqual([true, false]);
});

test("attaching someone else's upload or a lesson's file does not publish it, and leaves no thread", async () => {
  const lessonFile = await school.admin.upload(pdfBytes(), "answers.pdf");
  for (const [user, file] of [
    [reader, await attach(author)],
    [school.admin, { attachmentPath: lessonFile.path }],
    [reader, { attachmentPath: "../school.sqlite" }],
  ]) {
    const answer = await refusal(user, "POST", "/forums/general/threads", { title: "Borrowed", body: "B", ...file });
    expect(answer).toEqual([400, "invalid_input"]);
  }
  expect(JSON.stringify(await reader.get("/forums/general/threads"))).not.toContain("Borrowed");
});

test("attachments are images or PDFs of at most 10 MB, whatever their names say", async () => {
  const accepted = async (content) => (await author.tryUpload(content, "file.pdf", "forum")).status < 400;
  expect(await accepted(pdfOf(10_000_000))).toBe(true);
  for (const content of [pdfOf(10_000_001), videoBytes(), SIMULATION_HTML, "<svg onload='alert(1)'/>"]) {
    expect(await accepted(content)).toBe(false);
  }
});

test("an attachment outlives its author's account", async () => {
  const leaver = await school.learner();
  const file = await attach(leaver);
  await startThread(leaver, file);
  await leaver.delete("/me");
  expect(await mayRead(reader, file)).toBe(true);
});
