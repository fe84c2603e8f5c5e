import { randomUUID } from "node:crypto";
import type { AreaInput, Stamped } from "@/domain/schemas/authoring";
import type { Area } from "@/domain/schemas/catalog";
import { foldText } from "@/domain/search/words";
import { listAreas } from "../catalog/areas";
import { markCatalogChanged } from "../catalog/published";
import type { Db } from "../db/tables";
import { refuse } from "../http/errors";
import { saveNew } from "./saving";
import { versionOf } from "./versions";

/** Areas are picked from one list on one screen, so they come as one page. */
const MAX_AREAS = 200;

export function addArea(db: Db, input: Stamped<AreaInput>): Promise<Area> {
  const { name } = input;
  const foldedName = foldText(name);
  return db.transaction().execute((trx) =>
    saveNew<Area>(trx, input, {
      versionOf: versionOf.area,
      find: (id) => trx.selectFrom("areas").select(["id", "name"]).where("id", "=", id).executeTakeFirst(),
      async create() {
        if ((await listAreas(trx)).length >= MAX_AREAS) throw refuse(409, "too_many_areas", { max: MAX_AREAS });
        const area = await trx
          .insertInto("areas")
          .values({ id: randomUUID(), name, foldedName })
          .onConflict((conflict) => conflict.doNothing())
          .returning(["id", "name"])
          .executeTakeFirst();
        if (!area) throw refuse(409, "area_exists");
        return area;
      },
      async change({ id }) {
        const namesake = await trx
          .selectFrom("areas")
          .select("id")
          .where("foldedName", "=", foldedName)
          .executeTakeFirst();
        if (namesake && namesake.id !== id) throw refuse(409, "area_exists");
        await trx.updateTable("areas").set({ name, foldedName }).where("id", "=", id).execute();
        await markCatalogChanged(trx);
        return { id, name };
      },
    }),
  );
}
