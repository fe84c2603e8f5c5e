import type { SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { EDIT_WINDOW_MS, FIRST_POSITION, removedTitles } from "@/domain/forums";
import type { Page } from "@/domain/schemas/fields";
import type { Post, Thread } from "@/domain/schemas/forums";
import { toIso, type Flag } from "../db/columns";
import type { Db, Row, Tables } from "../db/tables";
import { found } from "../http/errors";
import { pageQuery, readCursor, timeAndId, toPage, type PageQuery } from "../http/paging";
import type { School } from "../school";
import { firstPostHidden, mayUseForum } from "../visibility/forums";
import { requireForum } from "./access";

const FORMER_USER = "Former user";

type ThreadRow = Row<"threads"> & { authorName: string | null; firstPostHidden: Flag | null };
type PostRow = Row<"posts"> & {
  authorName: string | null;
  title: string;
  fileName: string | null;
  mime: string | null;
  sizeBytes: number | null;
  lessonProgramId: string | null;
  lessonTitle: string | null;
};

export const postsQuery = pageQuery.extend({ order: z.enum(["oldest", "newest"]).default("oldest") });

function selectThreads(db: Db): SelectQueryBuilder<Tables, "threads", ThreadRow> {
  return db
    .selectFrom("threads")
    .selectAll("threads")
    .select(firstPostHidden())
    .select((eb) =>
      eb.selectFrom("users").select("displayName").whereRef("users.id", "=", "authorId").as("authorName"),
    );
}

function toThread(row: ThreadRow): Thread {
  const { id, forumId, authorId, postCount } = row;
  const titleRemoved = row.firstPostHidden === null ? "deleted" : row.firstPostHidden ? "hidden" : undefined;
  return {
    id,
    forumId,
    authorId,
    authorName: titleRemoved === "deleted" ? "" : (row.authorName ?? FORMER_USER),
    title: titleRemoved ? removedTitles[titleRemoved] : row.title,
    titleRemoved,
    locked: !!row.locked,
    lastPostAt: toIso(row.lastPostAt),
    postCount,
  };
}

/** It checks no access: the caller does. */
export async function findThread(db: Db, threadId: string): Promise<Thread | undefined> {
  const row = await selectThreads(db).where("threads.id", "=", threadId).executeTakeFirst();
  return row && toThread(row);
}

export async function readThread(db: Db, userId: string, threadId: string): Promise<Thread> {
  const row = await selectThreads(db)
    .where("threads.id", "=", threadId)
    .where((eb) => mayUseForum(userId, eb.ref("forumId")))
    .executeTakeFirst();
  return toThread(found(row, "thread"));
}

export async function listThreads(db: Db, userId: string, forumId: string, page: PageQuery): Promise<Page<Thread>> {
  await requireForum(db, userId, forumId);
  const after = readCursor(page.cursor, timeAndId);
  let query = selectThreads(db).where("forumId", "=", forumId);
  if (after) query = query.where((eb) => eb(eb.refTuple("lastPostAt", "threads.id"), "<", eb.tuple(...after)));
  const rows = await query
    .orderBy("lastPostAt", "desc")
    .orderBy("threads.id", "desc")
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page.limit, ({ lastPostAt, id }) => [lastPostAt, id], toThread);
}

/** A linked lesson is named only while every reader of the forum may see its program. */
function selectPosts(db: Db): SelectQueryBuilder<Tables, "posts", PostRow> {
  return db
    .selectFrom("posts")
    .innerJoin("threads", "threads.id", "posts.threadId")
    .leftJoin("users", "users.id", "posts.authorId")
    .leftJoin("mediaFiles", "mediaFiles.path", "posts.attachmentPath")
    .leftJoin("lessons", (join) => join.onRef("lessons.id", "=", "posts.lessonId").on("lessons.deletedAt", "is", null))
    .leftJoin("programs", (join) =>
      join
        .onRef("programs.id", "=", "lessons.programId")
        .on((eb) => eb.or([eb("programs.status", "=", "published"), eb("programs.id", "=", eb.ref("forumId"))])),
    )
    .leftJoin("lessonVersions", (join) =>
      join.onRef("lessonVersions.lessonId", "=", "lessons.id").onRef("lessonVersions.version", "=", "lessons.version"),
    )
    .selectAll("posts")
    .select(["users.displayName as authorName", "mediaFiles.name as fileName", "mime", "sizeBytes"])
    .select(["threads.title", "programs.id as lessonProgramId", "lessonVersions.title as lessonTitle"]);
}

/** Every post leaves the server through here, and a hidden one leaves without its content, whoever asks. */
function toPost(row: PostRow, now: number): Post {
  const { id, threadId, position, authorId, fileName: name, mime, sizeBytes, lessonProgramId, lessonTitle } = row;
  const authorName = row.authorName ?? FORMER_USER;
  const frame = { id, threadId, position, authorId, authorName, createdAt: toIso(row.createdAt) };
  if (row.hidden) return { ...frame, hidden: true, editable: false, body: "" };
  return {
    ...frame,
    hidden: false,
    editable: now - row.createdAt <= EDIT_WINDOW_MS,
    title: position === FIRST_POSITION ? row.title : undefined,
    body: row.body,
    editedAt: row.editedAt === null ? undefined : toIso(row.editedAt),
    attachmentPath: row.attachmentPath ?? undefined,
    attachment: name !== null && mime && sizeBytes ? { name, mime, sizeBytes } : undefined,
    lessonId: row.lessonId ?? undefined,
    lesson: lessonProgramId && lessonTitle ? { programId: lessonProgramId, title: lessonTitle } : undefined,
  };
}

/** It checks no access: the caller does. */
export async function findPost(db: Db, postId: string, now: number): Promise<Post | undefined> {
  const row = await selectPosts(db).where("posts.id", "=", postId).executeTakeFirst();
  return row && toPost(row, now);
}

export async function listPosts(
  { db, now }: School,
  userId: string,
  threadId: string,
  { cursor, limit, order }: z.infer<typeof postsQuery>,
): Promise<Page<Post>> {
  await readThread(db, userId, threadId);
  const after = readCursor(cursor, z.int32());
  let query = selectPosts(db).where("posts.threadId", "=", threadId);
  if (after !== undefined) query = query.where("position", order === "oldest" ? ">" : "<", after);
  const rows = await query
    .orderBy("position", order === "oldest" ? "asc" : "desc")
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => row.position,
    (row) => toPost(row, now()),
  );
}
