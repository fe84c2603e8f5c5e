import type { Area } from "@/domain/schemas/catalog";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";

export function toArea({ id, name, icon, retired }: Row<"areas">): Area {
  return { id, name, icon: icon ?? undefined, retired: retired === 1 || undefined };
}

/** Retired ones too: programs and people keep them. */
export async function listAreas(db: Db): Promise<Area[]> {
  return (await db.selectFrom("areas").selectAll().orderBy("foldedName").execute()).map(toArea);
}

/** The ids without repeats. An unknown one is refused. */
export async function knownAreaIds(db: Db, areaIds: string[]): Promise<string[]> {
  const known = new Set((await listAreas(db)).map((area) => area.id));
  const unknown = areaIds.find((id) => !known.has(id));
  if (unknown) throw refuse(400, "invalid_input.areaUnknown", { id: unknown });
  return [...new Set(areaIds)];
}
