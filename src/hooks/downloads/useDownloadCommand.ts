import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DiskFullError } from "@/offline/fileStore";
import type { Downloads } from "@/offline/packages";
import { reportError } from "@/offline/reportError";
import { useSession } from "../useSession";

export type DownloadCommand = {
  /** Resolves with whether the command was stored. */
  run(command: (downloads: Downloads) => Promise<void>): Promise<boolean>;
  busy: boolean;
  error: string | undefined;
};

export function useDownloadCommand(): DownloadCommand {
  const { t } = useTranslation();
  const { downloads } = useSession();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(command: (downloads: Downloads) => Promise<void>): Promise<boolean> {
    setBusy(true);
    setError(undefined);
    try {
      await command(downloads);
      return true;
    } catch (failure) {
      reportError(failure, "storing a download command");
      setError(t(failure instanceof DiskFullError ? "downloads.actions.notStored" : "downloads.unreadableHint"));
      return false;
    } finally {
      setBusy(false);
    }
  }

  return { run, busy, error };
}
