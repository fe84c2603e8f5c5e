import { DEMUXERS } from "./formats";
import type { Picture, Probed } from "./probe";

/** One way to make a small picture. */
export type Rung = { lines: number; dropsRepeats: boolean };

const CAMERA_LINES = 480;
const CAMERA_CRF = 31.2;
/** Twice the pixels cost about the same bytes at this much more compression. */
const CRF_PER_DOUBLING = 5;
/** A frame at least this often keeps every player's clock and seeking smooth. */
const KEPT_FRAMES_PER_SEC = 2;

/** They cost about the same: a soft, fluent picture for a camera, and sharp ones for slides and screens. */
export function rungsFor({ height }: Picture): [Rung, ...Rung[]] {
  const sharp = new Set([720, 1080].map((lines) => Math.min(lines, height)));
  return [
    { lines: Math.min(CAMERA_LINES, height), dropsRepeats: false },
    ...[...sharp].map((lines) => ({ lines, dropsRepeats: true })),
  ];
}

/** Every phone decodes 1920 by 1080, upright or on its side. The sides must be even. */
export function sizeOf({ width, height }: Picture, lines = height): string {
  const factor = Math.min(lines / height, 1920 / Math.max(width, height), 1080 / Math.min(width, height));
  return [width, height].map((side) => Math.max(2, 2 * Math.round((side * factor) / 2))).join(":");
}

export const steadyRate = ({ framesPerSec }: Picture): string => `fps=${framesPerSec}:start_time=0`;

/** HDR's reference white becomes white, and what is brighter is folded in below it. */
const toneMapping = (transfer: string): string[] => [
  `zscale=tin=${transfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203`,
  "format=gbrpf32le",
  "zscale=p=bt709",
  "tonemap=mobius:param=0.6:desat=0",
  "zscale=t=bt709:m=bt709:r=tv",
];

function pictureWords(picture: Picture, lines?: number, ...lastFilters: string[]): string[] {
  const { index, isInterlaced, isRgb, hdrTransfer } = picture;
  const filters = [
    ...(isInterlaced ? ["yadif=deint=interlaced"] : []),
    steadyRate(picture),
    `scale=${sizeOf(picture, lines)}:flags=lanczos:out_range=tv${isRgb ? ":out_color_matrix=bt709" : ""}`,
    "setsar=1",
    ...(hdrTransfer ? toneMapping(hdrTransfer) : []),
    "format=yuv420p",
    ...lastFilters,
  ];
  const colours =
    isRgb || hdrTransfer ? ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"] : [];
  return ["-map", `0:${index}`, "-vf", filters.join(), ...colours, "-c:v", "libx264", "-profile:v", "high"];
}

/**
 * Silence fills the gaps in a recording's sound, so that it keeps time with the picture. A hiss too faint to hear is
 * added, because after perfect silence ffmpeg's AAC encoder overshoots its bit rate by half.
 */
function soundWords(index: number, channels: number, hertz: number, bitRate: string): string[] {
  const filter = `aresample=${hertz}:async=1:first_pts=0:osf=s16:dither_method=triangular:dither_scale=4`;
  return ["-map", `0:${index}`, "-af", filter, "-ac", String(channels), "-c:a", "aac", "-b:a", bitRate];
}

export function smallPictureWords(picture: Picture, { lines, dropsRepeats }: Rung, preset = "medium"): string[] {
  const crf = CAMERA_CRF + CRF_PER_DOUBLING * 2 * Math.log2(Math.max(1, lines / CAMERA_LINES));
  const maxDropped = Math.max(1, Math.round(picture.framesPerSec / KEPT_FRAMES_PER_SEC) - 1);
  // The last frame comes again at the very end, or dropping its repeats would shorten the video.
  const dropping = dropsRepeats ? [`mpdecimate=max=${maxDropped}`, "tpad=stop=1:stop_mode=clone"] : [];
  const encoder = [
    "-preset",
    preset,
    "-tune",
    "ssim",
    "-crf",
    crf.toFixed(1),
    "-g",
    "300",
    "-bf",
    "8",
    "-rc-lookahead",
    "60",
  ];
  return [...pictureWords(picture, lines, ...dropping), ...encoder];
}

export function smallSoundWords({ sound, picture }: Probed): string[] {
  return sound ? soundWords(sound.index, 1, 24_000, picture ? "24k" : "32k") : [];
}

/** What an MP4 or MOV has that phones play is copied, but for the camera's notes between the frames. */
export function fullWords({ ext, picture, sound }: Probed): string[] {
  const mayCopy = DEMUXERS[ext] === "mov";
  const words: string[] = [];
  if (picture && mayCopy && picture.isPhoneH264 && !picture.hdrTransfer)
    words.push("-map", `0:${picture.index}`, "-c:v", "copy", "-bsf:v", "filter_units=remove_types=6");
  else if (picture) words.push(...pictureWords(picture), "-preset", "veryfast", "-crf", "21");

  if (sound && mayCopy && sound.isAac) words.push("-map", `0:${sound.index}`, "-c:a", "copy");
  else if (sound) {
    const channels = Math.min(2, sound.channels || 1);
    words.push(...soundWords(sound.index, channels, 48_000, `${64 * channels}k`));
  }
  return words;
}
