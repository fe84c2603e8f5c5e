import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, test, type Page } from "@playwright/test";
import { build } from "esbuild";
import type { FileAddress, FileStore } from "@/offline/fileStore";
import { fileStoreContract } from "../tests/support/fileStoreContract";

declare const files: FileStore;
declare const contract: typeof fileStoreContract;
declare let address: FileAddress;

const PAGE = `
  import { createFileStore } from "./src/platform/files.web";
  import { fileStoreContract } from "./tests/support/fileStoreContract";
  Object.assign(globalThis, { files: createFileStore("school/learner"), contract: fileStoreContract, address: null });`;

let server: Server;

async function bundle(contents: string): Promise<string> {
  const { outputFiles } = await build({ stdin: { contents, resolveDir: "." }, bundle: true, write: false });
  return outputFiles[0]!.text;
}

async function open(page: Page): Promise<Page> {
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  return page;
}

test.beforeAll(async () => {
  const scripts: Record<string, string> = {
    "/page": await bundle(PAGE),
    "/worker": await bundle('import "./src/platform/opfs/worker";'),
  };
  server = createServer(({ url = "" }, reply) => {
    reply.setHeader("Content-Type", `text/${url in scripts ? "javascript" : "html"}; charset=utf-8`);
    reply.end(scripts[url] ?? '<script src="/page"></script>');
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
});
test.afterAll(() => void server.close());
test.beforeEach(({ page }) => open(page));

test("the browser's files keep the contract of every file store", async ({ page }) => {
  for (const [index, { name, expected }] of fileStoreContract.entries()) {
    const outcome = await page.evaluate((at) => files.clear().then(() => contract[at]!.run(files)), index);
    expect.soft(outcome, name).toEqual(expected);
  }
});

test("bytes of a file that was never closed survive a reload", async ({ page }) => {
  await page.evaluate(async () => (await files.open("a/x.part")).write(0, new TextEncoder().encode("kept")));
  await page.reload();
  expect(await page.evaluate(() => files.readText("a/x.part"))).toBe("kept");
  await expect.poll(() => page.evaluate(() => files.open("a/x.part").then((it) => it.sizeBytes, String))).toBe(4);
});

test("a second tab can neither write to nor remove a file that the first is writing", async ({ page, context }) => {
  await page.evaluate(async () => (await files.open("a/x.part")).write(0, new TextEncoder().encode("first")));
  const second = await open(await context.newPage());
  await expect(second.evaluate(() => files.open("a/x.part"))).rejects.toThrow();
  await expect(second.evaluate(() => files.remove("a/x.part"))).rejects.toThrow();
  expect(await second.evaluate(() => files.readText("a/x.part"))).toBe("first");
});

test("a second tab cannot remove a file that the first is playing", async ({ page, context }) => {
  await page.evaluate(async () => {
    await files.write("a/x.mp4", new TextEncoder().encode("video"));
    address = await files.address("a/x.mp4", "video/mp4");
  });
  const second = await open(await context.newPage());
  await expect(second.evaluate(() => files.remove("a/x.mp4"))).rejects.toThrow("in use");
  expect(await page.evaluate(async () => (await fetch(address.uri)).text())).toBe("video");
  await page.evaluate(() => address.release());
  expect(await second.evaluate(() => files.remove("a/x.mp4").then(() => files.size("a/x.mp4")))).toBeNull();
});

test("uploaded HTML gets no address from which it would run in the app's origin", async ({ page }) => {
  const type = await page.evaluate(async () => {
    await files.write("a/x.html", new TextEncoder().encode("<p>A simulation</p>"));
    return (await fetch((await files.address("a/x.html", "text/html")).uri)).headers.get("Content-Type");
  });
  expect(type).toBe("text/plain");
});

test("a write beyond the quota is reported as a full disk", async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: new URL(page.url()).origin, quotaSize: 2_000_000 });
  const name = await page.evaluate(async () => {
    const file = await files.open("a/x.part");
    return file.write(0, new Uint8Array(5_000_000)).catch((error: Error) => error.name);
  });
  expect(name).toBe("DiskFullError");
});
