import { useState } from "react";
import { observable, type Settable } from "@/offline/observable";
import type { VideoControls } from "@/platform/video/types";

/** Where a lecture stands. It outlives the player, which is replaced for another size or a new address. */
export type Playhead = VideoControls & {
  /** Absent until the first player is ready or she picks a place. */
  positionSec: Settable<number | undefined>;
  playing: Settable<boolean>;
  attach(player: VideoControls | null): void;
};

function createPlayhead(): Playhead {
  const positionSec = observable<number | undefined>(undefined);
  let player: VideoControls | null = null;
  return {
    positionSec,
    playing: observable(false),
    attach: (given) => void (player = given),
    seekTo(sec) {
      positionSec.set(sec);
      player?.seekTo(sec);
    },
    play: () => player?.play(),
    pause: () => player?.pause(),
  };
}

export function usePlayhead(): Playhead {
  return useState(createPlayhead)[0];
}
