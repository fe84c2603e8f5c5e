import { isDiskFull } from "./db/failures";
import { ApiError, refuse } from "./http/errors";
import type { Call, Outcome } from "./workers/pool";

type Group = Record<string, (...values: unknown[]) => unknown>;

/** A thread loads only its own group. */
const GROUPS: Record<string, () => Promise<unknown>> = {
  certificates: () => import("./certificates/pdf"),
  imports: () => import("./imports/tasks"),
  uploads: () => import("./media/tasks"),
};

export default async function runTask({ group, task, values }: Call): Promise<Outcome<unknown>> {
  const run = ((await GROUPS[group]?.()) as Group | undefined)?.[task];
  if (!run) throw new Error(`${group} has no task ${task}.`);
  try {
    return { result: await run(...values) };
  } catch (error) {
    const refused = isDiskFull(error) ? refuse(507, "server_disk_full") : error;
    if (refused instanceof ApiError) return { status: refused.status, refusal: refused.refusal };
    throw error;
  }
}
