import { expect, test } from "vitest";
import { z } from "zod";
import { createMemoryDisk } from "../../tests/support/memoryStore";
import { aheadOfSavedReplies, createSavedReplies } from "./savedReplies";

const HALF_MILLION = "x".repeat(499_000);

test("saved replies do not grow past their cap, and the stalest goes first", async () => {
  const replies = createSavedReplies(createMemoryDisk().open(), "owner");
  for (const path of ["/a", "/b", "/c", "/d", "/a", "/e"]) await replies.write(path, HALF_MILLION);
  const kept = await Promise.all(
    ["/a", "/b", "/c", "/d", "/e"].map(async (path) => !!(await replies.read(path, z.any()))),
  );
  expect(kept).toEqual([true, false, true, true, true]);
});

test("a reply too large to keep does not leave its older copy standing", async () => {
  const replies = createSavedReplies(createMemoryDisk().open(), "owner");
  await replies.write("/programs", "old");
  await replies.write("/programs", HALF_MILLION.repeat(2));
  expect(await replies.read("/programs", z.any())).toBeUndefined();
});

test("one user does not read another's saved replies", async () => {
  const store = createMemoryDisk().open();
  await createSavedReplies(store, "first").write("/certificates", ["a serial"]);
  expect(await createSavedReplies(store, "second").read("/certificates", z.any())).toBeUndefined();
});

test("a store filled by saved replies does not refuse a learner's work", async () => {
  const disk = createMemoryDisk();
  const store = disk.open();
  await createSavedReplies(store, "owner").write("/programs", HALF_MILLION);
  store.fault = ({ op }) => (op === "set" && [...disk.data.values()].join("").length > 1_000 ? "fail" : undefined);

  await aheadOfSavedReplies(store).set("work", "done");
  expect([...disk.data]).toEqual([["work", "done"]]);
});

test("a write that fails even with room made is not reported as saved", async () => {
  const store = createMemoryDisk().open();
  store.fault = ({ op }) => (op === "set" ? "fail" : undefined);
  await expect(aheadOfSavedReplies(store).set("work", "done")).rejects.toThrow("failed to set");
});

test("a damaged index does not end all saving, and the cap still holds", async () => {
  const store = createMemoryDisk().open();
  const replies = createSavedReplies(store, "owner");
  for (const path of ["/a", "/b", "/c", "/d"]) await replies.write(path, HALF_MILLION);
  await store.set("saved-index", '{"format":1,"value":[["saved/ow');

  await replies.write("/e", HALF_MILLION);
  expect(await replies.read("/e", z.string())).toBe(HALF_MILLION);
  expect(await store.keys("saved/")).toHaveLength(4);
});

test("a copy of the wrong shape is not shown", async () => {
  const replies = createSavedReplies(createMemoryDisk().open(), "owner");
  await replies.write("/agenda", { evemts: [] });
  expect(await replies.read("/agenda", z.object({ events: z.array(z.string()) }))).toBeUndefined();
});
