import { expect, test } from "vitest";
import { createProgram, enroll } from "../testing";
import { addInterestedLearners, addPosts } from "../testing/crowd";
import { withSchool } from "../testing/suite";
import { replyTo, sendAll, startThread } from "../../tests/forums/support";
import { BATCH_SIZE } from "../jobs/announcements";
import { TOLD_AT_ONCE_POSTS } from "./replies";

let school;
withSchool("each", async (started) => {
  school = started;
  await school.server.scheduler.stop();
});

async function told() {
  const rows = await school.db.selectFrom("notifications").select("userId").where("category", "=", "replies").execute();
  return rows.map(({ userId }) => userId).sort();
}

test("a reply in a long thread tells its author at once and each earlier poster later, but no later one", async () => {
  const [author, replier, latecomer] = [await school.learner(), await school.learner(), await school.learner()];
  const posters = await addInterestedLearners(school.db, "integrity", BATCH_SIZE + 20);
  const thread = await startThread(author);
  await addPosts(school.db, thread.id, [...posters, replier.id], 2 * BATCH_SIZE + 100);

  await replyTo(thread, replier);
  expect(await told()).toEqual([author.id]);
  await replyTo(thread, latecomer);
  await sendAll(school);
  expect(await told()).toEqual([author.id, author.id, replier.id, ...posters, ...posters].sort());
  expect(await school.db.selectFrom("announcements").select("id").execute()).toEqual([]);
});

test("a poster who can no longer see a long thread is not told", async () => {
  const [outsider, enrolled] = [await school.learner(), await school.learner()];
  const { program } = await createProgram(school.admin);
  await enroll(enrolled, program.id);
  const thread = await startThread(school.admin, {}, program.id);
  await addPosts(school.db, thread.id, [outsider.id, enrolled.id], TOLD_AT_ONCE_POSTS);
  await school.admin.patch(`/admin/programs/${program.id}`, { status: "archived" });
  await replyTo(thread, school.admin);
  await sendAll(school);
  expect(await told()).toEqual([enrolled.id]);
});
