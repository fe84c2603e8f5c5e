import { open, type FileHandle } from "node:fs/promises";
import type { Movie } from "mp4box";
import { refuse } from "./refusals";

type BoxPlace = { type: string; start: number; size: number };

const INDEX_BOXES = ["ftyp", "moov", "moof"];
const MAX_INDEX_BYTES = 64_000_000;
/** Baseline, Main and High. The higher profiles have 10-bit or full-resolution colour, which phones lack. */
const PHONE_H264 = /^avc[13]\.(42|4d|64)/i;
const PHONE_SOUND = /^(mp4a|\.mp3|lpcm|sowt|twos)/;
const CODEC_NAMES: [RegExp, string][] = [
  [/^(hvc|hev|dvh)/, "HEVC (H.265)"],
  [/^avc/, "H.264 with 10-bit, 4:2:2 or 4:4:4 colour instead of 8-bit 4:2:0"],
  [/^av01/, "AV1"],
  [/^vp0/, "VP9"],
  [/^(apc|ap4)/, "ProRes"],
  [/^mp4v/, "MPEG-4 Part 2"],
];

async function readAt(handle: FileHandle, start: number, length: number): Promise<Buffer> {
  return (await handle.read(Buffer.alloc(length), 0, length, start)).buffer;
}

/** The top-level boxes. One that runs past the end shows a cut-off file. */
async function listBoxes(handle: FileHandle, fileSize: number): Promise<BoxPlace[]> {
  const boxes: BoxPlace[] = [];
  for (let start = 0; start + 8 <= fileSize;) {
    const header = await readAt(handle, start, 16);
    const type = header.toString("latin1", 4, 8);
    const declared = header.readUInt32BE(0);
    const size = declared === 1 ? Number(header.readBigUInt64BE(8)) : declared || fileSize - start;
    if (size < 8 || start + size > fileSize) {
      if (type === "mdat" || INDEX_BOXES.includes(type)) throw refuse.damaged("video");
      // Some cameras append data of their own, which players ignore.
      break;
    }
    boxes.push({ type, start, size });
    start += size;
  }
  return boxes;
}

/** Parses the index alone, wherever it lies, so memory does not grow with the pictures. */
async function readMovie(handle: FileHandle, fileSize: number): Promise<Movie> {
  const boxes = await listBoxes(handle, fileSize);
  const index = boxes.filter((box) => INDEX_BOXES.includes(box.type));
  const endsInPictures = boxes.findLast((box) => box.type === "mdat" || box.type === "moof")?.type === "mdat";
  if (!endsInPictures || index.reduce((sum, box) => sum + box.size, 0) > MAX_INDEX_BYTES) throw refuse.damaged("video");

  const parts: Buffer[] = [];
  for (const box of index) parts.push(await readAt(handle, box.start, box.size));
  const { createFile, MP4BoxBuffer } = await import("mp4box");
  try {
    const parser = createFile();
    parser.onError = () => undefined;
    parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(Buffer.concat(parts)).buffer, 0));
    const movie = parser.getInfo();
    const lastSamples = movie.isFragmented ? [] : parser.moov.traks.map((track) => track.samples.at(-1));
    if (movie.hasMoov && lastSamples.every((last) => !last || last.offset + last.size <= fileSize)) return movie;
  } catch {
    // Whatever the parser trips over, the index is not usable.
  }
  throw refuse.damaged("video");
}

function checkCodecs(movie: Movie): void {
  const videos = movie.tracks.filter((track) => track.video || track.track_width > 0);
  if (!videos.some((track) => PHONE_H264.test(track.codec))) {
    const codec = videos[0]?.codec;
    if (!codec) throw refuse.noPicture();
    throw refuse.videoFormat(CODEC_NAMES.find(([pattern]) => pattern.test(codec))?.[1] ?? "a codec other than H.264");
  }
  const sounds = movie.tracks.filter((track) => track.audio || track.volume > 0);
  if (sounds.length > 0 && !sounds.some((track) => PHONE_SOUND.test(track.codec))) {
    throw refuse.videoFormat("a sound format other than AAC");
  }
}

/** The duration in seconds of an MP4 or MOV that every phone can play. Any other is refused. */
export async function playableDuration(file: string, fileSize: number): Promise<number> {
  const handle = await open(file);
  const movie = await readMovie(handle, fileSize).finally(() => handle.close());
  checkCodecs(movie);
  // A fragmented file's header knows no duration. Any other's takes trimming into account, as players do.
  const seconds = movie.isFragmented
    ? Math.max(...[...movie.videoTracks, ...movie.audioTracks].map((track) => track.samples_duration / track.timescale))
    : movie.duration / movie.timescale;
  if (!(seconds > 0 && Number.isFinite(seconds))) throw refuse.damaged("video");
  return Math.round(seconds * 1000) / 1000;
}
