import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { fileStoreContract } from "../support/fileStoreContract";
import { createNodeFiles } from "../support/nodeFiles";

for (const { name, run, expected } of fileStoreContract) {
  it(`Node files: ${name}`, async () => {
    const folder = await mkdtemp(join(tmpdir(), "pal-files-"));
    onTestFinished(() => rm(folder, { recursive: true, force: true }));
    expect(await run(createNodeFiles(folder))).toEqual(expected);
  });
}
