import { afterAll, afterEach, beforeAll, beforeEach } from "vitest";
import type { Environment } from "../settings";
import type { Answer } from "./client";
import { startSchool, type TestSchool } from "./school";

/** A school for each test of a Vitest file, or one for all of them. `work` receives it before they run. */
export function withSchool(scope: "each" | "all", work: (school: TestSchool) => unknown, settings?: Environment): void {
  let school: TestSchool;
  (scope === "each" ? beforeEach : beforeAll)(async () => {
    school = await startSchool(settings);
    await work(school);
  });
  (scope === "each" ? afterEach : afterAll)(() => school.close());
}

/** An answer as one line to match: "409 has_progress: You can unenroll only ...". */
export async function outcome(pending: Answer | Promise<Answer>): Promise<string> {
  const { status, body } = (await pending) as Answer<{ error?: { code: string; message: string } } | undefined>;
  return body?.error ? `${status} ${body.error.code}: ${body.error.message}` : String(status);
}
