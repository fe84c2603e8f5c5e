import { randomUUID } from "node:crypto";
import pg from "pg";

export type TestDatabase = { url: string | undefined; drop(): Promise<void> };

async function runOnCluster(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh PostgreSQL database where `TEST_DATABASE_URL` names a cluster. Without it, `url` is unset: SQLite. */
export async function createTestDatabase(clusterUrl = process.env.TEST_DATABASE_URL): Promise<TestDatabase> {
  if (!clusterUrl) return { url: undefined, drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnCluster(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => runOnCluster(clusterUrl, `drop database if exists ${name} with (force)`) };
}
