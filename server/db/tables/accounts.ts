import type { Generated } from "kysely";
import type { Profile } from "@/domain/schemas/accounts";
import type { Level } from "@/domain/schemas/fields";
import type { Flag, Json } from "../columns";

export type AccountTables = {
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
  };
  /** `users.areaIds` again, to find an area's learners by index. */
  userAreas: { areaId: string; userId: string };
  devices: { userId: string; deviceId: string; firstSignedInAt: number };
  /** A session without a user is what remains of a deleted account. */
  sessions: { tokenHash: string; userId: string | null; deviceId: string | null; expiresAt: number };
  signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: number };
  rateLimits: { key: string; hits: number; expiresAt: number };
};
