import type { Profile, ProfileChange } from "@/domain/schemas/accounts";
import { knownAreaIds } from "../catalog/areas";
import { assertPrintableName } from "../certificates/nameCheck";
import { toFlag, toIso, type Flag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import type { School } from "../school";

export function toProfile(user: Row<"users">): Profile {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    role: user.role,
    isModerator: user.isModerator === 1,
    areaIds: JSON.parse(user.areaIds),
    goals: JSON.parse(user.goals),
    level: user.level,
    notificationPrefs: {
      newPrograms: user.notifyNewPrograms === 1,
      deadlines: user.notifyDeadlines === 1,
      events: user.notifyEvents === 1,
      replies: user.notifyReplies === 1,
    },
    pushTokens: JSON.parse(user.pushTokens),
    createdAt: toIso(user.createdAt),
    language: user.language ?? undefined,
    awaitsOnboarding: user.awaitsOnboarding === 1 || undefined,
  };
}

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  return toProfile(
    found(await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst(), "account"),
  );
}

const flagIfGiven = (value: boolean | undefined): Flag | undefined => (value === undefined ? value : toFlag(value));

/** Finishing Onboarding accepts a name that came from an administrator's list, which nothing has checked yet. */
async function nameFromList(db: Db, userId: string): Promise<string | undefined> {
  const { awaitsOnboarding, displayName } = await readProfile(db, userId);
  return awaitsOnboarding && displayName;
}

export async function changeProfile({ db, now }: School, userId: string, change: ProfileChange): Promise<Profile> {
  const name = change.displayName ?? (change.areaIds && (await nameFromList(db, userId)));
  if (name) await assertPrintableName(name);
  const areaIds = change.areaIds && (await knownAreaIds(db, change.areaIds));
  const prefs = change.notificationPrefs;
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable("users")
      .set((row) => ({
        // Always set, so that an empty change is still a valid statement.
        level: change.level ?? row.ref("level"),
        displayName: change.displayName,
        namedAt: change.displayName ? now() : undefined,
        awaitsOnboarding: change.displayName || areaIds ? 0 : undefined,
        language: change.language,
        areaIds: JSON.stringify(areaIds),
        goals: JSON.stringify(change.goals),
        pushTokens: JSON.stringify(change.pushTokens && [...new Set(change.pushTokens)]),
        notifyNewPrograms: flagIfGiven(prefs?.newPrograms),
        notifyDeadlines: flagIfGiven(prefs?.deadlines),
        notifyEvents: flagIfGiven(prefs?.events),
        notifyReplies: flagIfGiven(prefs?.replies),
      }))
      .where("id", "=", userId)
      .returningAll()
      .executeTakeFirst();
    const profile = toProfile(found(user, "account"));
    if (areaIds) await trx.deleteFrom("userAreas").where("userId", "=", userId).execute();
    if (areaIds?.length)
      await trx
        .insertInto("userAreas")
        .values(areaIds.map((areaId) => ({ areaId, userId })))
        .execute();
    return profile;
  });
}
