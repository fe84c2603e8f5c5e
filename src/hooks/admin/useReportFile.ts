import type { UseMutationResult } from "@tanstack/react-query";
import type { Handover } from "@/platform/sharing.types";
import { useOpenServerFile } from "../useOpenServerFile";

/** A program's report, or without an id the school's. */
export function useReportFile(name: string, id?: string): UseMutationResult<void, Error, Handover> {
  return useOpenServerFile({
    name,
    path: "report.csv",
    mime: "text/csv",
    open: (api, options) =>
      id
        ? api.open("GET /admin/programs/{id}/report.csv", { params: { id }, ...options })
        : api.open("GET /admin/report.csv", options),
  });
}
