import type { SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { GENERAL_FORUM_ID } from "@/domain/forums";
import { idSchema, type Page } from "@/domain/schemas/fields";
import type { Forum } from "@/domain/schemas/forums";
import { toIso } from "../db/columns";
import type { Db, Tables } from "../db/tables";
import { readCursor, toPage, type PageQuery } from "../http/paging";
import { isEnrolled, mayUseForum } from "../visibility/forums";
import { requireForum } from "./access";

type ForumRow = { id: string; title: string; createdAt: number; lastPostAt: number | null };

/** The list's three parts, in order: the general forum, the user's own programs, and the others. */
const GENERAL = 0;
const OWN = 1;
const OTHER = 2;
const cursorKey = z.tuple([z.int(), z.int(), idSchema]);

function programForums(db: Db): SelectQueryBuilder<Tables, "programs", ForumRow> {
  return db.selectFrom("programs").select((eb) => [
    "programs.id",
    "programs.title",
    "programs.createdAt",
    eb
      .selectFrom("threads")
      .select((thread) => thread.fn.max("lastPostAt").as("at"))
      .whereRef("forumId", "=", "programs.id")
      .as("lastPostAt"),
  ]);
}

async function generalForum(db: Db): Promise<ForumRow> {
  const { at } = await db
    .selectFrom("threads")
    .select((eb) => eb.fn.max("lastPostAt").as("at"))
    .where("forumId", "=", GENERAL_FORUM_ID)
    .executeTakeFirstOrThrow();
  return { id: GENERAL_FORUM_ID, title: "General", createdAt: 0, lastPostAt: at };
}

function toForum({ id, title, lastPostAt }: ForumRow): Forum {
  return {
    id,
    title,
    programId: id === GENERAL_FORUM_ID ? undefined : id,
    lastPostAt: lastPostAt === null ? undefined : toIso(lastPostAt),
  };
}

export async function readForum(db: Db, userId: string, id: string): Promise<Forum> {
  if (id === GENERAL_FORUM_ID) return toForum(await generalForum(db));
  await requireForum(db, userId, id);
  return toForum(await programForums(db).where("programs.id", "=", id).executeTakeFirstOrThrow());
}

export async function listForums(db: Db, userId: string, { cursor, limit }: PageQuery): Promise<Page<Forum>> {
  const after = readCursor(cursor, cursorKey);
  const rows = after ? [] : [{ ...(await generalForum(db)), part: GENERAL }];
  const programs = programForums(db).orderBy("programs.createdAt", "desc").orderBy("programs.id", "desc");
  const ownIds = db.selectFrom("enrollments").select("programId").where("userId", "=", userId);
  const parts = [
    [OWN, programs.where("programs.id", "in", ownIds).where((eb) => isEnrolled(userId, eb.ref("programs.id")))],
    [
      OTHER,
      programs
        .where((eb) => eb.not(isEnrolled(userId, eb.ref("programs.id"))))
        .where((eb) => mayUseForum(userId, eb.ref("programs.id"))),
    ],
  ] as const;

  for (const [part, query] of parts) {
    if (rows.length > limit || (after && after[0] > part)) continue;
    const rest =
      after?.[0] === part
        ? query.where((eb) => eb(eb.refTuple("programs.createdAt", "programs.id"), "<", eb.tuple(after[1], after[2])))
        : query;
    for (const row of await rest.limit(limit + 1 - rows.length).execute()) rows.push({ ...row, part });
  }
  return toPage(rows, limit, ({ part, createdAt, id }) => [part, createdAt, id], toForum);
}
