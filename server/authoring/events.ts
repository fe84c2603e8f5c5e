import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { AuthoredEvent, EventInput, Stamped } from "@/domain/schemas/authoring";
import type { SchoolEvent } from "@/domain/schemas/catalog";
import type { Page } from "@/domain/schemas/fields";
import { knownAreaIds } from "../catalog/areas";
import { toEvent } from "../catalog/rows";
import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";
import { readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";
import { saveChange, saveNew } from "./saving";
import { versionOf } from "./versions";

async function storeEvent(trx: Db, id: string, input: EventInput): Promise<SchoolEvent> {
  const programId = input.programId ?? null;
  const areaIds = await knownAreaIds(trx, input.areaIds);
  if (!programId && areaIds.length === 0) throw refuse(400, "invalid_input.eventAudience");
  if (programId && !(await trx.selectFrom("programs").select("id").where("id", "=", programId).executeTakeFirst())) {
    throw refuse(400, "invalid_input.eventProgram");
  }
  const startsAt = Date.parse(input.startsAt);
  const { title, place = "", description = "" } = input;
  const fields = { title, startsAt, programId, areaIds: JSON.stringify(areaIds), place, description };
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

/** The idle update locks the row, so that two changes do not undo each other. */
async function lockEvent(trx: Db, id: string): Promise<SchoolEvent | undefined> {
  const row = await trx.updateTable("events").set({ id }).where("id", "=", id).returningAll().executeTakeFirst();
  return row && toEvent(row);
}

export function addEvent(db: Db, input: Stamped<EventInput>): Promise<SchoolEvent> {
  return db.transaction().execute((trx) =>
    saveNew(trx, input, {
      versionOf: versionOf.event,
      find: (id) => lockEvent(trx, id),
      create: () => storeEvent(trx, randomUUID(), input),
      change: ({ id }) => storeEvent(trx, id, input),
    }),
  );
}

export function changeEvent(db: Db, id: string, change: Stamped<Partial<EventInput>>): Promise<SchoolEvent> {
  return db.transaction().execute(async (trx) =>
    saveChange(trx, change, found(await lockEvent(trx, id), "event"), {
      versionOf: versionOf.event,
      change: (before) => storeEvent(trx, id, { ...before, ...change }),
    }),
  );
}

function toAuthoredEvent(row: Row<"events">): AuthoredEvent {
  const event = toEvent(row);
  return { ...event, editVersion: versionOf.event(event) };
}

export async function readEvent(db: Db, id: string): Promise<AuthoredEvent> {
  return toAuthoredEvent(
    found(await db.selectFrom("events").selectAll().where("id", "=", id).executeTakeFirst(), "event"),
  );
}

export async function deleteEvent(db: Db, id: string): Promise<SchoolEvent> {
  return toEvent(found(await db.deleteFrom("events").where("id", "=", id).returningAll().executeTakeFirst(), "event"));
}

/** The latest date first, so coming events stand before past ones. */
export async function listEvents(db: Db, { cursor, limit }: PageQuery): Promise<Page<AuthoredEvent>> {
  let query = db.selectFrom("events").selectAll();
  const after = readCursor(cursor, timeAndId);
  if (after) query = query.where(sql<boolean>`("startsAt", id) < (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy("startsAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.startsAt, row.id], toAuthoredEvent);
}
