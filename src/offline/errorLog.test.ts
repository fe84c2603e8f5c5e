import { expect, test } from "vitest";
import { refusalOf } from "@/domain/refusals";
import { createMemoryDisk } from "../../tests/support/memoryStore";
import { NoAnswerError, ServerError } from "./connection";
import { createErrorLog } from "./errorLog";
import { systemClock } from "./systemClock";

test("a failure is still there after a restart, with its step, kind and place", async () => {
  const store = createMemoryDisk().open();
  await createErrorLog(store, systemClock).add(new ServerError(507, refusalOf("server_disk_full")), "sending work");
  expect(await createErrorLog(store, systemClock).text()).toMatch(
    /×1 sending work\nServerError 507 server_disk_full\n {2}at errorLog\.test\.ts:\d+:\d+/,
  );
});

test("no token and no text of a learner's reaches the log, however the error holds it", async () => {
  const log = createErrorLog(createMemoryDisk().open(), systemClock);
  const cause = Object.assign(new Error("Bearer SECRET\n    at SECRET.js:1:2"), { code: "my SECRET text" });
  await log.add(new TypeError('"My SECRET reflection" is not valid JSON', { cause }), "reading");
  await log.add("SECRET", "reading");
  await log.add({ body: "SECRET" }, "reading");
  expect(await log.text()).toContain("TypeError");
  expect(await log.text()).not.toContain("SECRET");
});

test("one failure that repeats does not push out the others, and the log stays small", async () => {
  const log = createErrorLog(createMemoryDisk().open(), systemClock);
  for (let step = 0; step < 80; step += 1) await log.add("x", `step ${step}`);
  await Promise.all(Array.from({ length: 200 }, () => log.add("x", "repeating")));
  await log.add(new NoAnswerError(), "being offline");
  const entries = (await log.text()).split("\n\n");
  expect([entries.length, entries[0], entries[1]]).toEqual([
    50,
    expect.stringContaining("×200 repeating"),
    expect.stringContaining("step 79"),
  ]);
});

test("a failure of storage itself can still be shared", async () => {
  const log = createErrorLog({ ...createMemoryDisk().open(), set: () => Promise.reject(new Error()) }, systemClock);
  await log.add(new RangeError(), "storing progress");
  expect(await log.text()).toContain("×1 storing progress\nRangeError");
});
