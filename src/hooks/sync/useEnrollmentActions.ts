import type { UseMutationResult } from "@tanstack/react-query";
import { useApiMutation } from "../api/useApiMutation";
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
    enroll: useApiMutation((_api, programId: string) => sync.enroll(programId)),
    unenroll: useApiMutation((_api, enrollmentId: string) => sync.unenroll(enrollmentId)),
  };
}
