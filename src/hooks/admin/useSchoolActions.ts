import { refreshSchool } from "@/data/school";
import { useAdminWrite } from "./useAdminWrite";

export type SchoolActions = {
  /** Null removes it. */
  setLogo(logoPath: string | null): Promise<unknown>;
  setRetired(areaId: string, retired: boolean): Promise<unknown>;
  amendCertificate(id: string, step: "reissue" | "revoke"): Promise<unknown>;
};

/** Each is safe to repeat. */
export function useSchoolActions(): SchoolActions {
  const write = useAdminWrite();
  return {
    setLogo: (logoPath) =>
      write((api) => api.call("PATCH /admin/school", { body: { logoPath } })).finally(() => void refreshSchool()),
    setRetired: (id, retired) =>
      write((api) => api.call("PATCH /admin/areas/{id}", { params: { id }, body: { retired } })),
    amendCertificate: (id, step) =>
      write((api) => api.call(`POST /admin/certificates/{id}/${step}`, { params: { id } })),
  };
}
