import type { NewPerson } from "@/domain/schemas/accounts";
import { rankOf, type Person, type PersonChange } from "@/domain/schemas/administration";
import type { AuditEvent } from "@/domain/schemas/audit";
import { addPeople } from "../accounts/addPeople";
import { assertNotLastAdministrator, takeAccount } from "../accounts/administrators";
import { forgetAddress } from "../accounts/codes";
import { markFormerAddress } from "../accounts/formerAccounts";
import { recordAudit } from "../audit/record";
import { assertPrintableName } from "../certificates/nameCheck";
import { toFlag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";
import { nextStamp } from "../progress/stamps";
import type { School } from "../school";
import { toPerson } from "./people";

/** Adding an address again gives the account that it has. */
export async function addPerson({ db, now }: School, actorId: string, person: NewPerson): Promise<Person> {
  if (person.displayName) await assertPrintableName(person.displayName);
  return db.transaction().execute(async (trx) => {
    const account = trx.selectFrom("users").selectAll().where("email", "=", person.email);
    const existing = await account.executeTakeFirst();
    if (existing) return toPerson(existing);
    const [added] = await addPeople(trx, [person], now());
    if (added?.created) await recordAudit(trx, { actorId, subjectId: added.id, at: now() }, { action: "accountAdded" });
    return toPerson(await account.executeTakeFirstOrThrow());
  });
}

/** Comes before the account's own row is written, since an upload too takes its enrollments first. */
async function moveAddress(school: School, trx: Db, user: Row<"users">, email: string): Promise<void> {
  if (await trx.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst()) {
    throw refuse(409, "address_taken");
  }
  // With a new stamp her devices read these again, and so get proofs of their starts under the new address.
  const stamp = nextStamp(school.now());
  await trx.updateTable("enrollments").set({ email, stamp }).where("userId", "=", user.id).execute();
  await forgetAddress(school, trx, user.email);
  await markFormerAddress(school, trx, user);
}

function eventsBetween(before: Person, after: Person): AuditEvent[] {
  const changed = (field: keyof Person): boolean => before[field] !== after[field];
  const events: AuditEvent[] = [];
  if (changed("role") || changed("isModerator")) events.push({ action: "roleChanged", role: rankOf(after) });
  if (changed("email")) events.push({ action: "addressChanged" });
  if (changed("displayName") || changed("organisation")) events.push({ action: "detailsChanged" });
  if (changed("suspended")) events.push({ action: after.suspended ? "accountSuspended" : "accountRestored" });
  return events;
}

export async function changePerson(
  school: School,
  actorId: string,
  userId: string,
  change: PersonChange,
): Promise<Person> {
  if (change.displayName) await assertPrintableName(change.displayName);
  return school.db.transaction().execute(async (trx) => {
    const user = await takeAccount(trx, userId);
    const before = toPerson(user);
    const { role, email, suspended } = { ...before, ...change };
    const isModerator = change.isModerator ?? (role === "admin" && before.isModerator);

    if (isModerator && role !== "admin") throw refuse(400, "invalid_input.moderator");
    if (school.settings.ADMIN_EMAILS.includes(user.email)) {
      if (!isModerator || change.suspended || email !== user.email) throw refuse(409, "listed_administrator");
    }
    if (role !== "admin" || suspended) await assertNotLastAdministrator(trx, user);
    if (email !== user.email) await moveAddress(school, trx, user, email);

    const at = school.now();
    const changed = await trx
      .updateTable("users")
      .set({
        role,
        isModerator: toFlag(isModerator),
        email: change.email,
        displayName: change.displayName,
        namedAt: at,
        // Without it, a name given to someone who had none would let her skip Onboarding.
        awaitsOnboarding: user.displayName === "" ? 1 : undefined,
        organisation: change.organisation,
        suspendedAt: suspended ? (user.suspendedAt ?? at) : null,
      })
      .where("id", "=", userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const after = toPerson(changed);
    for (const event of eventsBetween(before, after)) await recordAudit(trx, { actorId, subjectId: userId, at }, event);
    return after;
  });
}
