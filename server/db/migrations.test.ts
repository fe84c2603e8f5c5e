import { expect, onTestFinished, test } from "vitest";
import { openSchool } from "../openSchool";
import { createClient } from "../testing";
import { createTestDatabase } from "../testing/database";
import { scratchFolder, spawnPal } from "../testing/pal";
import { readSettings } from "../settings";

async function emptySchool() {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return { DATA_DIR: await scratchFolder(), DATABASE_URL: database.url };
}

test("instances that start together on an empty database all come up, as one school", async () => {
  const env = await emptySchool();
  // A SQLite school has one process, so only on PostgreSQL do they race for the migrations.
  if (!env.DATABASE_URL) await (await openSchool(readSettings(env))).db.destroy();
  const instances = await Promise.all([1, 2, 3].map(() => spawnPal([], env)));
  const [first, , last] = await Promise.all(instances.map((pal) => pal.address()));
  const email = "learner@example.org";
  await createClient(first).post("/auth/start", { email });
  await expect.poll(() => instances[0].output(), { timeout: 30_000 }).toContain(email);
  const { token } = await createClient(last).post("/auth/code", {
    email,
    code: /: (\d{6})$/m.exec(instances[0].output())[1],
  });
  expect((await createClient(first, token).get("/areas")).items).toHaveLength(8);
});

test("a database from a later release is refused, not half understood", async () => {
  const settings = readSettings(await emptySchool());
  const { db } = await openSchool(settings);
  await db
    .insertInto("kysely_migration")
    .values({ name: "9999-later", timestamp: "2100-01-01T00:00:00.000Z" })
    .execute();
  await db.destroy();
  await expect(openSchool(settings)).rejects.toThrow("9999-later");
});
