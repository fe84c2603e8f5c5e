import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createProgram, enroll, startSchool } from "../testing";
import { allOf, postsOf, refusal, replyTo, startThread } from "../../tests/forums/support";

let school, author, other, plainAdmin;
beforeAll(async () => {
  school = await startSchool();
  author = await school.learner({ displayName: "Author" });
  other = await school.learner({ displayName: "Other" });
  plainAdmin = await school.learner();
  await school.db.updateTable("users").set({ role: "admin" }).where("id", "=", plainAdmin.id).execute();
});
afterAll(() => school.close());

const setStatus = (program, status) => school.admin.patch(`/admin/programs/${program.id}`, { status });

describe("forums", () => {
  test("paging lists the general forum, the learner's own programs and the rest, each once", async () => {
    const learner = await school.learner();
    const ids = [];
    for (let count = 0; count < 4; count += 1) {
      school.advance(1000);
      ids.push((await createProgram(school.admin)).program.id);
    }
    for (const id of ids.slice(0, 2)) await enroll(learner, id);
    for (const limit of [1, 2, 3, 50]) {
      const forums = await allOf(learner, `/forums?limit=${limit}`);
      expect(forums.map((forum) => forum.programId)).toEqual([undefined, ids[1], ids[0], ids[3], ids[2]]);
    }
  });

  test("a draft's forum, threads and posts do not exist for a learner", async () => {
    const { program } = await createProgram(school.admin, { status: "draft" });
    const thread = await startThread(school.admin, {}, program.id);
    const [post] = await postsOf(thread, school.admin);
    expect((await allOf(other, "/forums")).map(({ id }) => id)).not.toContain(program.id);
    expect((await allOf(plainAdmin, "/forums")).map(({ id }) => id)).toContain(program.id);
    for (const call of [
      ["GET", `/forums/${program.id}`],
      ["GET", `/forums/${program.id}/threads`],
      ["POST", `/forums/${program.id}/threads`, { title: "T", body: "B" }],
      ["POST", "/forums/no-such-forum/threads", { title: "T", body: "B" }],
      ["GET", `/threads/${thread.id}`],
      ["PATCH", `/threads/${thread.id}`, { locked: true }],
      ["GET", `/threads/${thread.id}/posts`],
      ["POST", `/threads/${thread.id}/posts`, { body: "B" }],
      ["PATCH", `/posts/${post.id}`, { body: "B" }],
      ["DELETE", `/posts/${post.id}`],
    ]) {
      expect(await refusal(other, ...call), call.join(" ")).toEqual([404, "not_found"]);
    }
  });

  test.each(["published", "archived", "draft"])(
    "a %s program's forum is open to just those who see it",
    async (status) => {
      const { program } = await createProgram(school.admin);
      const [enrolled, withdrawn] = [await school.learner(), await school.learner()];
      await enroll(enrolled, program.id);
      await withdrawn.delete(`/enrollments/${(await enroll(withdrawn, program.id)).id}`);
      await setStatus(program, status);
      const users = [enrolled, withdrawn, other, plainAdmin];
      const statuses = (path) => Promise.all(users.map(async (user) => (await user.request("GET", path)).status));
      const outsider = status === "published" ? 200 : 404;
      expect(await statuses(`/forums/${program.id}/threads`)).toEqual([200, outsider, outsider, 200]);
      expect(await statuses(`/programs/${program.id}`)).toEqual([200, outsider, outsider, 200]);
    },
  );
});

describe("threads", () => {
  test("the body is the first post, and a reply raises postCount and moves the thread to the top", async () => {
    const { program } = await createProgram(school.admin);
    const older = await startThread(author, {}, program.id);
    expect(older).toMatchObject({ forumId: program.id, authorId: author.id, postCount: 1, locked: false });
    school.advance(1000);
    const newer = await startThread(author, {}, program.id);
    school.advance(1000);
    const reply = await replyTo(older, other);
    const threads = await allOf(other, `/forums/${program.id}/threads?limit=1`);
    expect(threads).toMatchObject([{ id: older.id, postCount: 2, lastPostAt: reply.createdAt }, { id: newer.id }]);
    const posts = await postsOf(older, other);
    expect(posts).toMatchObject([
      { body: "Opening post", authorName: "Author" },
      { body: "A reply", authorName: "Other" },
    ]);
    expect(JSON.stringify([threads, posts])).not.toContain("@");
  });

  test("replies sent at the same moment are all counted and paged once in either order", async () => {
    const thread = await startThread(author);
    await Promise.all(Array.from({ length: 20 }, (_, index) => replyTo(thread, other, `Reply ${index}`)));
    const posts = await postsOf(thread, other, "?limit=4");
    expect(new Set(posts.map(({ body }) => body)).size).toBe(21);
    expect((await other.get(`/threads/${thread.id}`)).postCount).toBe(21);
    expect(await postsOf(thread, other, "?limit=4&order=newest")).toEqual(posts.reverse());
  });

  test("a draft sent again after a lost reply is posted once, and nobody can reuse its id", async () => {
    const id = randomUUID();
    const [thread, again] = await Promise.all([startThread(author, { id }), startThread(author, { id })]);
    expect(again).toEqual(thread);
    const draft = { id: randomUUID() };
    await Promise.all([replyTo(thread, other, "Once", draft), replyTo(thread, other, "Once", draft)]);
    expect(await postsOf(thread, other)).toHaveLength(2);
    const stolen = { title: "T", body: "B" };
    expect(await refusal(author, "POST", `/threads/${id}/posts`, { ...stolen, ...draft })).toEqual([409, "id_taken"]);
    expect(await refusal(other, "POST", "/forums/general/threads", { ...stolen, id })).toEqual([409, "id_taken"]);
  });

  test("a body holds 1 to 5,000 characters as people count them, and stays text", async () => {
    const thread = await startThread(author);
    for (const body of ["", " \n ", "x".repeat(5001), "nul\0"]) {
      expect(await refusal(other, "POST", `/threads/${thread.id}/posts`, { body })).toEqual([400, "invalid_input"]);
    }
    for (const body of ["😀".repeat(5000), `<b>Γειά</b> '); drop table posts; --\nsecond line`]) {
      expect((await replyTo(thread, other, body)).body).toBe(body);
    }
  });

  test("only a moderator locks, and a locked thread rejects everyone's replies until it is unlocked", async () => {
    const thread = await startThread(author);
    const path = `/threads/${thread.id}`;
    for (const user of [author, plainAdmin]) {
      expect(await refusal(user, "PATCH", path, { locked: true })).toEqual([403, "forbidden"]);
    }
    expect(await school.admin.patch(path, { locked: true })).toMatchObject({ locked: true });
    for (const user of [author, school.admin]) {
      expect(await refusal(user, "POST", `${path}/posts`, { body: "Late" })).toEqual([409, "thread_locked"]);
    }
    await school.admin.patch(path, { locked: false });
    await replyTo(thread, other);
    expect((await other.get(path)).postCount).toBe(2);
  });

  test("no reply slips in behind a lock that races with it", async () => {
    const thread = await startThread(author);
    const path = `/threads/${thread.id}`;
    const replies = () => Array.from({ length: 6 }, () => other.request("POST", `${path}/posts`, { body: "Race" }));
    const [before, lock, after] = [replies(), school.admin.patch(path, { locked: true }), replies()];
    const accepted = (await Promise.all([...before, ...after])).filter(({ status }) => status === 200);
    expect((await lock).postCount).toBe(1 + accepted.length);
  });
});

describe("posts", () => {
  test("the author alone may edit, for 30 minutes that an edit does not renew, and may delete later", async () => {
    const post = await replyTo(await startThread(other), author);
    const path = `/posts/${post.id}`;
    for (const user of [other, school.admin]) {
      expect(await refusal(user, "PATCH", path, { body: "Theirs" })).toEqual([403, "forbidden"]);
      expect(await refusal(user, "DELETE", path)).toEqual([403, "forbidden"]);
    }
    school.advance(29 * 60_000);
    const edited = await author.patch(path, { body: "Better" });
    expect(edited).toMatchObject({ body: "Better", editable: true, editedAt: expect.any(String) });
    school.advance(61_000);
    expect(await refusal(author, "PATCH", path, { body: "Too late" })).toEqual([409, "edit_window_over"]);
    expect((await postsOf({ id: post.threadId }, author))[1]).toMatchObject({ body: "Better", editable: false });
    await author.delete(path);
    expect(await author.get(`/threads/${post.threadId}`)).toMatchObject({ postCount: 1 });
  });

  test("deleting the opening post keeps others' replies, and the thread goes with its last post", async () => {
    const thread = await startThread(author);
    const reply = await replyTo(thread, other);
    await author.delete(`/posts/${(await postsOf(thread, author))[0].id}`);
    expect(await postsOf(thread, author)).toMatchObject([{ id: reply.id }]);
    await other.delete(`/posts/${reply.id}`);
    expect(await refusal(author, "GET", `/threads/${thread.id}`)).toEqual([404, "not_found"]);
  });

  test("a deletion that is repeated, at once or later, is counted once", async () => {
    const thread = await startThread(other);
    const path = `/posts/${(await replyTo(thread, author)).id}`;
    const answers = await Promise.all([1, 2, 3].map(() => author.request("DELETE", path)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
    expect(await refusal(author, "DELETE", path)).toEqual([404, "not_found"]);
    expect(await author.get(`/threads/${thread.id}`)).toMatchObject({ postCount: 1 });
  });

  test("a hidden post's text comes back by no route, to its author neither, until it is restored", async () => {
    const thread = await startThread(other);
    const draft = { id: randomUUID(), body: "Offensive words" };
    const path = `/posts/${(await replyTo(thread, author, draft.body, draft)).id}`;
    for (const user of [author, other, plainAdmin]) {
      expect(await refusal(user, "PATCH", path, { hidden: true })).toEqual([403, "forbidden"]);
    }
    const answers = [await school.admin.patch(path, { hidden: true }), await replyTo(thread, author, "Again", draft)];
    for (const user of [author, other, plainAdmin]) {
      answers.push(await postsOf(thread, user), await postsOf(thread, user, "?order=newest"));
      answers.push(await allOf(user, "/notifications"), await allOf(user, "/forums/general/threads"));
    }
    expect(JSON.stringify(answers)).not.toContain("Offensive");
    expect((await postsOf(thread, other))[1]).toMatchObject({ hidden: true, body: "" });

    expect(await refusal(author, "PATCH", path, { body: "Back" })).toEqual([409, "post_hidden"]);
    expect(await refusal(author, "PATCH", path, { hidden: false })).toEqual([403, "forbidden"]);
    expect(await refusal(author, "PATCH", path, { body: "Back", hidden: false })).toEqual([400, "invalid_input"]);
    expect(await school.admin.patch(path, { hidden: false })).toMatchObject({ body: "Offensive words" });
  });

  test("a deleted account's posts stay, as Former user, with no trace of who wrote them", async () => {
    const leaver = await school.learner({ displayName: "Leaver" });
    const thread = await startThread(leaver);
    await replyTo(thread, other);
    await replyTo(thread, leaver, "Goodbye");
    await leaver.delete("/me");
    await replyTo(thread, other, "Still open");
    const seen = [await other.get(`/threads/${thread.id}`), ...(await postsOf(thread, other))];
    const former = { authorId: null, authorName: "Former user" };
    expect(seen).toMatchObject([former, former, { authorId: other.id }, { ...former, body: "Goodbye" }, {}]);
    expect(JSON.stringify([seen, await allOf(other, "/notifications")])).not.toMatch(new RegExp(`Leaver|${leaver.id}`));
  });

  test("a lesson link never names a lesson of a program that some readers may not see", async () => {
    const { program, lessons } = await createProgram(school.admin);
    const link = { lessonId: lessons[0].id };
    const thread = await startThread(author, link);
    const lesson = { programId: program.id, title: lessons[0].title };
    expect(await postsOf(thread, other)).toMatchObject([{ ...link, lesson }]);

    await setStatus(program, "draft");
    expect((await postsOf(thread, other))[0].lesson).toBeUndefined();
    for (const lessonId of [link.lessonId, "no-such-lesson"]) {
      const answer = await refusal(school.admin, "POST", `/threads/${thread.id}/posts`, { body: "See", lessonId });
      expect(answer).toEqual([400, "invalid_input"]);
    }
    const inItsForum = await startThread(school.admin, link, program.id);
    expect(await postsOf(inItsForum, school.admin)).toMatchObject([{ lesson }]);
  });
});
