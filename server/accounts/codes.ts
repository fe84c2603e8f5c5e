import { randomInt } from "node:crypto";
import { ApiError } from "../http/errors";
import { spendHit } from "../http/rateLimit";
import type { School } from "../school";
import { sign } from "../signing";
import { CODE_MINUTES } from "./mailer";

const WINDOW_MS = CODE_MINUTES * 60_000;
const MAX_TRIES = 5;
const PER_EMAIL = { hits: 5, windowMs: WINDOW_MS };
/** A whole ministry may share one network address. */
const PER_NETWORK_ADDRESS = { hits: 5_000, windowMs: WINDOW_MS };

/** A new code replaces the one before. */
export async function sendCode(school: School, email: string, networkAddress: string): Promise<void> {
  const emailHash = sign(school, "email", email);
  await spendHit(school, sign(school, "network", networkAddress), PER_NETWORK_ADDRESS);
  await spendHit(school, emailHash, PER_EMAIL);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = { codeHash: sign(school, "code", email, code), tries: 0, expiresAt: school.now() + WINDOW_MS };
  await school.db
    .insertInto("signInCodes")
    .values({ emailHash, ...fresh })
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(fresh))
    .execute();
  await school.mailer.sendCode(email, code);
}

/** Each step is one statement, so guesses sent together get no extra try and a code works once. */
export async function redeemCode(school: School, email: string, code: string): Promise<void> {
  const emailHash = sign(school, "email", email);
  const open = await school.db
    .updateTable("signInCodes")
    .set((row) => ({ tries: row("tries", "+", 1) }))
    .where("emailHash", "=", emailHash)
    .where("tries", "<", MAX_TRIES)
    .where("expiresAt", ">", school.now())
    .returning("tries")
    .executeTakeFirst();
  if (!open) throw new ApiError(400, "code_expired", "This code no longer works. Ask for a new one.");

  const { numDeletedRows } = await school.db
    .deleteFrom("signInCodes")
    .where("emailHash", "=", emailHash)
    .where("codeHash", "=", sign(school, "code", email, code))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new ApiError(400, "wrong_code", "That code is not right. Check it and try again.");
}
