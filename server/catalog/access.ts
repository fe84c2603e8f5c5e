import type { ProgramStatus } from "@/domain/schemas/catalog";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Caller } from "../http/caller";
import { forbidden, notFound } from "../http/errors";

export type ProgramAccess = { id: string; status: ProgramStatus; revision: number; enrolled: boolean };

const findProgram = prepared((db, { programId, userId }: { programId: string; userId: string }) =>
  db
    .selectFrom("programs")
    .leftJoin("enrollments", (join) => join.onRef("programId", "=", "programs.id").on("userId", "=", userId))
    .select(["programs.status", "revision", "enrollments.status as enrollment"])
    .where("programs.id", "=", programId),
);

/** A draft or archived program exists only for administrators and for those already enrolled. Others get a 404. */
export async function visibleProgram(db: Db, caller: Caller, programId: string): Promise<ProgramAccess> {
  const [row] = await findProgram(db, { programId, userId: caller.userId });
  const enrolled = row?.enrollment === "active" || row?.enrollment === "completed";
  if (!row || !(enrolled || row.status === "published" || caller.role === "admin")) throw notFound("program");
  return { id: programId, status: row.status, revision: row.revision, enrolled };
}

/** Lessons, with their files and answer keys, are for enrolled learners and administrators. */
export async function studiedProgram(db: Db, caller: Caller, programId: string): Promise<ProgramAccess> {
  const program = await visibleProgram(db, caller, programId);
  if (!program.enrolled && caller.role !== "admin") throw forbidden();
  return program;
}
