import type { UseMutationResult } from "@tanstack/react-query";
import { useServerAction } from "../useServerAction";
import { useSession } from "../useSession";

export type EnrollmentActions = {
  /** Takes a program's id. */
  enroll: UseMutationResult<void, Error, string>;
  /** Takes an enrollment's id. */
  unenroll: UseMutationResult<void, Error, string>;
};

export function useEnrollmentActions(): EnrollmentActions {
  const { sync } = useSession();
  return {
    enroll: useServerAction((_link, programId: string) => sync.enroll(programId)),
    unenroll: useServerAction((_link, enrollmentId: string) => sync.unenroll(enrollmentId)),
  };
}
