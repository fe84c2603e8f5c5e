import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { EventInput } from "@/domain/schemas/authoring";
import type { SchoolEvent } from "@/domain/schemas/catalog";
import type { Page } from "@/domain/schemas/fields";
import { knownAreaIds } from "../catalog/areas";
import { toEvent } from "../catalog/rows";
import type { Db } from "../db/tables";
import { found, invalid } from "../http/errors";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";

async function storeEvent(trx: Db, id: string, input: EventInput): Promise<SchoolEvent> {
  const programId = input.programId ?? null;
  const areaIds = await knownAreaIds(trx, input.areaIds);
  if (!programId && areaIds.length === 0)
    throw invalid("areaIds: Choose an area or a program, or nobody will see the event.");
  if (programId && !(await trx.selectFrom("programs").select("id").where("id", "=", programId).executeTakeFirst())) {
    throw invalid("programId: There is no such program.");
  }
  const startsAt = Date.parse(input.startsAt);
  const fields = { title: input.title, startsAt, programId, areaIds: JSON.stringify(areaIds) };
  await trx
    .insertInto("events")
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
    .execute();
  await trx.deleteFrom("eventAreas").where("eventId", "=", id).execute();
  if (areaIds.length > 0)
    await trx
      .insertInto("eventAreas")
      .values(areaIds.map((areaId) => ({ areaId, eventId: id })))
      .execute();
  return toEvent({ id, ...fields });
}

export function addEvent(db: Db, input: EventInput): Promise<SchoolEvent> {
  return db.transaction().execute((trx) => storeEvent(trx, randomUUID(), input));
}

export function changeEvent(db: Db, id: string, change: Partial<EventInput>): Promise<SchoolEvent> {
  return db.transaction().execute(async (trx) => {
    // The idle update locks the row, so that two changes do not undo each other.
    const row = await trx
      .updateTable("events")
      .set((event) => ({ title: event.ref("title") }))
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirst();
    return storeEvent(trx, id, { ...toEvent(found(row, "event")), ...change });
  });
}

export async function deleteEvent(db: Db, id: string): Promise<SchoolEvent> {
  return toEvent(found(await db.deleteFrom("events").where("id", "=", id).returningAll().executeTakeFirst(), "event"));
}

/** The latest date first, so coming events stand before past ones. */
export async function listEvents(db: Db, { cursor, limit }: PageQuery): Promise<Page<SchoolEvent>> {
  let query = db.selectFrom("events").selectAll();
  const after = readCursor(cursor, timeAndId);
  if (after) query = query.where(sql<boolean>`("startsAt", id) < (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy("startsAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.startsAt, row.id], toEvent);
}
