import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { StyleSheet } from "react-native";
import { followPlayer, type PlayerListener } from "./followPlayer";
import type { VideoAddress, VideoControls } from "./types";

export type VideoSurfaceProps = PlayerListener & {
  address: VideoAddress;
  /** While true, another screen covers this one. */
  covered: boolean;
  controls?: Ref<VideoControls>;
};

export function VideoSurface({ address, covered, controls, ...listener }: VideoSurfaceProps): ReactElement {
  // Android's default is false, whatever the documentation says, and a faster lecture would squeak.
  const player = useVideoPlayer(address, (created) => (created.preservesPitch = true));
  const view = useRef<VideoView>(null);
  const latest = useRef(listener);

  useImperativeHandle(controls, () => ({ seekTo: (sec) => void Object.assign(player, { currentTime: sec }) }), [
    player,
  ]);

  useLayoutEffect(() => {
    latest.current = listener;
  });

  // A layout effect ends before the player is released, so the last reading can still be taken.
  useLayoutEffect(
    () => (view.current ? followPlayer(player, view.current, () => latest.current) : undefined),
    [player],
  );

  useEffect(() => {
    if (covered) player.pause();
  }, [player, covered]);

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
