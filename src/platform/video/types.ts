import type { VideoPlayer, VideoView } from "expo-video";
import type { RefObject } from "react";
import type { Cue } from "@/domain/captions";
import type { Span } from "@/domain/schemas/progress";
import type { Api } from "@/offline/connection";

export type VideoAddress = { uri: string; headers?: Record<string, string> };

/** `played` holds everything played since the video was shown. Its spans may overlap. */
export type Playback = { positionSec: number; played: Span[] };

export type VideoControls = { seekTo(sec: number): void; play(): void; pause(): void };

export type TextTracks = {
  languages: { tag: string; name: string }[];
  /** The tag of the language on screen. Absent while captions are off. */
  shown: string | undefined;
  /** Those of `shown`, once they are read. */
  cues: Cue[] | undefined;
  onChoose(tag: string | undefined): void;
};

export type UseTextTracks = (view: RefObject<VideoView | null>, tracks: TextTracks | undefined) => void;

export type SeekBarProps = {
  label: string;
  valueText: string;
  positionSec: number;
  durationSec: number;
  onSeek: (sec: number) => void;
};

export type CreatePlaybackMeter = (player: VideoPlayer, view: VideoView | null) => () => Playback;

export type StreamAddress = (
  server: { serverUrl: string; token: string; api: Api },
  path: string,
) => Promise<VideoAddress>;
