import type { UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { courseOf, isWithdrawn } from "@/offline/sync";
import { useApiMutation } from "../api/useApiMutation";
import { useSession } from "../useSession";

/** Nobody can enroll again in a withdrawn program, so leaving one waits for "unenrollForGood". */
export type EnrollmentAction = "enroll" | "unenroll" | "unenrollForGood";

export function useEnrollmentActions(
  programId: string,
): UseMutationResult<"done" | "needsConfirming", Error, EnrollmentAction> {
  const { sync } = useSession();
  return useApiMutation(async (_api, action: EnrollmentAction) => {
    if (action === "enroll") {
      await sync.enroll(programId);
      return "done";
    }
    // The program may have been withdrawn since this screen was drawn.
    if (action === "unenroll") await sync.readChanges();
    const course = courseOf(sync.state.get(), programId);
    const final = isWithdrawn(course?.details?.program);
    if (final && action === "unenroll") return "needsConfirming";
    if (course) await sync.unenroll(course.enrollment.id);
    if (final) router.dismissTo("/catalog");
    return "done";
  });
}
