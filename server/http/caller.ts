import type { Profile } from "@/domain/schemas/accounts";

export type Caller = Pick<Profile, "role" | "isModerator"> & { userId: string; deviceId: string; tokenHash: string };
