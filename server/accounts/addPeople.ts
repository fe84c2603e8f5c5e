import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { NewPerson } from "@/domain/schemas/accounts";
import type { Db } from "../db/tables";

export const PEOPLE_AT_ONCE = 250;

export type AddedPerson = { id: string; email: string; created: boolean };

/**
 * Gives each of up to `PEOPLE_AT_ONCE` distinct addresses an account, which lets it into a closed school. An account
 * that exists keeps a name that it has, and takes an organisation that is given. The result is in no set order.
 */
export async function addPeople(trx: Db, people: NewPerson[], now: number): Promise<AddedPerson[]> {
  if (people.length === 0) return [];
  const rows = people
    .map(({ email, displayName = "", organisation = "" }) => ({
      id: randomUUID() as string,
      email,
      displayName,
      namedAt: now,
      organisation,
      awaitsOnboarding: 1 as const,
      createdAt: now,
    }))
    // Two lists that lock their rows in the same order cannot deadlock.
    .sort((a, b) => (a.email < b.email ? -1 : 1));
  const unlessNamed = <Value>(column: string) =>
    sql<Value>`case when users."displayName" = '' then ${sql.ref(`excluded.${column}`)} else ${sql.ref(`users.${column}`)} end`;
  const stored = await trx
    .insertInto("users")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("email").doUpdateSet({
        displayName: unlessNamed("displayName"),
        namedAt: unlessNamed("namedAt"),
        awaitsOnboarding: unlessNamed("awaitsOnboarding"),
        organisation: sql`coalesce(nullif(excluded.organisation, ''), users.organisation)`,
      }),
    )
    .returning(["id", "email"])
    .execute();
  const newIds = new Set(rows.map(({ id }) => id));
  return stored.map((person) => ({ ...person, created: newIds.has(person.id) }));
}
