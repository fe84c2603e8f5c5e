import type { Package } from "@/domain/schemas/catalog";
import type { Db } from "../../../server/db/tables";
import { questions } from "../../../server/testing";
import { prefixOf } from "../support/tab";
import { call, type SimDevice, type World } from "./world";

/** In the order in which they can be inserted. */
const TABLES = [
  "modules",
  "lessons",
  "lessonVersions",
  "lessonFiles",
  "outlineStamps",
  "enrollments",
  "lessonProgress",
  "quizAttempts",
  "certificates",
] as const;

export type Backup = { holdsEnrollments: boolean; putBack(): Promise<void> };

/** The rows of this seed's program. The server is shared with other seeds, so it cannot be restored whole. */
export async function backUp(db: Db, programId: string): Promise<Backup> {
  const lessonIds = db.selectFrom("lessons").select("id").where("programId", "=", programId);
  const own = (table: string) =>
    table === "lessonVersions" ? (["lessonId", "in", lessonIds] as const) : (["programId", "=", programId] as const);
  const { outline } = await db
    .selectFrom("programs")
    .select("outline")
    .where("id", "=", programId)
    .executeTakeFirstOrThrow();
  const rows = new Map<string, object[]>();
  for (const table of TABLES) {
    rows.set(
      table,
      await db
        .selectFrom(table)
        .selectAll()
        .where(...(own(table) as ["programId", "=", string]))
        .execute(),
    );
  }
  return {
    holdsEnrollments: rows.get("enrollments")!.length > 0,
    putBack: () =>
      db.transaction().execute(async (trx) => {
        for (const table of [...TABLES].reverse()) {
          await trx
            .deleteFrom(table)
            .where(...(own(table) as ["programId", "=", string]))
            .execute();
        }
        for (const table of TABLES) {
          if (rows.get(table)!.length > 0)
            await trx
              .insertInto(table)
              .values(rows.get(table) as never)
              .execute();
        }
        // A restart would empty the server's caches. A new revision does the same.
        await trx
          .updateTable("programs")
          .set((row) => ({ outline, revision: row("revision", "+", 1) }))
          .where("id", "=", programId)
          .execute();
      }),
  };
}

async function restore(world: World, backup: Backup): Promise<void> {
  const programId = world.program.program.id;
  const heardOf = world.users.every(({ id }) =>
    world.devices.some(({ disk }) => disk.data.has(`${prefixOf(id)}sync/courses/${programId}`)),
  );
  // An enrollment that no device has heard of is gone for good.
  if (!backup.holdsEnrollments && !heardOf) return;
  await backup.putBack();
  world.restored = true;
  world.program = await call<Package>(world.school, world.school.admin.token, "GET", `/programs/${programId}/package`);
}

/** Only what the server has too, since damage to the one copy of a value does lose it. */
function damage(world: World, device: SimDevice): void {
  const { data } = device.disk;
  const drafts = [...data].flatMap(([key, text]) => (key.includes("/drafts/") ? [text] : [])).join();
  const replaceable = [...data].filter(
    ([key, text]) =>
      /sync\/(courses|marks)\//.test(key) ||
      (/sync\/(progress|attempts)\//.test(key) &&
        /"pendingSync":false/.test(text) &&
        !text.includes('"refused"') &&
        !(key.includes("/attempts/") && drafts.includes(key.slice(-36)))),
  );
  if (replaceable.length === 0) return;
  const [key, text] = world.random.pick(replaceable);
  data.set(
    key,
    world.random.pick([
      text.slice(0, world.random.below(text.length)),
      text.replace('"value"', '"valve"').replace("format", "formal"),
    ]),
  );
  device.damaged = true;
}

/** A version that every device takes, and that the next restore will lose. */
async function rewriteQuiz(world: World): Promise<void> {
  const { school, program, random } = world;
  const quiz = program.lessons.find(({ type }) => type === "quiz");
  if (!quiz) return;
  const rewritten = questions(2).map((question) => ({ ...question, text: random.uuid() }));
  await call(school, school.admin.token, "PATCH", `/admin/lessons/${quiz.id}`, { questions: rewritten });
  world.program = await call<Package>(school, school.admin.token, "GET", `/programs/${program.program.id}/package`);
  for (const device of world.devices) device.download = world.program;
}

/** A seed has restores or damage, never both: between them they can take both copies of a value. */
export async function mishap(world: World, device: SimDevice): Promise<void> {
  if (world.mishaps === "damage") return damage(world, device);
  if (world.mishaps !== "restores") return;
  if (world.backup && world.random.chance(0.6)) return restore(world, world.backup);
  if (!world.backup || world.backup.holdsEnrollments)
    world.backup = await backUp(world.school.db, world.program.program.id);
  await rewriteQuiz(world);
}
