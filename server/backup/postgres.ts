import { execFile } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import pg from "pg";
import type { StoredFile } from "../media/store";
import { listFilesQuery, type DatabaseTools } from "./database";

export const DUMP_FILE = "school.pgdump";

const OTHER_CONNECTIONS = `select 1 from pg_stat_activity where datname = current_database()
  and usename = current_user and backend_type = 'client backend' and pid <> pg_backend_pid()`;
const TABLES = "select format('%I', tablename) as name from pg_tables where schemaname = current_schema()";

export function postgresTools(url: string): DatabaseTools {
  // Other users of the computer can read a program's arguments, but not its environment.
  const [, start, password, rest] = /^([^/]+\/\/[^:/@]*):([^/]*)(@.*)$/.exec(url) ?? [];
  const database = `--dbname=${password ? `${start}${rest}` : url}`;
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };

  async function run(program: string, ...words: string[]): Promise<void> {
    await promisify(execFile)(program, words, { env }).catch((error: { code?: string; stderr?: string }) => {
      if (error.code === "ENOENT") throw new Error(`${program} is missing: install PostgreSQL's client programs`);
      throw new Error(error.stderr?.trim() || `${program} was interrupted`);
    });
  }

  async function query<Row extends object = { name: string }>(text: string): Promise<Row[]> {
    const client = new pg.Client(url);
    await client.connect();
    return (await client.query<Row>(text).finally(() => client.end())).rows;
  }

  const tables = async (): Promise<string[]> => (await query(TABLES)).map(({ name }) => name);

  async function dump(target: string): Promise<void> {
    const [schema] = await query("select format('%I', current_schema()) as name");
    await run("pg_dump", database, "--no-password", "--format=custom", `--table=${schema?.name}.*`, `--file=${target}`);
  }

  return {
    fileName: DUMP_FILE,
    setting: "DATABASE_URL",
    holdsSchool: async () => (await tables()).length > 0,
    async isInUse() {
      // A connection that has just been closed is listed for a moment more.
      for (let look = 0; look < 10; look += 1) {
        if ((await query(OTHER_CONNECTIONS)).length === 0) return false;
        await sleep(100);
      }
      return true;
    },
    listFiles: async () => query<StoredFile>(listFilesQuery((await tables()).includes('"courseMembers"'))),
    dump,
    keepCopy: dump,
    unpack: (from, scratch) => run("pg_restore", "--no-owner", "--no-privileges", `--file=${scratch}`, from),
    async replaceWith(scratch) {
      // pg_restore's own --clean would leave the tables that a later release added.
      const drops = (await tables()).map((name) => `--command=drop table ${name} cascade`);
      const allOrNothing = ["--single-transaction", "--set=ON_ERROR_STOP=1"];
      await run("psql", database, "--no-password", "--no-psqlrc", ...allOrNothing, ...drops, `--file=${scratch}`);
    },
  };
}
