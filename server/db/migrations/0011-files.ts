import { defaultsTo, type AnyDb } from "./columns";

export async function up(db: AnyDb): Promise<void> {
  const counters = db.schema.alterTable("certificateCounters");
  // After a restore the count goes on from the clock, which is beyond PostgreSQL's `integer`.
  await counters.addColumn("wide", "bigint", defaultsTo(0)).execute();
  await db
    .updateTable("certificateCounters")
    .set(({ ref }) => ({ wide: ref("issued") }))
    .execute();
  await counters.dropColumn("issued").execute();
  await counters.renameColumn("wide", "issued").execute();

  await db.schema.alterTable("mediaFiles").addColumn("checked", "integer", defaultsTo(0)).execute();
  await db.updateTable("mediaFiles").set({ checked: 1 }).where("kind", "not in", ["image", "video"]).execute();
  await db.schema.createIndex("mediaFilesUnchecked").on("mediaFiles").column("checked").execute();
}
