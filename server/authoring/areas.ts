import { randomUUID } from "node:crypto";
import type { AreaChange, AreaInput, Stamped } from "@/domain/schemas/authoring";
import type { Area } from "@/domain/schemas/catalog";
import { foldText } from "@/domain/search/words";
import { areas as starterAreas } from "@/domain/texts/areas";
import { listAreas, toArea } from "../catalog/areas";
import { markCatalogChanged } from "../catalog/published";
import { toFlag } from "../db/columns";
import type { Db } from "../db/tables";
import { found, refuse } from "../http/errors";
import { word, type Wording } from "../languages/word";
import { saveNew } from "./saving";
import { versionOf } from "./versions";

/** Areas are picked from one list on one screen, so they come as one page. */
const MAX_AREAS = 200;

/** Changing the catalog's edition locks it, so two administrators cannot take one name at the same moment. */
async function lockedAreas(trx: Db): Promise<Area[]> {
  await markCatalogChanged(trx);
  return listAreas(trx);
}

const namesakeOf = (areas: Area[], name: string, id?: string): Area | undefined =>
  areas.find((area) => area.id !== id && foldText(area.name) === foldText(name));

function assertFreeName(areas: Area[], name: string, id?: string): void {
  const namesake = namesakeOf(areas, name, id);
  if (namesake) throw refuse(409, namesake.retired ? "area_exists.retired" : "area_exists");
}

async function updateArea(trx: Db, id: string, { name, icon, retired }: AreaChange): Promise<Area> {
  const row = await trx
    .updateTable("areas")
    .set({
      id,
      name,
      foldedName: name && foldText(name),
      icon,
      retired: retired === undefined ? retired : toFlag(retired),
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  return toArea(found(row, "area"));
}

export function addArea(db: Db, input: Stamped<AreaInput>): Promise<Area> {
  const { name, icon } = input;
  return db.transaction().execute(async (trx) => {
    const areas = await lockedAreas(trx);
    return saveNew<Area>(trx, input, {
      versionOf: versionOf.area,
      find: async (id) => areas.find((area) => area.id === id),
      async create() {
        if (areas.length >= MAX_AREAS) throw refuse(409, "too_many_areas", { max: MAX_AREAS });
        assertFreeName(areas, name);
        const values = { id: randomUUID(), name, foldedName: foldText(name), icon };
        return toArea(await trx.insertInto("areas").values(values).returningAll().executeTakeFirstOrThrow());
      },
      change({ id }) {
        assertFreeName(areas, name, id);
        return updateArea(trx, id, { name, icon });
      },
    });
  });
}

export function changeArea(db: Db, id: string, change: AreaChange): Promise<Area> {
  return db.transaction().execute(async (trx) => {
    const areas = await lockedAreas(trx);
    if (change.name) assertFreeName(areas, change.name, id);
    return updateArea(trx, id, change);
  });
}

/** The areas that the school started with follow its language, unless it has renamed them or uses the new name. */
export async function translateStarterAreas(trx: Db, from: Wording, to: Wording): Promise<void> {
  const areas = await lockedAreas(trx);
  for (const id of Object.keys(starterAreas) as (keyof typeof starterAreas)[]) {
    const area = areas.find((other) => other.id === id);
    const name = word(to, `areas.${id}`);
    if (!area || ![starterAreas[id], word(from, `areas.${id}`)].includes(area.name)) continue;
    if (!namesakeOf(areas, name, id)) area.name = (await updateArea(trx, id, { name })).name;
  }
}
