import { randomUUID } from "node:crypto";
import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import pg from "pg";
import { SQLITE_FILE } from "../../../server/db/connection";
import type { TestSchool } from "../../../server/testing";

async function onCluster(...statements: string[]): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

/** Copies the database of the stopped school, and gives the function that puts it back. None of our code helps. */
export async function takeBackup(school: TestSchool): Promise<() => Promise<void>> {
  const { DATA_DIR = "", DATABASE_URL } = school.env;
  const file = join(DATA_DIR, SQLITE_FILE);
  const live = DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1);
  const copy = `backup_${randomUUID().replaceAll("-", "")}`;

  await school.stop();
  await (live ? onCluster(`create database ${copy} template ${live}`) : cp(file, join(DATA_DIR, copy)));
  await school.restart();

  return async () => {
    await school.stop();
    if (live) await onCluster(`drop database ${live} with (force)`, `alter database ${copy} rename to ${live}`);
    else await rm(`${file}-wal`, { force: true }).then(() => cp(join(DATA_DIR, copy), file));
    await school.restart();
  };
}
