import { sql } from "kysely";
import { belongsTo, required, type AnyDb } from "./columns";

export async function up(db: AnyDb): Promise<void> {
  const { schema } = db;
  // Not a constant: a backup from before this step must not match what a device read from another one.
  const stamp = sql.lit(Date.now() * 1_000);
  const stamped = [
    ["enrollments", "stamp"],
    ["enrollments", "startStamp"],
    ["lessonProgress", "stamp"],
    ["quizAttempts", "stamp"],
  ] as const;
  for (const [table, name] of stamped) {
    await schema
      .alterTable(table)
      .addColumn(name, "bigint", (column) => column.notNull().defaultTo(stamp))
      .execute();
  }
  await schema
    .createTable("outlineStamps")
    .addColumn("programId", "text", belongsTo("programs"))
    .addColumn("stamp", "bigint", required)
    .addPrimaryKeyConstraint("outlineStampsKey", ["programId"])
    .execute();
  await sql`insert into "outlineStamps" ("programId", stamp) select id, ${stamp} from programs`.execute(db);

  await schema.alterTable("enrollments").addColumn("completionReceivedAt", "bigint").execute();
  await sql`update enrollments set "completionReceivedAt" = "completedAt" where "completedAt" is not null`.execute(db);
  await schema.alterTable("lessonProgress").addColumn("completedAt", "bigint").execute();

  await schema.alterTable("quizAttempts").addColumn("quizId", "text").execute();
  await schema.alterTable("quizAttempts").addColumn("passPercent", "double precision").execute();
  await sql`update "quizAttempts" set "passPercent" = (select "passPercent" from "lessonVersions" taken
    where taken."lessonId" = "quizAttempts"."lessonId" and taken.version = "quizAttempts"."lessonVersion")`.execute(db);
}
