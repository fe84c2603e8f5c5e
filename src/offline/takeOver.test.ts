import { expect, test } from "vitest";
import { createMemoryDisk, isWrite } from "../../tests/support/memoryStore";
import { scopedStore } from "./scopedStore";
import { beginTakeOver, fileFolderOf, finishTakeOvers } from "./takeOver";

const EARLIER = { "old/profile": "old", "old/downloads/lesson/1": "lesson", "old/draft/name": "typed" };

function deviceOn(disk, cleared) {
  const store = disk.open();
  const storeOf = (owner) => scopedStore(store, `${owner}/`);
  return { store, storeOf, clearFolder: async (folder) => void cleared.add(folder) };
}

test.each([
  ["a new account", {}, "old", "new"],
  ["an account with downloads of its own", { "new/downloads/lesson/2": "own" }, "new", "old"],
])("%s takes everything over and keeps its files, at whichever write the app is killed", async (_, own, kept, gone) => {
  for (let killAt = 1, killed = true; killed; killAt += 1) {
    const before = { ...EARLIER, ...own, "new/profile": "new", "colleague/profile": "theirs" };
    const disk = createMemoryDisk(new Map(Object.entries(before)));
    const cleared = new Set();
    const first = deviceOn(disk, cleared);
    await beginTakeOver(first, "new", "old");
    let writes = 0;
    first.store.fault = (call) => (isWrite(call) && ++writes === killAt ? "killAfter" : undefined);
    await Promise.race([finishTakeOvers(first, "new"), first.store.killed]);
    killed = first.store.dead;

    const restarted = deviceOn(disk, cleared);
    await finishTakeOvers(restarted, "new");
    expect(await fileFolderOf(restarted.storeOf("new"), "new")).toBe(kept);
    expect([...cleared]).toEqual([gone]);
    expect(await restarted.storeOf("old").keys("")).toEqual([]);
    expect(Object.fromEntries(disk.data)).toMatchObject({
      ...own,
      "new/profile": "new",
      "new/downloads/lesson/1": "lesson",
      "new/draft/name": "typed",
      "colleague/profile": "theirs",
    });
  }
});
