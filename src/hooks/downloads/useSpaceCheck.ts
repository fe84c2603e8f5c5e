import { useState } from "react";
import type { Downloads, ProgramRef } from "@/offline/packages";
import type { Sizes } from "./sizes";
import { useDownloadCommand, type DownloadCommand } from "./useDownloadCommand";

type Command = (downloads: Downloads) => Promise<void>;

export type Shortage = {
  program: ProgramRef;
  sizeBytes: number;
  freeBytes: number;
  /** What the same download takes with small videos, if that is less. */
  smallBytes?: number;
  /** The whole program was asked for, so a part of it may fit. */
  isWhole?: boolean;
  command: Command;
};

export type SpaceCheck = Pick<DownloadCommand, "run" | "error"> & {
  /** Runs the command, unless it would leave little space. Then `shortage` is set instead. */
  runIfRoom(sizeBytes: number, command: Command): void;
  /** The same for a download of these lessons, or of the whole program. */
  download(sizes: Sizes, lessonIds?: string[]): void;
  shortage: Shortage | undefined;
  dismiss(): void;
};

export function useSpaceCheck({ id, title }: ProgramRef): SpaceCheck {
  const { run, error } = useDownloadCommand();
  const [shortage, setShortage] = useState<Shortage>();
  const program = { id, title };

  async function check(downloads: Downloads, wish: Omit<Shortage, "program" | "freeBytes">): Promise<void> {
    const freeBytes = await downloads.shortOfSpace(wish.sizeBytes);
    if (freeBytes === null) await wish.command(downloads);
    else setShortage({ ...wish, program, freeBytes });
  }

  return {
    run,
    error,
    runIfRoom: (sizeBytes, command) => void run((downloads) => check(downloads, { sizeBytes, command })),
    download: (sizes, lessonIds) =>
      void run((downloads) => {
        const sizeBytes = sizes[downloads.state.get().quality];
        const smallBytes = sizes.small < sizeBytes ? sizes.small : undefined;
        const command: Command = () => downloads.download(program, lessonIds);
        return check(downloads, { sizeBytes, smallBytes, isWhole: !lessonIds, command });
      }),
    shortage,
    dismiss: () => setShortage(undefined),
  };
}
