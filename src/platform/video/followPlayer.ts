import type { VideoPlayer, VideoPlayerStatus, VideoView } from "expo-video";
import { AppState, Platform } from "react-native";
import { fullscreenBeats } from "./fullscreenBeats";
import { createPlaybackMeter } from "./playbackMeter";
import type { Playback } from "./types";

/** Captions that the app draws are at most this late. */
const UPDATE_EVERY_SEC = 0.25;

export type PlayerListener = {
  /** Asked when the video is ready to play. */
  start(): { positionSec: number; playing: boolean };
  /** `stopped` marks a pause, the end, leaving and going to the background. */
  onPlayback(playback: Playback, stopped: boolean): void;
  /** With the length that the player found. */
  onReady(durationSec: number): void;
  onPlaying(playing: boolean): void;
  /** Also for a speed that she chose in the player's own menu. */
  onSpeed(speed: number): void;
  onWaiting(waiting: boolean): void;
  onError(): void;
};

/** Resumes the player and reports what it plays. Call the returned function before the player is released. */
export function followPlayer(player: VideoPlayer, view: VideoView | null, listener: () => PlayerListener): () => void {
  const read = createPlaybackMeter(player, view);
  let resumed = false;
  let moved = false;

  function report(stopped: boolean): void {
    if (!resumed) return;
    const playback = read();
    // A phone seeks a moment later, and its position until then must not replace the saved one.
    moved ||= playback.positionSec > 0;
    if (moved) listener().onPlayback(playback, stopped);
  }

  function followStatus(status: VideoPlayerStatus): void {
    if (status === "error") return listener().onError();
    listener().onWaiting(status === "loading");
    if (status !== "readyToPlay" || resumed) return;
    resumed = true;
    listener().onReady(player.duration);
    const { positionSec, playing } = listener().start();
    if (positionSec > 0) player.currentTime = positionSec;
    read();
    if (playing) player.play();
  }

  function update(): void {
    // The player pauses when the app really goes to the background.
    const fullscreen = Platform.OS === "android" && AppState.currentState === "background" && player.playing;
    if (fullscreen) fullscreenBeats.set(fullscreenBeats.get() + 1);
    report(false);
  }

  const subscriptions = [
    player.addListener("statusChange", ({ status }) => followStatus(status)),
    player.addListener("timeUpdate", update),
    player.addListener("playbackRateChange", ({ playbackRate }) => {
      report(false);
      listener().onSpeed(playbackRate);
    }),
    player.addListener("playingChange", ({ isPlaying }) => {
      report(!isPlaying);
      listener().onPlaying(isPlaying);
    }),
    player.addListener("playToEnd", () => report(true)),
    AppState.addEventListener("change", (state) => report(state !== "active")),
  ];
  player.timeUpdateEventInterval = UPDATE_EVERY_SEC;
  followStatus(player.status === "idle" ? "loading" : player.status);

  return () => {
    report(true);
    for (const subscription of subscriptions) subscription.remove();
    player.timeUpdateEventInterval = 0;
  };
}
