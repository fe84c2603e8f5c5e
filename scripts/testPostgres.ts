import { execFileSync, spawn, type ExecFileSyncOptions } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Runs the server's tests, or those named on the command line, on a PostgreSQL cluster that is thrown away after. */

const DEBIAN_FOLDER = "/usr/lib/postgresql";

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  const [newest] = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => Number(b) - Number(a)) : [];
  return newest ? join(DEBIAN_FOLDER, newest, "bin", name) : name;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}

const folder = mkdtempSync(join(tmpdir(), "pal-postgres-"));
const cluster = join(folder, "cluster");
const owner = clusterOwner();
const asOwner: ExecFileSyncOptions = { ...owner, cwd: folder, stdio: ["ignore", "ignore", "inherit"] };
if (owner) chownSync(folder, owner.uid, owner.gid);

// An interrupt also reaches the tests. When they have ended, the cluster is still to be stopped.
process.on("SIGINT", () => undefined);

try {
  execFileSync(
    program("initdb"),
    ["-D", cluster, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync"],
    asOwner,
  );
  // It listens only on a socket in its own folder, so it needs no port and nobody else can reach it.
  const options = `-c listen_addresses='' -k ${folder} -c fsync=off -c max_connections=300`;
  execFileSync(program("pg_ctl"), ["start", "-w", "-D", cluster, "-l", join(folder, "log"), "-o", options], asOwner);
  try {
    const filters = process.argv.length > 2 ? process.argv.slice(2) : ["server"];
    const env = { ...process.env, TEST_DATABASE_URL: `postgres://postgres@localhost/postgres?host=${folder}` };
    const [code] = await once(spawn("npx", ["vitest", "run", ...filters], { env, stdio: "inherit" }), "exit");
    process.exitCode = code ?? 1;
  } finally {
    execFileSync(program("pg_ctl"), ["stop", "-D", cluster, "-m", "immediate"], asOwner);
  }
} catch (error) {
  if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
  console.error("PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql");
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
