import { refuse } from "../http/errors";
import type { FileReader } from "./fileReader";
import { readMovie, type Movie } from "./movie";

/** Baseline, Main and High. The higher profiles have 10-bit or full-resolution colour, which phones lack. */
const PHONE_H264 = /^avc[13]\.(42|4d|64)/;
const PHONE_SOUND = /^(mp4a|\.mp3|lpcm|sowt|twos)/;
const CODEC_NAMES: [RegExp, string][] = [
  [/^(hvc|hev|dvh)/, "HEVC (H.265)"],
  [/^av01/, "AV1"],
  [/^vp0/, "VP9"],
  [/^(apc|ap4)/, "ProRes"],
  [/^mp4v/, "MPEG-4 Part 2"],
];

function checkCodecs({ pictureCodecs, soundCodecs }: Movie): void {
  const [first] = pictureCodecs;
  if (first === undefined) throw refuse(415, "unsupported_video.noPicture");
  if (!PHONE_H264.test(first)) {
    const codec = CODEC_NAMES.find(([pattern]) => pattern.test(first))?.[1];
    if (codec) throw refuse(415, "unsupported_video.codec", { codec });
    throw refuse(415, first.startsWith("avc") ? "unsupported_video.colour" : "unsupported_video.otherCodec");
  }
  if (soundCodecs.length > 0 && !soundCodecs.some((codec) => PHONE_SOUND.test(codec)))
    throw refuse(415, "unsupported_video.sound");
}

function wholeMovie(reader: FileReader): Movie {
  try {
    return readMovie(reader);
  } catch (error) {
    throw error instanceof RangeError ? refuse(400, "damaged_file.video") : error;
  }
}

/** The duration in seconds of an MP4 or MOV that every phone can play. Any other is refused. */
export function playableDuration(reader: FileReader): number {
  const movie = wholeMovie(reader);
  checkCodecs(movie);
  const seconds = Math.round(movie.seconds * 1000) / 1000;
  if (!(seconds > 0 && Number.isFinite(seconds))) throw refuse(400, "damaged_file.video");
  return seconds;
}
