import { useState } from "react";
import { MB } from "@/domain/limits";
import type { DownloadStatus, Downloads, PackageDownload } from "@/offline/packages";
import { useSession } from "../useSession";
import { useDownloadCommand } from "./useDownloadCommand";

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

function actionsFor({ status, updateBytes, onlyRepair }: PackageDownload): PackageAction[] {
  // A repair can be paused, but there is nothing in it to cancel.
  const actions = ACTIONS[status].filter((action) => action !== "cancel" || !onlyRepair);
  return updateBytes === null ? actions : [...actions, "update"];
}

export function usePackageActions(program: { id: string; title: string }, item?: PackageDownload): PackageActions {
  const { run, error } = useDownloadCommand();
  const { sync } = useSession();
  const [shortage, setShortage] = useState<Shortage>();
  const [confirmingCancel, setConfirmingCancel] = useState(false);

  function dismiss(): void {
    setShortage(undefined);
    setConfirmingCancel(false);
  }

  function afterSpaceCheck(sizeBytes: number, command: (downloads: Downloads) => Promise<void>): void {
    function goOn(): void {
      dismiss();
      void run(command);
    }
    void run(async (downloads) => {
      const freeBytes = await downloads.shortOfSpace(sizeBytes);
      if (freeBytes === null) await command(downloads);
      else setShortage({ sizeBytes, freeBytes, goOn });
    });
  }

  function take(action: PackageAction): void {
    const costly = item && !item.established && item.doneBytes >= WORTH_ASKING_BYTES;
    if (action === "update") {
      // The outline that screens show is sync's, and must not lag behind the lessons when the link goes.
      void sync.readChanges();
      afterSpaceCheck(item?.updateBytes ?? 0, (downloads) => downloads.update(program.id));
    } else if (action === "cancel" && costly) setConfirmingCancel(true);
    else void run((downloads) => downloads[action === "checkAgain" ? "retry" : action](program.id));
  }

  return {
    offered: item ? actionsFor(item) : [],
    take,
    download: (sizeBytes) => afterSpaceCheck(sizeBytes, (downloads) => downloads.download(program)),
    shortage,
    confirmingCancel,
    dismiss,
    error,
  };
}
