import { expect, test } from "vitest";
import { everyRow } from "../testing/everyRow";
import { withSchool } from "../testing/suite";
import { allOf, eventually, postsOf, refusal, replyTo, startThread, watch } from "../../tests/forums/support";

let school;
withSchool("all", (started) => void (school = started));

async function discussion(title) {
  const [author, reader] = [await school.learner({ displayName: "Opener" }), await school.learner()];
  const thread = await startThread(author, { title });
  const reply = await replyTo(thread, reader);
  await replyTo(thread, school.admin);
  const socket = await watch(school.url, reader, thread);
  const path = `/posts/${(await postsOf(thread, author))[0].id}`;
  const paths = [`/threads/${thread.id}`, `/threads/${thread.id}/posts`, "/forums/general/threads", "/notifications"];
  const everywhere = async () =>
    JSON.stringify([await Promise.all(paths.map((each) => reader.get(each))), socket.heard]);
  return { author, reader, thread, reply, socket, path, everywhere };
}

test("hiding the first post takes the title from the list, the inbox and the socket until it is restored", async () => {
  const { reader, socket, path, everywhere } = await discussion("Abusive title");
  await school.admin.patch(path, { hidden: true });
  await eventually(() => socket.heard).toMatchObject([{ thread: { titleRemoved: "hidden", postCount: 3 } }]);
  expect(await everywhere()).not.toContain("Abusive");
  await school.admin.patch(path, { hidden: false });
  expect(await allOf(reader, "/notifications")).toMatchObject([{ body: "Abusive title" }]);
});

test("deleting the first post erases its title and its author's name, and the replies stay", async () => {
  const { author, reader, thread, socket, path, everywhere } = await discussion("Regretted title");
  await author.delete(path);
  await eventually(() => socket.heard).toMatchObject([{ thread: { titleRemoved: "deleted", postCount: 2 } }]);
  expect(await everywhere()).not.toMatch(new RegExp(`Regretted|${author.id}`));
  expect((await reader.get(`/threads/${thread.id}`)).authorName).toBe("");
  expect(JSON.stringify(await everyRow(school.db))).not.toContain("Regretted");
  expect(await postsOf(thread, reader)).toHaveLength(2);
});

test("the title is edited with the first post, by its author and for as long", async () => {
  const { author, reader, reply, path, everywhere } = await discussion("Mistyped title");
  expect(await refusal(reader, "PATCH", path, { title: "Mine" })).toEqual([403, "forbidden"]);
  expect(await refusal(reader, "PATCH", `/posts/${reply.id}`, { title: "Mine" })).toEqual([400, "invalid_input"]);
  expect(await author.patch(path, { title: "Right title" })).toMatchObject({
    title: "Right title",
    body: "Opening post",
  });
  expect(await everywhere()).not.toContain("Mistyped");
  school.advance(31 * 60_000);
  expect(await refusal(author, "PATCH", path, { title: "Late" })).toEqual([409, "edit_window_over"]);
});
