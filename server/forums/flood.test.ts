import { expect, test } from "vitest";
import { withSchool } from "../testing/suite";
import { replyTo, startThread } from "../../tests/forums/support";
import { POSTING_LIMIT } from "./routes";

let school;
withSchool("all", (started) => void (school = started));

test("one account cannot flood a thread, and neither others nor its own later posts suffer", async () => {
  const [flooder, other] = [await school.learner(), await school.learner()];
  const thread = await startThread(other);
  for (let count = 0; count < POSTING_LIMIT.hits; count += 1) await replyTo(thread, flooder);
  const refused = await flooder.request("POST", `/threads/${thread.id}/posts`, { body: "More" });
  expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);
  await replyTo(thread, other);
  school.advance(POSTING_LIMIT.windowMs);
  await replyTo(thread, flooder);
  expect((await other.get(`/threads/${thread.id}`)).postCount).toBe(POSTING_LIMIT.hits + 3);
});
