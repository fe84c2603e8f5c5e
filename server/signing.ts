import { createHmac } from "node:crypto";
import type { School } from "./school";

/** A keyed hash. `purpose` keeps one made for one use from passing for another. */
export function sign(school: School, purpose: string, ...parts: (string | number)[]): string {
  return createHmac("sha256", school.secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest("base64url");
}
