import { limits } from "@/domain/limits";
import type { Enrollment } from "@/domain/schemas/progress";
import type { Api } from "../connection";
import type { Change, RecordStore } from "./recordStore";
import { queued, type QueueFields } from "./storedSchemas";
import type { Records, SavedCourse } from "./types";

/** As far as this device knows, the server holds an enrollment that is not withdrawn. */
export function isEnrolled(course: SavedCourse | undefined): boolean {
  return course !== undefined && !course.lost && course.enrollment.status !== "withdrawn";
}

/** Both starts are the server's own times. Enrolling again starts later, and a withdrawal keeps its start. */
function comesAfter(a: Enrollment, b: Enrollment): boolean {
  return a.startedAt === b.startedAt ? a.status === "withdrawn" && b.status !== "withdrawn" : a.startedAt > b.startedAt;
}

/** The server's enrollment replaces ours, unless it is one that ours came after: then the server was restored. */
export function withServerEnrollment(course: SavedCourse, enrollment: Enrollment, stamp?: number): SavedCourse {
  if (comesAfter(course.enrollment, enrollment)) return { ...course, lost: true };
  return { ...course, enrollment, enrollmentStamp: stamp, lost: undefined };
}

/** Offers the server what it lost, and takes its answer. Resolves to whether there was one for any program. */
export async function returnLostEnrollments(
  api: Api,
  records: RecordStore,
  held: Records,
  signal: AbortSignal,
): Promise<boolean> {
  const lost = [...held.courses.values()].flatMap(
    ({ lost, enrollment: { programId, status, startedAt, startProof } }) =>
      lost ? [{ programId, status, startedAt, startProof }] : [],
  );
  let answered = false;
  while (lost.length > 0) {
    const body = { enrollments: lost.splice(0, limits.uploadItems) };
    const { enrollments } = await api.call("PUT /progress/enrollments", { body, signal });
    answered ||= enrollments.length > 0;
    await records.updateAll(
      "courses",
      enrollments.map((enrollment) => [
        enrollment.programId,
        (course) => course && { enrollment, outline: course.outline },
      ]),
    );
  }
  return answered;
}

/** Work that was refused for want of an enrollment goes again by itself once there is one. */
export async function queueNowEnrolled(records: RecordStore, held: Records): Promise<void> {
  function again<Item extends QueueFields & { programId: string }>(
    table: ReadonlyMap<string, Item>,
  ): [string, Change<Item>][] {
    return [...table]
      .filter(([, { refused, programId }]) => refused === "not_enrolled" && isEnrolled(held.courses.get(programId)))
      .map(([id]) => [id, (item) => item && queued(item)]);
  }
  await records.updateAll("attempts", again(held.attempts));
  await records.updateAll("progress", again(held.progress));
}
