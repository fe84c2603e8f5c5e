import type { Generated } from "kysely";
import type { Profile } from "@/domain/schemas/accounts";
import type { AuditEvent } from "@/domain/schemas/audit";
import type { Level } from "@/domain/schemas/fields";
import type { Flag, Json } from "../columns";

export type AccountTables = {
  /** The school's single values, such as its secret, by name. */
  facts: { name: string; value: string };
  users: {
    id: string;
    email: string;
    displayName: Generated<string>;
    role: Generated<Profile["role"]>;
    isModerator: Generated<Flag>;
    areaIds: Generated<Json>;
    goals: Generated<Json>;
    level: Generated<Level>;
    notifyNewPrograms: Generated<Flag>;
    notifyDeadlines: Generated<Flag>;
    notifyEvents: Generated<Flag>;
    notifyReplies: Generated<Flag>;
    pushTokens: Generated<Json>;
    createdAt: number;
    /** Empty when none was given. */
    organisation: Generated<string>;
    /** A BCP 47 tag. Null follows the device. */
    language: Generated<string | null>;
    suspendedAt: Generated<number | null>;
    /** Added by an administrator, and not yet through Onboarding, though it may have a name. */
    awaitsOnboarding: Generated<Flag>;
    /** When the name or the address was last written, which tells each instance's search what to read again. */
    namedAt: Generated<number>;
  };
  /** `place` orders entries whatever the clock does. `params` is the rest of an `AuditEvent`. */
  auditEntries: {
    id: string;
    place: number;
    at: number;
    action: AuditEvent["action"];
    actorId: string | null;
    subjectId: string | null;
    params: Json;
  };
  /** `users.areaIds` again, to find an area's learners by index. */
  userAreas: { areaId: string; userId: string };
  devices: { userId: string; deviceId: string; firstSignedInAt: number };
  /** A session without a user is what remains of a deleted account. */
  sessions: { tokenHash: string; userId: string | null; deviceId: string | null; expiresAt: number };
  /** An id with an address that it once had: deleted, corrected, or lost in a restore and taken over by a new account. */
  formerAccounts: { accountHash: string; successorId: string | null };
  signInCodes: {
    id: string;
    emailHash: string;
    codeHash: string;
    /** The device that asked for it, or else the network. */
    askerHash: string;
    networkHash: string;
    /** The row of `rateLimits` that gets a hit back when the code is used. */
    allowanceKey: string | null;
    tries: Generated<number>;
    othersTries: Generated<number>;
    expiresAt: number;
  };
  /** Under an address's hash, `hits` counts the wrong guesses at it. */
  rateLimits: { key: string; hits: number; expiresAt: number };
};
