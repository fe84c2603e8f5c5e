import { randomBytes } from "node:crypto";
import { networkOf } from "../accounts/network";
import { spendHit } from "../http/rateLimit";
import type { School } from "../school";
import { sign } from "../signing";

export const CHALLENGE_MS = 5 * 60_000;
/** A whole ministry may share one network address. */
const PER_NETWORK_ADDRESS = { hits: 5_000, windowMs: CHALLENGE_MS };

/** In the database, so that any instance can take the answer. `userId` is null for signing in. */
export async function createChallenge(school: School, userId: string | null, networkAddress: string): Promise<string> {
  await spendHit(school, sign(school, "passkey", networkOf(networkAddress)), PER_NETWORK_ADDRESS);
  const challenge = randomBytes(32).toString("base64url");
  await school.db.deleteFrom("passkeyChallenges").where("expiresAt", "<=", school.now()).execute();
  await school.db
    .insertInto("passkeyChallenges")
    .values({ challenge, userId, expiresAt: school.now() + CHALLENGE_MS })
    .execute();
  return challenge;
}

/** True once at most, also for answers that arrive together. */
export async function spendChallenge(school: School, userId: string | null, challenge: string): Promise<boolean> {
  if (!/^[\w-]+$/.test(challenge)) return false;
  const spent = await school.db
    .deleteFrom("passkeyChallenges")
    .where("challenge", "=", challenge)
    .returningAll()
    .executeTakeFirst();
  return spent !== undefined && spent.userId === userId && spent.expiresAt > school.now();
}
