import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { up } from "../db/migrations/0010-sign-in";
import { withSchool } from "../testing/suite";

let school;
withSchool("each", (started) => (school = started));

const fatesFor = async (user, ...accounts) => (await user.post("/me/stored-accounts", { accounts })).fates;
/** An account that the database has never seen, as after going back to a backup. */
const lost = (email) => ({ id: randomUUID(), email, createdAt: new Date(school.server.school.now()).toISOString() });

test("only an account that a restore lost under her own address is hers to take over", async () => {
  const [deleted, colleague] = [await school.learner(), await school.learner()];
  await deleted.delete("/me");
  const again = await school.signIn(deleted.email);
  const borrowed = { ...colleague.profile, email: again.email };
  expect(
    await fatesFor(again, deleted.profile, colleague.profile, borrowed, lost(colleague.email), lost(again.email)),
  ).toEqual(["deleted", "other", "other", "other", "yours"]);
  expect(await fatesFor(colleague, deleted.profile)).toEqual(["deleted"]);
});

test("deleting an account also ends the one that it took over, and nobody else's", async () => {
  const [first, colleague] = [await school.learner(), await school.learner()];
  const [hers, theirs] = [lost(first.email), lost(colleague.email)];
  await fatesFor(first, hers, { ...theirs, email: first.email });
  await first.delete("/me");
  expect(await fatesFor(await school.signIn(first.email), hers)).toEqual(["deleted"]);
  expect(await fatesFor(colleague, theirs)).toEqual(["yours"]);
});

test("an account deleted under release 0.1.0 is not taken for one that a later restore lost", async () => {
  const deleted = await school.learner();
  await deleted.delete("/me");
  await school.db.schema.dropTable("formerAccounts").execute();
  await up(school.db);
  school.advance(1_000);
  const again = await school.signIn(deleted.email);
  expect(await fatesFor(again, deleted.profile, lost(again.email))).toEqual(["deleted", "yours"]);
});
