import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from "react";
import { AppState, StyleSheet } from "react-native";
import { createPlaybackMeter } from "./playbackMeter";
import type { Playback, VideoAddress } from "./types";

const UPDATE_EVERY_SEC = 0.5;

export type VideoSurfaceProps = {
  address: VideoAddress;
  /** Read when the video is ready to play. */
  startSec(): number;
  /** While true, another screen covers this one. */
  covered: boolean;
  /** `stopped` marks a pause, the end, leaving and going to the background. */
  onPlayback(playback: Playback, stopped: boolean): void;
  onWaiting(waiting: boolean): void;
  onError(): void;
};

export function VideoSurface(props: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(props.address);
  const view = useRef<VideoView>(null);
  const current = useEffectEvent(() => props);

  // A layout effect, so that the last reading is taken before the player is released.
  useLayoutEffect(() => {
    if (!view.current) return;
    const read = createPlaybackMeter(player, view.current);
    let resumed = false;
    let moved = false;

    function report(stopped: boolean): void {
      if (!resumed) return;
      const playback = read();
      // A phone seeks a moment later, and its position until then must not replace the saved one.
      moved ||= playback.positionSec > 0;
      if (moved) current().onPlayback(playback, stopped);
    }

    function followStatus(status: typeof player.status): void {
      if (status === "error") return current().onError();
      current().onWaiting(status === "loading");
      if (status !== "readyToPlay" || resumed) return;
      resumed = true;
      const startSec = current().startSec();
      if (startSec > 0) player.currentTime = startSec;
      read();
    }

    const subscriptions = [
      player.addListener("statusChange", ({ status }) => followStatus(status)),
      player.addListener("timeUpdate", () => report(false)),
      player.addListener("playbackRateChange", () => report(false)),
      player.addListener("playingChange", ({ isPlaying }) => report(!isPlaying)),
      player.addListener("playToEnd", () => report(true)),
      AppState.addEventListener("change", (state) => report(state !== "active")),
    ];
    player.timeUpdateEventInterval = UPDATE_EVERY_SEC;
    if (player.status !== "idle") followStatus(player.status);

    return () => {
      report(true);
      for (const subscription of subscriptions) subscription.remove();
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);

  useEffect(() => {
    if (props.covered) player.pause();
  }, [player, props.covered]);

  return (
    <VideoView
      ref={view}
      player={player}
      style={styles.video}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      nativeControls
      playsInline
    />
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
