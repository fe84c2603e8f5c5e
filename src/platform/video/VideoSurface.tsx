import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useLayoutEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { followPlayer, type PlayerListener } from "./followPlayer";
import type { VideoAddress } from "./types";

export type VideoSurfaceProps = PlayerListener & {
  address: VideoAddress;
  /** While true, another screen covers this one. */
  covered: boolean;
};

export function VideoSurface({ address, covered, ...listener }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(address);
  const view = useRef<VideoView>(null);
  const latest = useRef(listener);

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
