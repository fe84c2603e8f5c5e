import type { SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { createPause } from "@/domain/pause";
import { paragraphs, type Page } from "@/domain/schemas/fields";
import type { Tables } from "../db/tables";
import { pageQuery, readCursor, toPage } from "../http/paging";
import type { School } from "../school";
import { createPeopleIndex, wordsOf, type Listed, type PeopleIndex } from "./peopleIndex";

/** A text that a query compares, or that a cursor holds. */
export const textKey = paragraphs(254);

export const personSearchQuery = pageQuery.extend({
  q: textKey.default("").describe("Words, each any part of a name or an e-mail address. Case and accents are ignored."),
});
export type PersonSearch = z.infer<typeof personSearchQuery>;

/** A page of the rows of `scope` whose person matches, in the order of their addresses. */
export type SearchPeople = <Table extends keyof Tables, Row extends { userId: string }>(
  scope: SelectQueryBuilder<Tables, Table, Row>,
  search: PersonSearch,
) => Promise<Page<Row>>;

/** Covers a transaction that commits late, and the difference between two instances' clocks. */
const LATE_MS = 60_000;
/** Starting afresh drops deleted people, and finds any that a clock which was set back has hidden. */
const KEPT_MS = 3_600_000;
const READ_AT_ONCE = 1_000;
const CHECKED_AT_ONCE = 500;
/** A scope up to this size is quicker to read whole than to check many matches against. */
const SMALL_SCOPE = 2_000;

/** The index in memory, with whatever any instance has written since it was last used. */
function watchPeople({ db, now }: School): () => Promise<PeopleIndex> {
  let known: { index: PeopleIndex; builtAt: number; readFrom: number } | undefined;
  let turn: Promise<unknown> = Promise.resolve();

  async function catchUp(): Promise<PeopleIndex> {
    const startedAt = now();
    if (!known || Math.abs(startedAt - known.builtAt) > KEPT_MS) {
      known = { index: createPeopleIndex(), builtAt: startedAt, readFrom: 0 };
    }
    const pause = createPause();
    for (let last = { namedAt: known.readFrom, id: "" }; ; await pause()) {
      const users = await db
        .selectFrom("users")
        .select(["id", "email", "displayName", "namedAt"])
        .where((row) => row(row.refTuple("namedAt", "id"), ">", row.tuple(last.namedAt, last.id)))
        .orderBy("namedAt")
        .orderBy("id")
        .limit(READ_AT_ONCE)
        .execute();
      users.forEach(known.index.put);
      if (users.length < READ_AT_ONCE) break;
      last = users.at(-1)!;
    }
    known.readFrom = startedAt - LATE_MS;
    return known.index;
  }

  return () => (turn = turn.then(catchUp, catchUp));
}

export function createPeopleSearch(school: School): SearchPeople {
  const currentIndex = watchPeople(school);
  return async (scope, { q, cursor, limit }) => {
    type Row = Awaited<ReturnType<typeof scope.execute>>[number];
    const needles = { words: wordsOf(q), after: readCursor(cursor, textKey) ?? "" };
    const index = await currentIndex();
    const aliased = scope.$castTo<{ userId: string }>().as("scope");
    // A cross join keeps SQLite to this order. It would otherwise read all of a program's learners.
    const rowsOf = (ids: string[]) =>
      school.db
        .selectFrom("users as wanted")
        .crossJoin(aliased)
        .whereRef("userId", "=", "wanted.id")
        .where("wanted.id", "in", ids);

    /** The database has the last word, since the index knows neither the scope nor who has been deleted. */
    async function inScope(people: Listed[]): Promise<Listed[]> {
      if (people.length === 0) return [];
      const ids = people.map(({ id }) => id);
      const present = await rowsOf(ids).select("userId").execute();
      const kept = new Set(present.map(({ userId }) => userId));
      return people.filter(({ id }) => kept.has(id));
    }

    async function findMatches(): Promise<Listed[]> {
      let candidates = index.find(needles, limit + 1);
      const matches = await inScope(candidates);
      if (matches.length > limit || candidates.length <= limit) return matches;

      const everyone = await school.db.selectFrom(aliased).select("userId").limit(SMALL_SCOPE).execute();
      const ids = everyone.map(({ userId }) => userId);
      if (ids.length < SMALL_SCOPE) return index.findAmong(ids, needles);
      for (const pause = createPause(); matches.length <= limit && candidates.length > 0; await pause()) {
        candidates = index.find({ ...needles, after: candidates.at(-1)!.email }, CHECKED_AT_ONCE);
        matches.push(...(await inScope(candidates)));
      }
      return matches;
    }

    const { items: ids, next } = toPage(
      await findMatches(),
      limit,
      ({ email }) => email,
      ({ id }) => id,
    );
    const found = ids.length > 0 ? await rowsOf(ids).selectAll("scope").$castTo<Row>().execute() : [];
    return { items: found.sort((a, b) => ids.indexOf(a.userId) - ids.indexOf(b.userId)), next };
  };
}
