import { sql } from "kysely";
import type { Agenda } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { toAssignment, toEvent } from "./rows";

type Asked = { userId: string; now: number };

// Not parameters: SQLite plans a statement again whenever its limit is bound.
const NEXT_DEADLINES = sql.lit(50);
/** A large school's events in a learner's areas have no end, and every device reads this at each start. */
const NEXT_EVENTS = sql.lit(20);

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
    .limit(NEXT_DEADLINES),
);

const findEvents = prepared((db, { userId, now }: Asked) => {
  const enrolled = db
    .selectFrom("enrollments")
    .select("programId")
    .where("userId", "=", userId)
    .where("status", "<>", "withdrawn");
  const ownAreas = db.selectFrom("userAreas").select("areaId").where("userId", "=", userId);
  const upcoming = db.selectFrom("events").select("id").where("startsAt", ">", now);
  // Walks the calendar from now and stops when the list is full, however many events lie further ahead.
  const inAreas = upcoming
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("eventAreas")
          .select("eventId")
          .whereRef("eventId", "=", "events.id")
          .where("areaId", "in", ownAreas),
      ),
    )
    .orderBy("startsAt")
    .orderBy("id")
    .limit(NEXT_EVENTS);
  const chosen = db
    .selectFrom(inAreas.as("inAreas"))
    .select("id")
    .unionAll(upcoming.where("programId", "in", enrolled));
  return db
    .selectFrom("events")
    .leftJoin("programs", "programs.id", "events.programId")
    .selectAll("events")
    .select((row) =>
      row.or([row("programs.status", "=", "published"), row("programs.id", "in", enrolled)]).as("programVisible"),
    )
    .where("events.id", "in", chosen)
    .orderBy("startsAt")
    .orderBy("events.id")
    .limit(NEXT_EVENTS);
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
