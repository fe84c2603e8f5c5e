import type { FileStore } from "@/offline/fileStore";

/**
 * What every FileStore must do, free of any test runner so that it also runs in a browser and under jest-expo.
 * Give each case a new, empty store, and compare what `run` resolves with to `expected`.
 */
export type ContractCase = { name: string; expected: unknown; run(files: FileStore): Promise<unknown> };

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);
const rejects = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => false,
    () => true,
  );

export const fileStoreContract: ContractCase[] = [
  {
    name: "an absent file or folder is absent, not an error",
    expected: [null, null, [], false],
    run: async (files) => [
      await files.size("a/none"),
      await files.readText("a/none"),
      await files.list("a"),
      await rejects(files.remove("a/none")),
    ],
  },
  {
    name: "text in any script comes back as written, and sizes count bytes",
    expected: ["Δημόσια 公共 🏛", 26],
    async run(files) {
      await files.write("a/b/text.json", bytesOf("Δημόσια 公共 🏛"));
      return [await files.readText("a/b/text.json"), await files.size("a/b/text.json")];
    },
  },
  {
    name: "a part of a file is read without opening it, and reading makes no file",
    expected: ["cd", "ef", true, null],
    async run(files) {
      await files.write("a/x", bytesOf("abcdef"));
      const textAt = async (offset: number, length: number) =>
        new TextDecoder().decode(await files.readBytes("a/x", offset, length));
      return [
        await textAt(2, 2),
        await textAt(4, 9),
        await rejects(files.readBytes("a/y", 0, 1)),
        await files.size("a/y"),
      ];
    },
  },
  {
    name: "a shorter content leaves nothing of the longer one",
    expected: "ab",
    async run(files) {
      await files.write("a/x", bytesOf("long text"));
      await files.write("a/x", bytesOf("ab"));
      return files.readText("a/x");
    },
  },
  {
    name: "opening again keeps the bytes, and a write at an offset changes only its own",
    expected: [0, 6, "abXYefgh"],
    async run(files) {
      const first = await files.open("a/x.part");
      await first.write(0, bytesOf("abcdef"));
      await first.close();
      const second = await files.open("a/x.part");
      await second.write(6, bytesOf("gh"));
      await second.write(2, bytesOf("XY"));
      await second.close();
      return [first.sizeBytes, second.sizeBytes, await files.readText("a/x.part")];
    },
  },
  {
    name: "a view is written without the rest of its buffer",
    expected: ["cd", "cd"],
    async run(files) {
      const view = bytesOf("abcdef").subarray(2, 4);
      const file = await files.open("a/x");
      await file.write(0, view);
      await file.close();
      await files.write("a/y", view);
      return [await files.readText("a/x"), await files.readText("a/y")];
    },
  },
  {
    name: "a read stops at the end of the file",
    expected: [[2, 3], [4], []],
    async run(files) {
      const file = await files.open("a/x");
      await file.write(0, Uint8Array.of(1, 2, 3, 4));
      const reads = [await file.read(1, 2), await file.read(3, 10), await file.read(4, 10)];
      await file.close();
      return reads.map((bytes) => Array.from(bytes));
    },
  },
  {
    name: "written bytes are in the file before it is closed",
    expected: [{ name: "x", sizeBytes: 3 }],
    async run(files) {
      const file = await files.open("a/x");
      await file.write(0, bytesOf("abc"));
      const listed = await files.list("a");
      await file.close();
      return listed;
    },
  },
  {
    name: "renaming replaces the target and leaves no source",
    expected: ["new", [{ name: "x.mp4", sizeBytes: 3 }]],
    async run(files) {
      await files.write("a/x.mp4", bytesOf("older"));
      await files.write("a/x.part", bytesOf("new"));
      await files.rename("a/x.part", "x.mp4");
      return [await files.readText("a/x.mp4"), await files.list("a")];
    },
  },
  {
    name: "renaming an absent file fails",
    expected: true,
    async run(files) {
      await files.write("a/other", bytesOf("1"));
      return rejects(files.rename("a/none", "x"));
    },
  },
  {
    name: "a listing holds neither folders nor removed files",
    expected: [{ name: "kept", sizeBytes: 2 }],
    async run(files) {
      for (const path of ["a/kept", "a/removed", "a/inner/x", "b/x"]) await files.write(path, bytesOf("12"));
      await files.remove("a/removed");
      return files.list("a");
    },
  },
  {
    name: "only a file that exists has an address, and it can be removed after the release",
    expected: [true, true, null],
    async run(files) {
      await files.write("a/x.pdf", bytesOf("%PDF"));
      const address = await files.address("a/x.pdf", "application/pdf");
      await address.release();
      await files.remove("a/x.pdf");
      return [
        /^(file|blob):/.test(address.uri),
        await rejects(files.address("a/x.pdf", "application/pdf")),
        await files.size("a/x.pdf"),
      ];
    },
  },
  {
    name: "clearing removes every folder, twice over, and the store works afterwards",
    expected: [[], null, "2", true],
    async run(files) {
      for (const path of ["a/x", "b/c/x"]) await files.write(path, bytesOf("1"));
      await files.clear();
      await files.clear();
      const emptied = [await files.list("a"), await files.size("b/c/x")];
      await files.write("a/x", bytesOf("2"));
      return [...emptied, await files.readText("a/x"), (await files.freeBytes()) > 0];
    },
  },
];
