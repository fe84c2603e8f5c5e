import type { Caller } from "../accounts/sessions";
import type { Db } from "../db/tables";

/** Whether the caller may read a post that has this attachment. */
export async function mayReadAttachment(_db: Db, _caller: Caller, _path: string): Promise<boolean> {
  return false;
}
