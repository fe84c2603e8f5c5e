import { sql } from "kysely";
import { createPause } from "@/domain/pause";
import { toIso } from "../db/columns";
import type { Db, Row, Tables } from "../db/tables";
import { firstPostHidden } from "../visibility/forums";

type Column<Table extends keyof Tables> = keyof Row<Table> & string;
type Fields = Record<string, unknown>;

type Part = {
  [Table in keyof Tables]: {
    table: Table;
    /** The column that names her. */
    owner: Column<Table>;
    /** Unique among her rows, to read them in pages. */
    key: Column<Table>;
    /** Secrets, the server's own bookkeeping, and other people. */
    without?: Column<Table>[];
    json?: Column<Table>[];
  };
}[keyof Tables];

const ROWS_AT_ONCE = 100;
const TIME_COLUMN = /^at$|At$/;

/** Every column is exported unless it is named here, so one that is added later is not forgotten. */
export const exportedParts: Record<string, Part> = {
  profile: {
    table: "users",
    owner: "id",
    key: "id",
    without: ["namedAt"],
    json: ["areaIds", "goals", "pushTokens"],
  },
  devices: { table: "devices", owner: "userId", key: "deviceId" },
  sessions: { table: "sessions", owner: "userId", key: "tokenHash", without: ["tokenHash"] },
  passkeys: { table: "passkeys", owner: "userId", key: "id" },
  enrollments: {
    table: "enrollments",
    owner: "userId",
    key: "programId",
    without: ["stamp", "startStamp"],
    json: ["extraAttempts"],
  },
  lessonProgress: {
    table: "lessonProgress",
    owner: "userId",
    key: "lessonId",
    without: ["stamp"],
    json: ["watched", "reflections", "scos"],
  },
  quizAttempts: { table: "quizAttempts", owner: "userId", key: "id", without: ["stamp"], json: ["answers"] },
  certificates: { table: "certificates", owner: "userId", key: "id" },
  threads: { table: "threads", owner: "authorId", key: "id" },
  posts: { table: "posts", owner: "authorId", key: "id" },
  uploads: { table: "mediaFiles", owner: "uploaderId", key: "path", without: ["path", "sha256", "blocks", "checked"] },
  notifications: { table: "notifications", owner: "userId", key: "id", json: ["subject"] },
  skippedReminders: { table: "skippedReminders", owner: "userId", key: "noticeId" },
  changesByAdministrators: {
    table: "auditEntries",
    owner: "subjectId",
    key: "id",
    without: ["place", "actorId"],
    json: ["params"],
  },
  changesAsAdministrator: {
    table: "auditEntries",
    owner: "actorId",
    key: "id",
    without: ["place", "subjectId"],
    json: ["params"],
  },
};

/** What a moderator has hidden leaves the server for nobody, its author included. */
function withoutHiddenText({ firstPostHidden, ...row }: Fields): Fields {
  if (row.hidden) return { ...row, body: "", attachmentPath: null };
  return firstPostHidden === undefined || firstPostHidden === 0 ? row : { ...row, title: "" };
}

function toReadable(row: Fields, { without = [], json = [] }: { without?: string[]; json?: string[] }): Fields {
  const kept = Object.entries(withoutHiddenText(row)).filter(([column]) => !without.includes(column));
  return Object.fromEntries(
    kept.map(([column, value]) => {
      if (typeof value === "number" && TIME_COLUMN.test(column)) return [column, toIso(value)];
      return [column, typeof value === "string" && json.includes(column) ? JSON.parse(value) : value];
    }),
  );
}

async function* rowsOf(db: Db, userId: string, { table, owner, key }: Part): AsyncGenerator<Fields> {
  const selected = table === "threads" ? sql`*, ${firstPostHidden().expression} as "firstPostHidden"` : sql`*`;
  for (let after: unknown = ""; ;) {
    const { rows } = await sql<Fields>`select ${selected} from ${sql.table(table)}
      where ${sql.ref(owner)} = ${userId} and ${sql.ref(key)} > ${after}
      order by ${sql.ref(key)} limit ${ROWS_AT_ONCE}`.execute(db);
    yield* rows;
    if (rows.length < ROWS_AT_ONCE) return;
    after = rows.at(-1)![key];
  }
}

/** So that the ids in her records mean something to a reader. */
async function titlesFor(db: Db, userId: string): Promise<Record<"programs" | "lessons", Record<string, string>>> {
  const programs = await db
    .selectFrom("enrollments")
    .innerJoin("programs", "programs.id", "programId")
    .select(["programs.id", "title"])
    .where("userId", "=", userId)
    .execute();
  const lessons = await db
    .selectFrom("lessonProgress")
    .innerJoin("lessons", "lessons.id", "lessonProgress.lessonId")
    .innerJoin("lessonVersions as current", (join) =>
      join.onRef("current.lessonId", "=", "lessons.id").onRef("current.version", "=", "lessons.version"),
    )
    .select(["lessons.id", "title"])
    .where("userId", "=", userId)
    .execute();
  const byId = (rows: { id: string; title: string }[]): Record<string, string> =>
    Object.fromEntries(rows.map(({ id, title }) => [id, title]));
  return { programs: byId(programs), lessons: byId(lessons) };
}

/** One JSON document, piece by piece, with a record on each line. */
export async function* exportData(db: Db, userId: string, now: number): AsyncGenerator<string> {
  const pause = createPause();
  yield `{\n"exportedAt": "${toIso(now)}",\n`;
  for (const [name, part] of Object.entries(exportedParts)) {
    const [open, close] = part.table === "users" ? ["", ""] : ["[", "\n]"];
    let before = "\n  ";
    yield `"${name}": ${open}`;
    for await (const row of rowsOf(db, userId, part)) {
      yield before + JSON.stringify(toReadable(row, part));
      before = ",\n  ";
      await pause();
    }
    yield `${close},\n`;
  }
  yield `"titles": ${JSON.stringify(await titlesFor(db, userId), null, 2)}\n}\n`;
}
