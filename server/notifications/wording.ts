import { notices, type NoticeCode } from "@/domain/notices";
import type { InboxItem } from "@/domain/schemas/notifications";
import { fillIn } from "@/domain/template";
import { toIso } from "../db/columns";
import type { Db, Row } from "../db/tables";
import type { NoticeSubject } from "../db/tables/notifications";
import { firstPostHidden, mayUseForum } from "../visibility/forums";

type Stored = Omit<Row<"notifications">, "subject"> & { subject?: NoticeSubject; programId?: string };
type Words = Pick<InboxItem, "title" | "body" | "code" | "params" | "date">;

/** What some notifications are about, as it is now. What is deleted, or closed to the reader, is absent. */
type Subjects = { titles: Map<string, string | undefined>; dates: Map<string, number>; programIds: Set<string> };

async function forIds<Found>(
  ids: (string | null | undefined)[],
  read: (ids: string[]) => Promise<Found[]>,
): Promise<Found[]> {
  const present = ids.flatMap((id) => id ?? []);
  return present.length > 0 ? read(present) : [];
}

async function readSubjects(db: Db, userId: string, rows: Stored[]): Promise<Subjects> {
  const threads = await forIds(
    rows.map(({ threadId }) => threadId),
    (ids) =>
      db
        .selectFrom("threads")
        .select(["id", "title", firstPostHidden()])
        .where("id", "in", ids)
        .where((eb) => mayUseForum(userId, eb.ref("forumId")))
        .execute(),
  );
  const dates = await forIds(
    rows.map(({ subject }) => subject?.id),
    (ids) =>
      db
        .selectFrom("assignments")
        .select(["id", "dueAt as date"])
        .where("id", "in", ids)
        .unionAll(db.selectFrom("events").select(["id", "startsAt as date"]).where("id", "in", ids))
        .execute(),
  );
  const programs = await forIds(
    rows.map(({ programId }) => programId),
    (ids) =>
      db
        .selectFrom("programs")
        .select("id")
        .where("id", "in", ids)
        .where((eb) => mayUseForum(userId, eb.ref("programs.id")))
        .execute(),
  );
  return {
    titles: new Map(threads.map((thread) => [thread.id, thread.firstPostHidden === 0 ? thread.title : undefined])),
    dates: new Map(dates.map(({ id, date }) => [id, date])),
    programIds: new Set(programs.map(({ id }) => id)),
  };
}

function inEnglish(code: NoticeCode, params: Words["params"] = {}): Words {
  const { title, body } = notices[code];
  return { code, params, title: fillIn(title, params), body: fillIn(body, params) };
}

function wordsFor({ category, threadId, subject, title, body }: Stored, { titles, dates }: Subjects): Words {
  if (threadId) {
    const name = titles.get(threadId);
    return name === undefined ? inEnglish("reply_untitled") : inEnglish("reply", { name });
  }
  if (!subject) return { title, body };
  const { id, date: announced, ...params } = subject;
  if (!id) return inEnglish("new_program", params);
  const kind = category === "deadlines" ? "deadline" : "event";
  const date = dates.get(id);
  if (date === undefined) return inEnglish(`${kind}_removed`, params);
  return { ...inEnglish(date === announced ? kind : `${kind}_moved`, params), date: toIso(date) };
}

/** One user's notifications, saying what is true of their subjects now. */
export async function toInboxItems(db: Db, userId: string, rows: Row<"notifications">[]): Promise<InboxItem[]> {
  const stored = rows.map((row) => ({
    ...row,
    subject: row.subject === null ? undefined : (JSON.parse(row.subject) as NoticeSubject),
    programId: /^\/program\/(.+)/.exec(row.targetRoute)?.[1],
  }));
  const subjects = await readSubjects(db, userId, stored);
  return stored.map((row) => {
    const { id, category, targetRoute, threadId, programId } = row;
    const gone = threadId ? !subjects.titles.has(threadId) : !!programId && !subjects.programIds.has(programId);
    const state = { targetGone: gone || undefined, read: row.read === 1, sentAt: toIso(row.sentAt) };
    return { id, userId, category, targetRoute, ...wordsFor(row, subjects), ...state };
  });
}
