import { sql } from "kysely";
import type { Agenda } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { toAssignment, toEvent } from "./rows";

type Asked = { userId: string; now: number };

/** Not a parameter: SQLite plans a statement again whenever its limit is bound. */
const SHOWN = sql.lit(50);

const findDeadlines = prepared((db, { userId, now }: Asked) =>
  db
    .selectFrom("enrollments")
    .innerJoin("assignments", "assignments.programId", "enrollments.programId")
    .innerJoin("programs", "programs.id", "enrollments.programId")
    .selectAll("assignments")
    .select("programs.title as programTitle")
    .where("userId", "=", userId)
    .where("enrollments.status", "=", "active")
    .where("dueAt", ">", now)
    .orderBy("dueAt")
    .orderBy("assignments.id")
    .limit(SHOWN),
);

const findEvents = prepared((db, { userId, now }: Asked) => {
  const enrolled = db
    .selectFrom("enrollments")
    .select("programId")
    .where("userId", "=", userId)
    .where("status", "<>", "withdrawn");
  const upcoming = db.selectFrom("events").selectAll("events").where("startsAt", ">", now);
  // Walks the calendar from now and stops when the list is full, however many events lie further ahead.
  const inAreas = upcoming
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("eventAreas")
          .innerJoin("userAreas", "userAreas.areaId", "eventAreas.areaId")
          .select("eventId")
          .whereRef("eventId", "=", "events.id")
          .where("userId", "=", userId),
      ),
    )
    .orderBy("startsAt")
    .orderBy("id")
    .limit(SHOWN);
  return db
    .selectFrom(
      db
        .selectFrom(inAreas.as("inAreas"))
        .selectAll()
        .union(upcoming.where("programId", "in", enrolled))
        .as("events"),
    )
    .leftJoin("programs", "programs.id", "events.programId")
    .selectAll("events")
    .select((row) =>
      row.or([row("programs.status", "=", "published"), row("programs.id", "in", enrolled)]).as("programVisible"),
    )
    .orderBy("startsAt")
    .orderBy("events.id")
    .limit(SHOWN);
});

/** Deadlines of active enrollments, and events of the user's areas or programs. */
export async function readAgenda(db: Db, userId: string, now: number): Promise<Agenda> {
  const deadlines = await findDeadlines(db, { userId, now });
  const events = await findEvents(db, { userId, now });
  return {
    assignments: deadlines.map((row) => ({ ...toAssignment(row), programTitle: row.programTitle })),
    events: events.map((row) => toEvent({ ...row, programId: row.programVisible ? row.programId : null })),
  };
}
