import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Person, RoleChange } from "@/domain/schemas/administration";
import { paragraphs, type Page } from "@/domain/schemas/fields";
import { toFlag } from "../db/columns";
import type { Db, Row } from "../db/tables";
import { found, refuse } from "../http/errors";
import { pageQuery, readCursor, toPage } from "../http/paging";
import type { School } from "../school";

const EMAIL_CHARS = 254;
const emailKey = paragraphs(EMAIL_CHARS).toLowerCase();

export const emailSearchQuery = pageQuery.extend({
  q: emailKey.default("").describe("The start of an e-mail address"),
});
export type EmailSearch = z.infer<typeof emailSearchQuery>;

const personColumns = ["id", "email", "displayName", "role", "isModerator"] as const;

function toPerson(row: Pick<Row<"users">, (typeof personColumns)[number]>): Person {
  return { ...row, isModerator: row.isModerator === 1 };
}

/**
 * The users on this page of a search ordered by e-mail address. The range is there because LIKE uses no index.
 * Addresses are lower-case ASCII, and a run of z ends the range whether or not the collation counts punctuation.
 */
export function emailPage({ q, cursor }: EmailSearch): RawBuilder<boolean> {
  const after = readCursor(cursor, emailKey);
  const from = after === undefined ? sql`email >= ${q}` : sql`email > ${after}`;
  if (q === "") return sql`${from}`;
  const pattern = `${q.replace(/[%_!]/g, "!$&")}%`;
  return sql`${from} and email <= ${q + "z".repeat(EMAIL_CHARS)} and email like ${pattern} escape '!'`;
}

export async function findPeople(db: Db, search: EmailSearch & { role?: Person["role"] }): Promise<Page<Person>> {
  let people = db.selectFrom("users").select(personColumns).where(emailPage(search));
  if (search.role) people = people.where("role", "=", search.role);
  const rows = await people
    .orderBy("email")
    .limit(search.limit + 1)
    .execute();
  return toPage(rows, search.limit, (row) => row.email, toPerson);
}

export function changeRole({ db, settings }: School, userId: string, change: RoleChange): Promise<Person> {
  return db.transaction().execute(async (trx) => {
    // One change at a time: two administrators demoting each other would each still see the other.
    await trx
      .insertInto("facts")
      .values({ name: "roleLock", value: "" })
      .onConflict((conflict) => conflict.column("name").doUpdateSet({ value: "" }))
      .execute();

    const user = trx.selectFrom("users").select(personColumns).where("id", "=", userId);
    const before = toPerson(found(await user.executeTakeFirst(), "account"));
    const role = change.role ?? before.role;
    const isModerator = change.isModerator ?? (role === "admin" && before.isModerator);

    if (isModerator && role !== "admin") throw refuse(400, "invalid_input.moderator");
    if (!isModerator && settings.ADMIN_EMAILS.includes(before.email)) {
      throw refuse(409, "listed_administrator");
    }
    if (before.role === "admin" && role !== "admin") await assertAnotherAdministrator(trx, userId);

    await trx
      .updateTable("users")
      .set({ role, isModerator: toFlag(isModerator) })
      .where("id", "=", userId)
      .execute();
    return { ...before, role, isModerator };
  });
}

async function assertAnotherAdministrator(db: Db, userId: string): Promise<void> {
  const others = db.selectFrom("users").select("id").where("role", "=", "admin").where("id", "<>", userId);
  if (await others.limit(1).executeTakeFirst()) return;
  throw refuse(409, "last_administrator");
}
