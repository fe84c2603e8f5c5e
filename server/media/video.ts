import { refuse, type ApiError } from "../http/errors";
import { withReader, type FileReader } from "./fileReader";
import { readMovie, type Movie } from "./movie";
import { mayTellPosition } from "./moviePosition";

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

/** Why some phones cannot play it, if so. */
export function codecRefusal({ pictureCodecs, soundCodecs }: Movie): ApiError | undefined {
  const [first] = pictureCodecs;
  if (first === undefined) return refuse(415, "unsupported_video.noPicture");
  if (!PHONE_H264.test(first)) {
    const codec = CODEC_NAMES.find(([pattern]) => pattern.test(first))?.[1];
    if (codec) return refuse(415, "unsupported_video.codec", { codec });
    return refuse(415, first.startsWith("avc") ? "unsupported_video.colour" : "unsupported_video.otherCodec");
  }
  if (soundCodecs.length > 0 && !soundCodecs.some((codec) => PHONE_SOUND.test(codec)))
    return refuse(415, "unsupported_video.sound");
  return undefined;
}

/** Undefined for anything but a whole MP4 or MOV with a duration. */
export function wholeMovie(reader: FileReader): Movie | undefined {
  try {
    const movie = readMovie(reader);
    const seconds = Math.round(movie.seconds * 1000) / 1000;
    return seconds > 0 && Number.isFinite(seconds) ? { ...movie, seconds } : undefined;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** Fit for learners is what every phone plays, and what does not say where it was recorded. */
export function describeMovie(file: string): Promise<{ seconds: number; isFitForLearners: boolean } | undefined> {
  return withReader(file, (reader) => {
    const movie = wholeMovie(reader);
    return movie && { seconds: movie.seconds, isFitForLearners: !codecRefusal(movie) && !mayTellPosition(reader) };
  });
}
