import { useState } from "react";
import { MB } from "@/domain/limits";
import type { DownloadStatus, PackageDownload, ProgramRef } from "@/offline/packages";
import { useSession } from "../useSession";
import type { Sizes } from "./sizes";
import { useSpaceCheck, type Shortage } from "./useSpaceCheck";

/** Cancelling a first download that has come this far is asked about like a delete. */
const WORTH_ASKING_BYTES = 50 * MB;

export type PackageAction = "pause" | "resume" | "cancel" | "update" | "retry" | "checkAgain" | "allowMobileData";

export type PackageActions = {
  offered: PackageAction[];
  take(action: PackageAction): void;
  download(sizes: Sizes): void;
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
  converting: ["cancel"],
  failed: ["retry"],
  unavailable: ["checkAgain"],
  notAllowed: ["checkAgain"],
  tooLarge: ["checkAgain"],
  updateAvailable: [],
  partlySaved: [],
  done: [],
};

function actionsFor({ status, updateBytes, onlyRepair }: PackageDownload): PackageAction[] {
  // A repair can be paused, but there is nothing in it to cancel.
  const actions = ACTIONS[status].filter((action) => action !== "cancel" || !onlyRepair);
  return updateBytes === null ? actions : [...actions, "update"];
}

export function usePackageActions(program: ProgramRef, item?: PackageDownload): PackageActions {
  const { run, error, shortage, runIfRoom, download, dismiss: dismissShortage } = useSpaceCheck(program);
  const { sync } = useSession();
  const [confirmingCancel, setConfirmingCancel] = useState(false);

  function dismiss(): void {
    dismissShortage();
    setConfirmingCancel(false);
  }

  function take(action: PackageAction): void {
    const costly = item && !item.established && item.doneBytes >= WORTH_ASKING_BYTES;
    if (action === "update") {
      // The outline that screens show is sync's, and must not lag behind the lessons when the link goes.
      void sync.readChanges();
      runIfRoom(item?.updateBytes ?? 0, (downloads) => downloads.update(program.id));
    } else if (action === "cancel" && costly) setConfirmingCancel(true);
    else void run((downloads) => downloads[action === "checkAgain" ? "retry" : action](program.id));
  }

  return {
    offered: item ? actionsFor(item) : [],
    take,
    download,
    shortage,
    confirmingCancel,
    dismiss,
    error,
  };
}
