import { hash, randomBytes, randomUUID } from "node:crypto";
import type { SignedIn } from "@/domain/schemas/accounts";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Caller } from "../http/caller";
import { refuse, type ApiError } from "../http/errors";
import type { School } from "../school";
import { turnAway } from "./admission";
import { readProfile } from "./profiles";

const DAY_MS = 86_400_000;
/** A session ends after this long without use. */
export const SESSION_MS = 90 * DAY_MS;

const findSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom("sessions")
    .leftJoin("users", "users.id", "sessions.userId")
    .select(["userId", "deviceId", "expiresAt", "role", "isModerator", "suspendedAt"])
    .where("tokenHash", "=", tokenHash),
);

const renewSession = prepared((db, { tokenHash, expiresAt }: { tokenHash: string; expiresAt: number }) =>
  db.updateTable("sessions").set({ expiresAt }).where("tokenHash", "=", tokenHash),
);

const signInNeeded = (): ApiError => refuse(401, "unauthorized");

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
}

/** Asks the database every time, so that a sign-out, a suspension or a lost role holds at once on every instance. */
export async function authenticate(school: School, token: string | undefined): Promise<Caller> {
  if (!token) throw signInNeeded();
  return resumeSession(school, hash("sha256", token));
}

export async function resumeSession(school: School, tokenHash: string): Promise<Caller> {
  const [session] = await findSession(school.db, { tokenHash });
  if (!session) throw signInNeeded();
  const { userId, deviceId, role, expiresAt } = session;
  if (!userId || !deviceId || !role) throw refuse(401, "account_deleted");

  const now = school.now();
  if (expiresAt <= now) throw signInNeeded();
  // A 401, so that any release of the app stops sending and keeps her work.
  if (session.suspendedAt !== null) throw await turnAway(school, 401, "account_suspended");
  if (expiresAt < now + SESSION_MS - DAY_MS) {
    // The session holds without it. On a full disk reads go on, and a later request renews it.
    await Promise.allSettled([renewSession(school.db, { tokenHash, expiresAt: now + SESSION_MS })]);
  }
  return { userId, deviceId, role, isModerator: session.isModerator === 1, tokenHash };
}

/** For someone who has proved who they are. No `deviceId` means a new device. */
export async function startSession(school: School, userId: string, deviceId: string = randomUUID()): Promise<SignedIn> {
  const suspended = school.db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("suspendedAt", "is not", null);
  if (await suspended.executeTakeFirst()) throw await turnAway(school, 403, "account_suspended");
  const token = randomBytes(32).toString("base64url");
  const profile = await school.db.transaction().execute(async (trx) => {
    const now = school.now();
    await trx
      .insertInto("devices")
      .values({ userId, deviceId, firstSignedInAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto("sessions")
      .values({ tokenHash: hash("sha256", token), userId, deviceId, expiresAt: now + SESSION_MS })
      .execute();
    return readProfile(trx, userId);
  });
  return { token, profile };
}

const LISTED_ADMIN = { role: "admin", isModerator: 1 } as const;

/** The id of the account with this address, which is created if there is none. */
export async function ensureUser(school: School, email: string): Promise<string> {
  const account = { email, ...(school.settings.ADMIN_EMAILS.includes(email) && LISTED_ADMIN) };
  const { id } = await school.db
    .insertInto("users")
    .values({ id: randomUUID(), createdAt: school.now(), namedAt: school.now(), ...account })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(account))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function promoteListedAdmins(db: Db, emails: string[]): Promise<void> {
  if (emails.length === 0) return;
  // It writes only what is missing, so that the server can start on a full disk.
  await db.updateTable("users").set(LISTED_ADMIN).where("email", "in", emails).where("isModerator", "=", 0).execute();
}
