import type { VideoPlayer, VideoView } from "expo-video";
import type { Span } from "@/domain/schemas/progress";
import type { Api } from "@/offline/connection";

export type VideoAddress = { uri: string; headers?: Record<string, string> };

/** `played` holds everything played since the video was shown. Its spans may overlap. */
export type Playback = { positionSec: number; played: Span[] };

export type VideoControls = { seekTo(sec: number): void };

export type CreatePlaybackMeter = (player: VideoPlayer, view: VideoView) => () => Playback;

export type StreamAddress = (
  server: { serverUrl: string; token: string; api: Api },
  path: string,
) => Promise<VideoAddress>;
