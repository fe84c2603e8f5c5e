import { randomInt, randomUUID } from "node:crypto";
import type { FastifyBaseLogger } from "fastify";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";
import { spendHit, tooManyRequests } from "../http/rateLimit";
import type { Reader } from "../languages";
import type { School } from "../school";
import { sign } from "../signing";
import { barrierFor, turnAway } from "./admission";
import { codeLetter } from "./codeLetter";
import { codeDigits, codeLimits } from "./codeLimits";
import { networkOf } from "./network";

/** Who asks or guesses. A client that names no device is known by its network address alone. */
export type CodeClient = { email: string; ip: string; deviceId?: string };

type Code = Row<"signInCodes">;
type Hashes = Pick<Code, "emailHash" | "askerHash" | "networkHash">;
/** What is known of one address, while no other request can change it. */
type AddressState = { trx: Db; wrongGuesses: number; codes: Code[] };

function hashesOf(school: School, { email, ip, deviceId }: CodeClient): Hashes {
  const networkHash = sign(school, "network", networkOf(ip));
  const askerHash = deviceId ? sign(school, "device", deviceId) : networkHash;
  return { emailHash: sign(school, "email", email), askerHash, networkHash };
}

/** One request at a time for each address, so that those sent together get no extra try and a code works once. */
function withAddress<Result>(
  school: School,
  emailHash: string,
  work: (state: AddressState) => Promise<Result>,
): Promise<Result> {
  return school.db.transaction().execute(async (trx) => {
    const now = school.now();
    await trx.deleteFrom("rateLimits").where("key", "=", emailHash).where("expiresAt", "<=", now).execute();
    const { hits } = await trx
      .insertInto("rateLimits")
      .values({ key: emailHash, hits: 0, expiresAt: now + codeLimits.memoryMs })
      .onConflict((conflict) => conflict.column("key").doUpdateSet({ key: emailHash }))
      .returning("hits")
      .executeTakeFirstOrThrow();
    const codes = await trx
      .selectFrom("signInCodes")
      .selectAll()
      .where("emailHash", "=", emailHash)
      .where("expiresAt", ">", now)
      .execute();
    return work({ trx, wrongGuesses: hits, codes });
  });
}

function assertFewerThan(limit: number, codes: Code[], now: number): void {
  if (codes.length >= limit) throw tooManyRequests(Math.min(...codes.map(({ expiresAt }) => expiresAt)) - now);
}

/**
 * Refuses one code too many, and gives the allowance that this one draws on until it is used. A ministry may share its
 * network address with a flood, so a device that has signed in before draws on none, and accounts and the app have
 * allowances apart from unknown addresses and other clients.
 */
async function admit(school: School, { trx, codes }: AddressState, client: CodeClient): Promise<string | null> {
  const { askerHash, networkHash } = hashesOf(school, client);
  const fromClient = codes.filter((code) => code.askerHash === askerHash);
  assertFewerThan(codeLimits.perClient, fromClient, school.now());

  const account = await trx
    .selectFrom("users")
    .leftJoin("devices", (join) => join.onRef("userId", "=", "users.id").on("deviceId", "=", client.deviceId ?? ""))
    .select("deviceId")
    .where("email", "=", client.email)
    .executeTakeFirst();
  if (account?.deviceId) return null;

  const fromNetwork = codes.filter((code) => code.networkHash === networkHash);
  assertFewerThan(codeLimits.perNetwork, fromNetwork, school.now());

  const allowanceKey = [networkHash, account ? "account" : "new", client.deviceId ? "app" : "other"].join(":");
  const allowance = school.settings.SMTP_URL ? codeLimits.unansweredMailed : codeLimits.unansweredPrinted;
  // In the transaction, so that a refused request counts for nothing.
  await spendHit({ ...school, db: trx }, allowanceKey, allowance);
  if (!account) await spendHit({ ...school, db: trx }, networkHash, codeLimits.newAddresses);
  return allowanceKey;
}

async function assertLetIn(school: School, { email, ip }: CodeClient): Promise<void> {
  const barrier = await barrierFor(school, email);
  if (!barrier) return;
  await spendHit(school, sign(school, "turned away", networkOf(ip)), codeLimits.turnedAway);
  throw await turnAway(school, 403, barrier);
}

/** Once it is on its way, a new code replaces those that the same client asked for, and nobody else's. */
export async function sendCode(school: School, client: CodeClient, headers?: Reader["headers"]): Promise<void> {
  await assertLetIn(school, client);
  const hashes = hashesOf(school, client);
  const id = randomUUID();
  const { code, allowanceKey, replaced } = await withAddress(school, hashes.emailHash, async (state) => {
    const allowanceKey = await admit(school, state, client);
    const length = codeDigits(state.wrongGuesses, state.codes.length);
    const code = Array.from({ length }, () => randomInt(10)).join("");
    const codeHash = sign(school, "code", client.email, code);
    await state.trx
      .insertInto("signInCodes")
      .values({ id, ...hashes, codeHash, allowanceKey, expiresAt: school.now() + codeLimits.lifetimeMs })
      .execute();
    const earlier = state.codes.filter(({ askerHash }) => askerHash === hashes.askerHash);
    return { code, allowanceKey, replaced: earlier.map((old) => old.id) };
  });

  try {
    await school.mailer.sendCode(client.email, code, await codeLetter(school, client.email, code, headers));
  } catch (error) {
    await school.db.deleteFrom("signInCodes").where("id", "=", id).execute();
    if (allowanceKey) await addHits(school.db, allowanceKey, -1);
    throw error;
  }
  if (replaced.length === 0) return;
  await school.db.updateTable("signInCodes").set({ tries: codeLimits.tries }).where("id", "in", replaced).execute();
}

async function addHits(trx: Db, key: string, hits: number): Promise<void> {
  await trx
    .updateTable("rateLimits")
    .set((row) => ({ hits: row("hits", "+", hits) }))
    .where("key", "=", key)
    .where("hits", ">=", -hits)
    .execute();
}

/** Using one code answers all that were sent to its address on the same allowance. */
async function refundAllowance(trx: Db, { emailHash, allowanceKey }: Code): Promise<void> {
  if (!allowanceKey) return;
  const drawn = trx.updateTable("signInCodes").where((row) => row.and({ emailHash, allowanceKey }));
  const answered = await drawn.set({ allowanceKey: null }).returning("id").execute();
  await addHits(trx, allowanceKey, -answered.length);
}

/**
 * A code also works for a client that did not ask for it, since a phone may change networks between the two calls.
 * Such tries are counted apart, so a stranger cannot use up the owner's.
 */
export async function redeemCode(
  school: School,
  client: CodeClient,
  guess: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const { emailHash, askerHash, networkHash } = hashesOf(school, client);
  const guessHash = sign(school, "code", client.email, guess);
  const counterOf = (code: Code): "tries" | "othersTries" =>
    code.askerHash === askerHash || code.askerHash === networkHash ? "tries" : "othersTries";

  const failure = await withAddress(school, emailHash, async ({ trx, wrongGuesses, codes }) => {
    const open = codes.filter((code) => code.tries < codeLimits.tries && code[counterOf(code)] < codeLimits.tries);
    const right = open.find(({ codeHash }) => codeHash === guessHash);
    if (right) {
      await refundAllowance(trx, right);
      await trx.deleteFrom("signInCodes").where("id", "=", right.id).execute();
      return undefined;
    }
    if (open.length === 0) throw refuse(400, "code_expired");

    for (const code of open) {
      const counter = counterOf(code);
      const tried = trx.updateTable("signInCodes").set(counter, code[counter] + 1);
      await tried.where("id", "=", code.id).execute();
    }
    await addHits(trx, emailHash, open.length);
    return { email: client.email, ip: client.ip, wrongGuesses: wrongGuesses + open.length };
  });
  // The school may have closed, or suspended her, while the code was in the mail.
  if (!failure) return assertLetIn(school, client);
  log.warn(failure, "wrong sign-in code");
  throw refuse(400, "wrong_code");
}

/** For an address that no longer has an account: its open codes, and the count of wrong guesses at it. */
export async function forgetAddress(school: School, trx: Db, email: string): Promise<void> {
  const emailHash = sign(school, "email", email);
  await trx.deleteFrom("rateLimits").where("key", "=", emailHash).execute();
  await trx.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
}
