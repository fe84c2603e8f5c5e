import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";
import { canonicalEmail, EMAIL_PATTERN } from "@/domain/emailAddress";
import { createPause } from "@/domain/pause";
import { foldText } from "@/domain/search/words";
import type { Db, Tables } from "../db/tables";

const WORDS = 6;
const FOLDED_AT_ONCE = 250;

/** A condition on `users`: each word of the search is somewhere in the name or the address. */
export function matchesPerson(search: string): Expression<SqlBool> {
  const pasted = canonicalEmail(search);
  const words = EMAIL_PATTERN.test(pasted) ? [pasted] : foldText(search).split(/[\s,]+/, WORDS);
  return expressionBuilder<Tables, "users">().and(
    words.map((word) => {
      const pattern = `%${word.replace(/[%_!]/g, "!$&")}%`;
      return sql<boolean>`(users.email like ${pattern} escape '!' or users."foldedName" like ${pattern} escape '!')`;
    }),
  );
}

/** Makes the names that an earlier release stored searchable. */
export async function foldOldNames(db: Db): Promise<void> {
  const pause = createPause();
  const unfolded = db.selectFrom("users").select(["id", "displayName"]).where("foldedName", "is", null);
  for (let after = ""; ; await pause()) {
    const users = await unfolded.where("id", ">", after).orderBy("id").limit(FOLDED_AT_ONCE).execute();
    if (users.length === 0) return;
    const names = users.map(({ id, displayName }) => sql`when ${id} then ${foldText(displayName)}`);
    const ids = users.map(({ id }) => id);
    await db
      .updateTable("users")
      .set({ foldedName: sql`case id ${sql.join(names, sql` `)} end` })
      .where("id", "in", ids)
      .where("foldedName", "is", null)
      .execute();
    after = ids.at(-1)!;
  }
}
