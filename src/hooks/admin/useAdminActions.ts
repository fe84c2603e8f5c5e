import type { OrderChange, ProgramCopy, Stamped } from "@/domain/schemas/authoring";
import type { Program, ProgramStatus } from "@/domain/schemas/catalog";
import { ServerError } from "@/offline/connection";
import { useAdminWrite } from "./useAdminWrite";

export type RemovableKind = "modules" | "lessons" | "assignments" | "events" | "enrollments" | "users";

export type AdminActions = {
  setStatus(programId: string, status: ProgramStatus): Promise<unknown>;
  saveOrder(programId: string, order: Stamped<OrderChange>): Promise<unknown>;
  copyProgram(programId: string, copy: Stamped<ProgramCopy>): Promise<Program>;
  moveLesson(lessonId: string, moduleId: string): Promise<unknown>;
  remove(kind: RemovableKind, id: string): Promise<unknown>;
  issueCertificate(enrollmentId: string): Promise<unknown>;
};

/** What is gone already, perhaps by a try whose reply was lost, is as good as deleted. */
function unlessGone(error: unknown): void {
  if (!(error instanceof ServerError && error.status === 404)) throw error;
}

/** The changes that need no form. Each is safe to repeat. */
export function useAdminActions(): AdminActions {
  const write = useAdminWrite();
  return {
    setStatus: (id, status) =>
      write((api) => api.call("PATCH /admin/programs/{id}", { params: { id }, body: { status } })),
    saveOrder: (id, body) => write((api) => api.call("PUT /admin/programs/{id}/order", { params: { id }, body })),
    copyProgram: (id, body) => write((api) => api.call("POST /admin/programs/{id}/copy", { params: { id }, body })),
    moveLesson: (id, moduleId) =>
      write((api) => api.call("PATCH /admin/lessons/{id}", { params: { id }, body: { moduleId } })),
    remove: (kind, id) => write((api) => api.call(`DELETE /admin/${kind}/{id}`, { params: { id } }).catch(unlessGone)),
    issueCertificate: (id) => write((api) => api.call("POST /admin/enrollments/{id}/certificate", { params: { id } })),
  };
}
