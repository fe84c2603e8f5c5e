import { createPause } from "@/domain/pause";
import type { LearnerImport } from "@/domain/schemas/imports";
import { addPeople } from "../../accounts/addPeople";
import { recordAudit } from "../../audit/record";
import type { Db } from "../../db/tables";
import type { Caller } from "../../http/caller";
import { found, refuse } from "../../http/errors";
import { isTimely } from "../../notifications/announcements";
import type { Audience } from "../../notifications/audiences";
import { deliver } from "../../notifications/delivery";
import { enrollUsers } from "../../progress/enrollments";
import type { School } from "../../school";
import { skipLine, type LearnerList, type ListedPerson } from "./listed";

type Program = { id: string; title: string };

/** SQLite holds the thread while it stores a batch. */
const BATCH = 100;
const FIRST_PEOPLE = 3;

export async function openProgram(db: Db, id: string): Promise<Program> {
  const row = await db.selectFrom("programs").select(["id", "title", "status"]).where("id", "=", id).executeTakeFirst();
  const program = found(row, "program");
  if (program.status !== "published") throw refuse(409, "not_published.addLearners");
  return program;
}

/** The addresses among these people's whose accounts are suspended, and those that are enrolled. */
async function readStanding(
  db: Db,
  programId: string,
  people: ListedPerson[],
): Promise<Record<"suspended" | "enrolled", Set<string>>> {
  const emails = people.map(({ email }) => email);
  const rows = await db
    .selectFrom("users")
    .select(({ selectFrom }) => [
      "email",
      "suspendedAt",
      selectFrom("enrollments")
        .select("status")
        .whereRef("userId", "=", "users.id")
        .where("programId", "=", programId)
        .as("status"),
    ])
    .where("email", "in", emails)
    .execute();
  return {
    suspended: new Set(rows.flatMap(({ email, suspendedAt }) => (suspendedAt === null ? [] : email))),
    enrolled: new Set(rows.flatMap(({ email, status }) => (status && status !== "withdrawn" ? email : []))),
  };
}

/** The reminders that the program's other learners already got. */
async function remindNewcomers(db: Db, programId: string, userIds: string[], now: number): Promise<void> {
  for (const reminder of await db.selectFrom("announcements").selectAll().where("date", ">", now).execute()) {
    const isForThem = (JSON.parse(reminder.audiences) as Audience[]).some(
      ({ kind, id }) => kind === "active" && id === programId,
    );
    if (isForThem && isTimely(reminder, now)) await deliver(db, reminder, now, (eb) => eb("users.id", "in", userIds));
  }
}

/** Resolves to how many of the people it enrolled. Those who are enrolled still take their organisation. */
async function store(
  school: School,
  programId: string,
  people: ListedPerson[],
  enrolled: Set<string>,
): Promise<number> {
  const userIds = await school.db.transaction().execute(async (trx) => {
    const now = school.now();
    const newcomers = (await addPeople(trx, people, now)).flatMap(({ id, email }) => (enrolled.has(email) ? [] : id));
    return newcomers.length > 0 ? enrollUsers(trx, programId, newcomers, now) : [];
  });
  if (userIds.length > 0) await remindNewcomers(school.db, programId, userIds, school.now());
  return userIds.length;
}

/** Each batch is a transaction of its own, so other requests get their turn, and a repeat completes a list that was cut short. */
export async function addLearners(
  school: School,
  program: Program,
  { people, skipped, unreadColumns }: LearnerList,
  { by, preview }: { by: Caller; preview: boolean },
): Promise<LearnerImport> {
  const pause = createPause();
  let [added, already] = [0, 0];
  try {
    for (let start = 0; start < people.length; start += BATCH) {
      await pause();
      const batch = people.slice(start, start + BATCH);
      const { suspended, enrolled } = await readStanding(school.db, program.id, batch);
      for (const { line, email } of batch)
        if (suspended.has(email)) skipped.push(skipLine(line, email, "skipped_line.suspended"));
      const welcome = batch.filter(({ email }) => !suspended.has(email));
      const count = preview
        ? welcome.filter(({ email }) => !enrolled.has(email)).length
        : await store(school, program.id, welcome, enrolled);
      added += count;
      already += welcome.length - count;
    }
  } finally {
    const event = { action: "learnersAdded", program: program.title, count: added } as const;
    if (added > 0 && !preview) await recordAudit(school.db, { actorId: by.userId, at: school.now() }, event);
  }
  const firstPeople = people.slice(0, FIRST_PEOPLE).map(({ line: _line, ...person }) => person);
  return { added, already, skipped: skipped.sort((one, other) => one.line - other.line), firstPeople, unreadColumns };
}
