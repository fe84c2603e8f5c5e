import type { Area } from "@/domain/schemas/catalog";
import type { Db } from "../db/tables";
import { refuse } from "../http/errors";

export function listAreas(db: Db): Promise<Area[]> {
  return db.selectFrom("areas").select(["id", "name"]).orderBy("foldedName").execute();
}

/** The ids without repeats. An unknown one is refused. */
export async function knownAreaIds(db: Db, areaIds: string[]): Promise<string[]> {
  const known = new Set((await listAreas(db)).map((area) => area.id));
  const unknown = areaIds.find((id) => !known.has(id));
  if (unknown) throw refuse(400, "invalid_input.areaUnknown", { id: unknown });
  return [...new Set(areaIds)];
}
