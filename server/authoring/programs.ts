import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { ProgramChange, ProgramInput } from "@/domain/schemas/authoring";
import type { Program } from "@/domain/schemas/catalog";
import type { Page } from "@/domain/schemas/fields";
import { knownAreaIds } from "../catalog/areas";
import { programColumns, toProgram } from "../catalog/rows";
import { foldedWords, foldText } from "../catalog/words";
import type { Db } from "../db/tables";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";
import { announceProgram } from "../notifications/announcements";
import type { School } from "../school";
import { editProgram, reordered } from "./editing";

export async function createProgram(school: School, input: ProgramInput): Promise<Program> {
  const row = await school.db
    .insertInto("programs")
    .values({
      id: randomUUID(),
      title: input.title,
      foldedTitle: foldText(input.title),
      description: input.description,
      level: input.level,
      hours: input.hours,
      areaIds: JSON.stringify(await knownAreaIds(school.db, input.areaIds)),
      outcomes: JSON.stringify(input.outcomes ?? []),
      status: "draft",
      moduleOrder: "[]",
      outline: "[]",
      revision: 1,
      createdAt: school.now(),
    })
    .returning(programColumns)
    .executeTakeFirstOrThrow();
  return toProgram(row);
}

export function changeProgram(school: School, id: string, change: ProgramChange): Promise<Program> {
  return editProgram(school, id, async (trx, before) => {
    const isFirstPublication = change.status === "published" && before.publishedAt === null;
    const row = await trx
      .updateTable("programs")
      .set({
        title: change.title,
        foldedTitle: change.title && foldText(change.title),
        description: change.description,
        level: change.level,
        hours: change.hours,
        areaIds: change.areaIds && JSON.stringify(await knownAreaIds(trx, change.areaIds)),
        outcomes: change.outcomes && JSON.stringify(change.outcomes),
        status: change.status,
        moduleOrder: reordered(before.moduleOrder, change.moduleOrder),
        publishedAt: isFirstPublication ? school.now() : undefined,
      })
      .where("id", "=", id)
      .returning(programColumns)
      .executeTakeFirstOrThrow();
    if (isFirstPublication) await announceProgram(trx, id);
    return toProgram(row);
  });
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
