import { useState } from "react";
import { useTranslation } from "react-i18next";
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
  const { library: downloads } = useSession();
  const [outcome, setOutcome] = useState<"busy" | "failed">();

  async function run(command: (downloads: Downloads) => Promise<void>): Promise<boolean> {
    setOutcome("busy");
    const stored = await command(downloads).then(
      () => true,
      (error: unknown) => (reportError(error, "storing a download command"), false),
    );
    setOutcome(stored ? undefined : "failed");
    return stored;
  }

  return { run, busy: outcome === "busy", error: outcome === "failed" ? t("downloads.actions.notStored") : undefined };
}
