import { useVideoPlayer, VideoView } from "expo-video";
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";
import { followPlayer, type PlayerListener } from "./followPlayer";
import { useTextTracks } from "./textTracks";
import type { TextTracks, VideoAddress, VideoControls } from "./types";

export type VideoSurfaceProps = {
  /** A surface plays one address. Give it as the `key` too. */
  address: VideoAddress;
  listener: PlayerListener;
  /** While true, another screen covers this one. */
  covered: boolean;
  speed: number;
  textTracks?: TextTracks;
  nativeControls: boolean;
  nativeFullscreen: boolean;
  controls: Ref<VideoControls>;
  /** Places the picture, once. On a phone it may move to another place while it plays. */
  children: (picture: ReactElement) => ReactNode;
};

export function VideoSurface(props: VideoSurfaceProps): ReactNode {
  const { address, listener, covered, speed, textTracks, nativeControls, nativeFullscreen, controls, children } = props;
  // Android's default is false, whatever the documentation says, and a faster lecture would squeak.
  const player = useVideoPlayer(address, (created) => (created.preservesPitch = true));
  const view = useRef<VideoView>(null);
  const latest = useRef(listener);
  useTextTracks(view, textTracks);

  useImperativeHandle(
    controls,
    () => ({
      seekTo: (sec) => void Object.assign(player, { currentTime: sec }),
      play: () => player.play(),
      pause: () => player.pause(),
    }),
    [player],
  );

  useLayoutEffect(() => {
    latest.current = listener;
  });

  // A layout effect ends before the player is released, so the last reading can still be taken.
  useLayoutEffect(() => followPlayer(player, view.current, () => latest.current), [player]);

  useEffect(() => {
    if (player.playbackRate === speed) return;
    const { playing } = player;
    Object.assign(player, { playbackRate: speed });
    // On iOS, setting the rate also starts a paused player.
    if (!playing) player.pause();
  }, [player, speed]);

  useEffect(() => {
    if (covered) player.pause();
  }, [player, covered]);

  return children(
    <VideoView
      ref={view}
      player={player}
      style={styles.video}
      contentFit="contain"
      fullscreenOptions={{ enable: nativeFullscreen }}
      nativeControls={nativeControls}
      playsInline
    />,
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
