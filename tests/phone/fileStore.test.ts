import { DiskFullError } from "@/offline/fileStore";
import { createFileStore } from "@/platform/files";
import { fileStoreContract } from "../support/fileStoreContract";

test.each(fileStoreContract)("$name", async ({ run, expected }) => {
  expect(await run(createFileStore("users/one"))).toEqual(expected);
});

test("a full disk is told apart from other failed writes", async () => {
  phone.freeBytes = 10;
  await expect(createFileStore("users/one").write("a/x", new Uint8Array(100))).rejects.toThrow(DiskFullError);
});
