import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Library } from "@/offline/packages";
import { useSession } from "../useSession";

export type LibraryCommand = {
  /** Resolves with whether the command was stored. */
  run(command: (library: Library) => Promise<void>): Promise<boolean>;
  busy: boolean;
  error: string | undefined;
};

export function useLibraryCommand(): LibraryCommand {
  const { t } = useTranslation();
  const { library } = useSession();
  const [outcome, setOutcome] = useState<"busy" | "failed">();

  async function run(command: (library: Library) => Promise<void>): Promise<boolean> {
    setOutcome("busy");
    const stored = await command(library).then(
      () => true,
      () => false,
    );
    setOutcome(stored ? undefined : "failed");
    return stored;
  }

  return { run, busy: outcome === "busy", error: outcome === "failed" ? t("downloads.actions.notStored") : undefined };
}
