import type { SaveStamp } from "@/domain/schemas/authoring";
import type { Db, Row } from "../db/tables";
import { refuse } from "../http/errors";

type Identified = { id: string };

type Editing<Item> = { versionOf(item: Item): string; change(before: Item): Promise<Item> };

type Creating<Item> = Editing<Item> & {
  /** The item, locked, unless it has been deleted. */
  find(id: string): Promise<Item | undefined>;
  create(): Promise<Item>;
};

/** Locks the form's row, so that a save waits for the one that it repeats. */
async function lockEdit(trx: Db, { editId }: SaveStamp): Promise<Row<"edits"> | undefined> {
  if (!editId) return undefined;
  return trx
    .insertInto("edits")
    .values({ id: editId })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ id: editId }))
    .returningAll()
    .executeTakeFirst();
}

/** The item must be as the form read it, or as the form itself left it in a save whose reply may have been lost. */
function checkUnchanged(id: string, current: string, { baseVersion }: SaveStamp, last?: Row<"edits">): void {
  if (current !== baseVersion && current !== last?.version) throw refuse(409, "edit_conflict", { id });
}

async function noteSave<Item extends Identified>(
  trx: Db,
  { editId }: SaveStamp,
  item: Item,
  versionOf: (item: Item) => string,
): Promise<Item> {
  if (editId) {
    await trx
      .updateTable("edits")
      .set({ itemId: item.id, version: versionOf(item) })
      .where("id", "=", editId)
      .execute();
  }
  return item;
}

/** Changes an item that the transaction has locked. With a `baseVersion`, it never overwrites someone else's change. */
export async function saveChange<Item extends Identified>(
  trx: Db,
  stamp: SaveStamp,
  before: Item,
  { versionOf, change }: Editing<Item>,
): Promise<Item> {
  const last = await lockEdit(trx, stamp);
  if (stamp.baseVersion) checkUnchanged(before.id, versionOf(before), stamp, last);
  return noteSave(trx, stamp, await change(before), versionOf);
}

/** Creates an item. With an `editId` that has already created one, it changes that item instead. */
export async function saveNew<Item extends Identified>(
  trx: Db,
  stamp: SaveStamp,
  { versionOf, find, create, change }: Creating<Item>,
): Promise<Item> {
  const last = await lockEdit(trx, stamp);
  const created = last?.itemId ? await find(last.itemId) : undefined;
  if (created) checkUnchanged(created.id, versionOf(created), stamp, last);
  return noteSave(trx, stamp, await (created ? change(created) : create()), versionOf);
}
