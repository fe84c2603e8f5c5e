import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pathToFileURL } from "node:url";
import { createClient, createProgram } from "../server/testing";
import type { Certificate } from "@/domain/schemas/certificates";
import type { SignedIn } from "@/domain/schemas/accounts";
import { quietTools } from "./lib/run";

// Installs the project as a school would, outside the checkout, and uses the `pal` command that results.
const scratch = mkdtempSync(join(tmpdir(), "pal-package-"));
const ADMIN = "admin@example.org";

function npm(args: string[], cwd: string): void {
  execFileSync("npm", args, { cwd, stdio: "inherit", env: { ...process.env, ...quietTools } });
}

function tarball(): string {
  npm(["pack", "--silent", "--pack-destination", scratch], ".");
  return join(scratch, readdirSync(scratch).find((name) => name.endsWith(".tgz")) ?? "");
}

async function earnCertificate(address: string, printed: (pattern: RegExp) => Promise<string>): Promise<void> {
  const page = await (await fetch(`${address}/sign-in`, { headers: { Accept: "text/html" } })).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.match((await fetch(address + script)).headers.get("Content-Type") ?? "", /javascript/);

  const anonymous = createClient(address);
  await anonymous.post("/auth/start", { email: ADMIN });
  const code = await printed(/^Sign-in code for .+: (\d{6})$/);
  const admin = createClient(address, (await anonymous.post<SignedIn>("/auth/code", { email: ADMIN, code })).token);
  await admin.patch("/me", { displayName: "Administrator" });

  // A certificate needs the fonts, which an installed package finds in another place than a checkout does.
  const { program, lessons } = await createProgram(admin);
  await admin.post("/enrollments", { programId: program.id });
  const done = { state: "completed", positionSec: 0, timeSpentSec: 0, updatedAt: new Date().toISOString() };
  await admin.put("/progress", { progress: lessons.map(({ id }) => ({ lessonId: id, ...done })), attempts: [] });
  const [certificate] = (await admin.get<{ items: Certificate[] }>("/certificates")).items;
  assert.equal((await admin.request("GET", `/media/${certificate?.pdfPath}`)).bytes.subarray(0, 5).toString(), "%PDF-");
}

async function check(source: string): Promise<void> {
  const [installed, empty] = [join(scratch, "installed"), join(scratch, "empty")];
  for (const folder of [installed, empty]) mkdirSync(folder);
  writeFileSync(join(installed, "package.json"), "{}");
  npm(["install", source], installed);

  const pal = join(installed, "node_modules/.bin/pal");
  assert.match(execFileSync(pal, ["--help"], { encoding: "utf8" }), /pal backup/);

  const env = { ...process.env, PORT: "0", ADMIN_EMAILS: ADMIN };
  const server = spawn(pal, { cwd: empty, env, stdio: ["ignore", "pipe", "inherit"], timeout: 120_000 });
  const ended = once(server, "close");
  const lines = createInterface(server.stdout)[Symbol.asyncIterator]();
  async function printed(pattern: RegExp): Promise<string> {
    const line = await lines.next();
    assert(!line.done, `pal ended before it printed ${pattern}.`);
    return pattern.exec(line.value)?.[1] ?? printed(pattern);
  }
  try {
    await earnCertificate(await printed(/ is at (http\S+)$/), printed);
  } finally {
    server.kill("SIGTERM");
  }
  assert.deepEqual(await ended, [0, null]);
}

try {
  await check(process.argv.includes("--git") ? `git+${pathToFileURL(process.cwd()).href}` : tarball());
  console.log("The installed pal command served the API and the web app, and stopped cleanly.");
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
