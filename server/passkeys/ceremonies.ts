import { randomUUID } from "node:crypto";
import type { CreationOptions, NewPasskey, Passkey, PasskeySignIn, RequestOptions } from "@/domain/schemas/passkeys";
import { readProfile } from "../accounts/profiles";
import { toIso } from "../db/columns";
import type { Row } from "../db/tables";
import { refuse, type ApiError } from "../http/errors";
import { readSchoolSettings } from "../identity/settings";
import type { School } from "../school";
import { CHALLENGE_MS, createChallenge, spendChallenge } from "./challenges";
import { relyingParty } from "./relyingParty";

const MAX_PASSKEYS = 20;
/** ES256, Ed25519 and RS256. */
const ALGORITHMS = [-7, -8, -257];

/** It is large, and most starts of the server never need it. */
const library = (): Promise<typeof import("@simplewebauthn/server")> => import("@simplewebauthn/server");

const unverified = (): ApiError => refuse(400, "passkey_refused");

export function toPasskey({ id, createdAt, lastUsedAt }: Row<"passkeys">): Passkey {
  return { id, createdAt: toIso(createdAt), lastUsedAt: lastUsedAt === null ? null : toIso(lastUsedAt) };
}

export function passkeysOf({ db }: School, userId: string): Promise<Row<"passkeys">[]> {
  return db.selectFrom("passkeys").selectAll().where("userId", "=", userId).orderBy("createdAt").execute();
}

async function passkeysWithRoom(school: School, userId: string): Promise<Row<"passkeys">[]> {
  const held = await passkeysOf(school, userId);
  if (held.length < MAX_PASSKEYS) return held;
  throw refuse(409, "too_many_passkeys", { max: MAX_PASSKEYS });
}

/** What both ceremonies demand. The library also demands the device's PIN or biometrics, unless told otherwise. */
function expectations(
  school: School,
  userId: string | null,
): {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
} {
  const { id, origins } = relyingParty(school);
  return {
    expectedRPID: id,
    expectedOrigin: origins,
    expectedChallenge: (challenge) => spendChallenge(school, userId, challenge),
  };
}

export async function beginRegistration(school: School, userId: string, from: string): Promise<CreationOptions> {
  const rp = { id: relyingParty(school).id, name: (await readSchoolSettings(school)).name };
  const held = await passkeysWithRoom(school, userId);
  const { email, displayName } = await readProfile(school.db, userId);
  return {
    challenge: await createChallenge(school, userId, from),
    timeout: CHALLENGE_MS,
    rp,
    user: { id: Buffer.from(userId).toString("base64url"), name: email, displayName: displayName || email },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: "public-key", alg })),
    excludeCredentials: held.map(({ credentialId }) => ({ type: "public-key", id: credentialId })),
    authenticatorSelection: { residentKey: "required", requireResidentKey: true, userVerification: "required" },
  };
}

export async function finishRegistration(school: School, userId: string, { credential }: NewPasskey): Promise<Passkey> {
  await passkeysWithRoom(school, userId);
  const { verifyRegistrationResponse } = await library();
  const outcome = await verifyRegistrationResponse({
    ...expectations(school, userId),
    response: { ...credential, clientExtensionResults: {} },
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(() => undefined);
  if (!outcome?.verified) throw unverified();

  const { id: credentialId, publicKey, counter } = outcome.registrationInfo.credential;
  const added = await school.db
    .insertInto("passkeys")
    .values({
      id: randomUUID(),
      userId,
      credentialId,
      publicKey: Buffer.from(publicKey).toString("base64url"),
      counter,
      createdAt: school.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!added) throw refuse(409, "passkey_exists");
  return toPasskey(added);
}

/** The device finds its own passkeys, so the options tell nobody whether an address has an account. */
export async function beginSignIn(school: School, from: string): Promise<RequestOptions> {
  return {
    rpId: relyingParty(school).id,
    challenge: await createChallenge(school, null, from),
    timeout: CHALLENGE_MS,
    userVerification: "required",
  };
}

/** The id of the user who has proved to hold this passkey. */
export async function finishSignIn(school: School, { credential }: PasskeySignIn): Promise<string> {
  const { db } = school;
  const known = await db
    .selectFrom("passkeys")
    .selectAll()
    .where("credentialId", "=", credential.id)
    .executeTakeFirst();
  if (!known) throw refuse(400, "unknown_passkey");
  const { verifyAuthenticationResponse } = await library();
  const publicKey = new Uint8Array(Buffer.from(known.publicKey, "base64url"));
  const outcome = await verifyAuthenticationResponse({
    ...expectations(school, null),
    response: { ...credential, clientExtensionResults: {} },
    credential: { id: known.credentialId, publicKey, counter: known.counter },
  }).catch(() => undefined);
  if (!outcome?.verified) throw unverified();

  const used = { counter: outcome.authenticationInfo.newCounter, lastUsedAt: school.now() };
  await db.updateTable("passkeys").set(used).where("id", "=", known.id).execute();
  return known.userId;
}
