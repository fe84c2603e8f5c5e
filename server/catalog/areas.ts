import { randomUUID } from "node:crypto";
import type { Area } from "@/domain/schemas/catalog";
import type { Db } from "../db/tables";
import { ApiError, invalid } from "../http/errors";
import { foldText } from "./words";

/** Areas are picked from one list on one screen, so they come as one page. */
const MAX_AREAS = 200;

export function listAreas(db: Db): Promise<Area[]> {
  return db.selectFrom("areas").select(["id", "name"]).orderBy("foldedName").execute();
}

/** The ids without repeats. An unknown one is refused. */
export async function knownAreaIds(db: Db, areaIds: string[]): Promise<string[]> {
  const known = new Set((await listAreas(db)).map((area) => area.id));
  const unknown = areaIds.find((id) => !known.has(id));
  if (unknown) throw invalid(`areaIds: There is no area with the id ${unknown}.`);
  return [...new Set(areaIds)];
}

export async function addArea(db: Db, name: string): Promise<Area> {
  if ((await listAreas(db)).length >= MAX_AREAS) {
    throw new ApiError(409, "too_many_areas", `A school can have at most ${MAX_AREAS} areas.`);
  }
  const area = await db
    .insertInto("areas")
    .values({ id: randomUUID(), name, foldedName: foldText(name) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(["id", "name"])
    .executeTakeFirst();
  if (!area) throw new ApiError(409, "area_exists", "An area with this name already exists.");
  return area;
}
