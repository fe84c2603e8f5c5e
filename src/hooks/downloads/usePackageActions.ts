import { useState } from "react";
import { MB } from "@/domain/limits";
import type { DownloadStatus, Library, PackageDownload } from "@/offline/packages";
import { useLibraryCommand } from "./useLibraryCommand";

/** Cancelling a first download that has come this far is asked about like a delete. */
const WORTH_ASKING_BYTES = 50 * MB;

export type PackageAction = "pause" | "resume" | "cancel" | "update" | "retry" | "checkAgain" | "allowMobileData";
export type Shortage = { sizeBytes: number; freeBytes: number; goOn(): void };

export type PackageActions = {
  offered: PackageAction[];
  take(action: PackageAction): void;
  download(sizeBytes: number): void;
  /** Set while the learner is being warned of low space. */
  shortage: Shortage | undefined;
  confirmingCancel: boolean;
  dismiss(): void;
  error: string | undefined;
};

const ACTIONS: Record<DownloadStatus, PackageAction[]> = {
  queued: ["pause", "cancel"],
  downloading: ["pause", "cancel"],
  needsConnection: ["pause", "cancel"],
  needsSignIn: ["pause", "cancel"],
  needsWifi: ["allowMobileData", "cancel"],
  paused: ["resume", "cancel"],
  diskFull: ["resume", "cancel"],
  failed: ["retry"],
  unavailable: ["checkAgain"],
  notAllowed: ["checkAgain"],
  tooLarge: ["checkAgain"],
  updateAvailable: [],
  done: [],
};

export function usePackageActions(program: { id: string; title: string }, item?: PackageDownload): PackageActions {
  const { run, error } = useLibraryCommand();
  const [shortage, setShortage] = useState<Shortage>();
  const [confirmingCancel, setConfirmingCancel] = useState(false);

  function dismiss(): void {
    setShortage(undefined);
    setConfirmingCancel(false);
  }

  function afterSpaceCheck(sizeBytes: number, command: (library: Library) => Promise<void>): void {
    function goOn(): void {
      dismiss();
      void run(command);
    }
    void run(async (library) => {
      const freeBytes = await library.shortOfSpace(sizeBytes);
      if (freeBytes === null) await command(library);
      else setShortage({ sizeBytes, freeBytes, goOn });
    });
  }

  function take(action: PackageAction): void {
    const costly = item && !item.established && item.doneBytes >= WORTH_ASKING_BYTES;
    if (action === "update") afterSpaceCheck(item?.updateBytes ?? 0, (library) => library.update(program.id));
    else if (action === "cancel" && costly) setConfirmingCancel(true);
    else void run((library) => library[action === "checkAgain" ? "retry" : action](program.id));
  }

  return {
    offered: item ? [...ACTIONS[item.status], ...(item.updateBytes === null ? [] : (["update"] as const))] : [],
    take,
    download: (sizeBytes) => afterSpaceCheck(sizeBytes, (library) => library.download(program)),
    shortage,
    confirmingCancel,
    dismiss,
    error,
  };
}
