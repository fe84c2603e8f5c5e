import { z } from "zod";
import type { Organisation, Person, PersonRecord } from "@/domain/schemas/administration";
import { paragraphs, type Page } from "@/domain/schemas/fields";
import { matchesPerson } from "../accounts/nameSearch";
import { toEnrollment } from "../catalog/rows";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import { found } from "../http/errors";
import { pageQuery, readCursor, toPage, type PageQuery } from "../http/paging";

/** A text that a query compares, or that a cursor holds. */
export const textKey = paragraphs(254);

export const personSearchQuery = pageQuery.extend({
  q: textKey.default("").describe("Words, each any part of a name or an e-mail address. Case and accents are ignored."),
});
export type PersonSearch = z.infer<typeof personSearchQuery>;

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

export async function findPeople(db: Db, search: PersonSearch & { role?: Person["role"] }): Promise<Page<Person>> {
  let people = db.selectFrom("users").selectAll();
  people = people.where("email", ">", readCursor(search.cursor, textKey) ?? "");
  if (search.q) people = people.where(matchesPerson(search.q));
  if (search.role) people = people.where("role", "=", search.role);
  const rows = await people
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

export async function listOrganisations(db: Db, page: PageQuery): Promise<Page<Organisation>> {
  const rows = await db
    .selectFrom("users")
    .select("organisation")
    .distinct()
    .where("organisation", ">", readCursor(page.cursor, textKey) ?? "")
    .orderBy("organisation")
    .limit(page.limit + 1)
    .execute();
  return toPage(
    rows,
    page.limit,
    (row) => row.organisation,
    (row) => ({ name: row.organisation }),
  );
}
