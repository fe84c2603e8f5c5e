import { hoursThisYear } from "@/domain/learning/hours";
import type { Course } from "@/offline/sync";
import { systemClock } from "@/offline/systemClock";
import { useSchool } from "../useSchool";

/** A program finished on this device counts before the server has heard of it. */
export function useHoursThisYear(courses: Course[]): number {
  const completions = courses.flatMap(({ enrollment, awaitingCertificate, lastWorkedAt, details }) => {
    const completedAt = awaitingCertificate ? lastWorkedAt : enrollment.completedAt;
    return completedAt && details ? [{ completedAt, hours: details.program.hours }] : [];
  });
  return hoursThisYear(completions, systemClock.now(), useSchool()?.timeZone);
}
