import { sql } from "kysely";
import type { Organisation, Person, PersonRecord } from "@/domain/schemas/administration";
import type { Page } from "@/domain/schemas/fields";
import { toEnrollment } from "../catalog/rows";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import { readCursor, toPage, type PageQuery } from "../http/paging";
import { textKey, type PersonSearch, type SearchPeople } from "./peopleSearch";

export function toPerson(user: Row<"users">): Person {
  const { id, email, displayName, organisation, role } = user;
  return {
    id,
    email,
    displayName,
    organisation,
    role,
    isModerator: user.isModerator === 1,
    suspended: user.suspendedAt !== null,
  };
}

export async function findPeople(
  db: Db,
  searchPeople: SearchPeople,
  search: PersonSearch & { role?: Person["role"] },
): Promise<Page<Person>> {
  let people = db.selectFrom("users").selectAll();
  if (search.role) people = people.where("role", "=", search.role);
  if (search.q) {
    const { items, next } = await searchPeople(people.select("id as userId"), search);
    return { items: items.map(toPerson), next };
  }
  const rows = await people
    .where("email", ">", readCursor(search.cursor, textKey) ?? "")
    .orderBy("email")
    .limit(search.limit + 1)
    .execute();
  return toPage(rows, search.limit, (row) => row.email, toPerson);
}

export async function readPerson(db: Db, userId: string): Promise<PersonRecord> {
  const user = found(await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst(), "account");
  const device = await db.selectFrom("devices").select("deviceId").where("userId", "=", userId).limit(1).execute();
  const enrollments = await db
    .selectFrom("enrollments")
    .innerJoin("programs", "programs.id", "programId")
    .selectAll("enrollments")
    .select("title")
    .where("userId", "=", userId)
    .orderBy("startedAt", "desc")
    .execute();
  return {
    ...toPerson(user),
    createdAt: toIso(user.createdAt),
    hasSignedIn: device.length > 0,
    enrollments: enrollments.map((row) => ({ ...toEnrollment(row), programTitle: row.title })),
  };
}

/** It steps from one name to the next in the index, where `distinct` would read every person. */
export async function listOrganisations(db: Db, page: PageQuery): Promise<Page<Organisation>> {
  const { rows } = await sql<Organisation>`
    with recursive names (name) as (
      select min(organisation) from users where organisation > ${readCursor(page.cursor, textKey) ?? ""}
      union all
      select (select min(organisation) from users where organisation > name) from names where name is not null
    )
    select name from names where name is not null limit ${page.limit + 1}`.execute(db);
  return toPage(
    rows,
    page.limit,
    (row) => row.name,
    (row) => row,
  );
}
