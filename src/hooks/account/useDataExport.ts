import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Handover } from "@/platform/sharing.types";
import { useOpenServerFile } from "../useOpenServerFile";
import { useSession } from "../useSession";

export function useDataExport(): UseMutationResult<void, Error, Handover> {
  const { t } = useTranslation();
  const { sync } = useSession();
  return useOpenServerFile({
    name: t("account.data.fileName"),
    path: "export.json",
    mime: "application/json",
    // So that the file also has what was still waiting on this device.
    open: (api, options) => sync.syncNow().then(() => api.open("GET /me/export", options)),
  });
}
