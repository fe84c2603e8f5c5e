import type { VideoPlayer, VideoView } from "expo-video";

export type PlayedSpan = [fromSec: number, toSec: number];

export type VideoAddress = { uri: string; headers?: Record<string, string> };

/** `played` holds everything played since the video was shown. Its spans may overlap. */
export type Playback = { positionSec: number; played: PlayedSpan[] };

export type CreatePlaybackMeter = (player: VideoPlayer, view: VideoView) => () => Playback;
