import { sql } from "kysely";
import type { ProgramChange, ProgramInput, Stamped } from "@/domain/schemas/authoring";
import type { Program } from "@/domain/schemas/catalog";
import type { Page } from "@/domain/schemas/fields";
import { foldedWords, foldText } from "@/domain/search/words";
import { knownAreaIds } from "../catalog/areas";
import { programColumns, toProgram } from "../catalog/rows";
import { newProgramId } from "../certificates/spokenIds";
import type { Db, Row } from "../db/tables";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";
import { announceProgram } from "../notifications/announcements";
import type { School } from "../school";
import { editProgram, editProgramIn } from "./editing";
import { reordered } from "./order";
import { saveChange, saveNew } from "./saving";
import { versionOf } from "./versions";

async function insertProgram(trx: Db, input: ProgramInput, now: number): Promise<Program> {
  const row = await trx
    .insertInto("programs")
    .values({
      id: newProgramId(),
      title: input.title,
      foldedTitle: foldText(input.title),
      description: input.description,
      markdown: 1,
      level: input.level,
      hours: input.hours,
      areaIds: JSON.stringify(await knownAreaIds(trx, input.areaIds)),
      outcomes: JSON.stringify(input.outcomes ?? []),
      status: "draft",
      moduleOrder: "[]",
      outline: "[]",
      revision: 1,
      createdAt: now,
    })
    .returning(programColumns)
    .executeTakeFirstOrThrow();
  return toProgram(row);
}

async function updateProgram(trx: Db, before: Row<"programs">, change: ProgramChange, now: number): Promise<Program> {
  const { id } = before;
  const isFirstPublication = change.status === "published" && before.publishedAt === null;
  const row = await trx
    .updateTable("programs")
    .set({
      title: change.title,
      foldedTitle: change.title && foldText(change.title),
      description: change.description,
      markdown: (change.description ?? before.description) === before.description ? undefined : 1,
      level: change.level,
      hours: change.hours,
      areaIds: change.areaIds && JSON.stringify(await knownAreaIds(trx, change.areaIds)),
      outcomes: change.outcomes && JSON.stringify(change.outcomes),
      status: change.status,
      moduleOrder: JSON.stringify(reordered(JSON.parse(before.moduleOrder), change.moduleOrder)),
      publishedAt: isFirstPublication ? now : undefined,
    })
    .where("id", "=", id)
    .returning(programColumns)
    .executeTakeFirstOrThrow();
  if (isFirstPublication) await announceProgram(trx, id);
  return toProgram(row);
}

export function createProgram(school: School, input: Stamped<ProgramInput>): Promise<Program> {
  return school.db.transaction().execute((trx) =>
    saveNew(trx, input, {
      versionOf: versionOf.program,
      async find(id) {
        // The idle update locks the row.
        const row = await trx
          .updateTable("programs")
          .set({ id })
          .where("id", "=", id)
          .returning(programColumns)
          .executeTakeFirst();
        return row && toProgram(row);
      },
      create: () => insertProgram(trx, input, school.now()),
      change: ({ id }) =>
        editProgramIn(trx, school, id, (_, before) =>
          updateProgram(trx, before, { outcomes: [], ...input }, school.now()),
        ),
    }),
  );
}

export function changeProgram(school: School, id: string, change: Stamped<ProgramChange>): Promise<Program> {
  return editProgram(school, id, (trx, before) =>
    saveChange(trx, change, toProgram(before), {
      versionOf: versionOf.program,
      change: () => updateProgram(trx, before, change, school.now()),
    }),
  );
}

/** Programs of every status, last created first. `q` searches the titles. */
export async function listPrograms(
  db: Db,
  { cursor, limit, q = "" }: PageQuery & { q?: string },
): Promise<Page<Program>> {
  let query = db.selectFrom("programs").select([...programColumns, "createdAt"]);
  const after = readCursor(cursor, timeAndId);
  if (after) query = query.where(sql<boolean>`("createdAt", id) < (${after[0]}, ${after[1]})`);
  // A folded word has only letters and digits, so it holds no wildcard.
  for (const word of foldedWords(q)) query = query.where("foldedTitle", "like", `%${word}%`);
  const rows = await query
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id], toProgram);
}
