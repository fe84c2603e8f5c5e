import { open, type FileHandle } from "node:fs/promises";
import type { ISOFile } from "mp4box";
import { refuse } from "./refusals";

type BoxPlace = { type: string; start: number; size: number };
type Movie = { pictureCodecs: string[]; soundCodecs: string[]; seconds: number; lastChunkAt: number };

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

/** The top-level boxes. One that runs past the end shows a cut-off file. */
async function listBoxes(handle: FileHandle, fileSize: number): Promise<BoxPlace[]> {
  const boxes: BoxPlace[] = [];
  for (let start = 0; start + 8 <= fileSize;) {
    const { buffer: header } = await handle.read(Buffer.alloc(16), 0, 16, start);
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

type Track = ISOFile["moov"]["traks"][number];

/** Reads the index alone, wherever it lies, so memory does not grow with the pictures. */
async function readIndex(handle: FileHandle, fileSize: number): Promise<ArrayBuffer> {
  const boxes = await listBoxes(handle, fileSize);
  const index = boxes.filter((box) => INDEX_BOXES.includes(box.type));
  const endsInPictures = boxes.findLast((box) => box.type === "mdat" || box.type === "moof")?.type === "mdat";
  const indexBytes = index.reduce((sum, box) => sum + box.size, 0);
  if (!endsInPictures || indexBytes > MAX_INDEX_BYTES) throw refuse.damaged("video");

  const bytes = new Uint8Array(indexBytes);
  let filled = 0;
  for (const { start, size } of index) filled += (await handle.read(bytes, filled, size, start)).bytesRead;
  return bytes.buffer;
}

/** A fragmented file's header covers only what precedes the fragments, so their frames are added up. */
function fragmentedSeconds({ moov, moofs }: ISOFile, { tkhd, mdia }: Track): number {
  const defaults = moov.mvex?.trexs.find((trex) => trex.track_id === tkhd.track_id);
  const { sample_counts, sample_deltas } = mdia.minf.stbl.stts;
  let ticks = sample_counts.reduce((sum, count, run) => sum + count * (sample_deltas[run] ?? 0), 0);
  for (const { tfhd, truns } of moofs.flatMap((moof) => moof.trafs)) {
    if (tfhd.track_id !== tkhd.track_id) continue;
    const usual = tfhd.default_sample_duration || (defaults?.default_sample_duration ?? 0);
    for (const trun of truns)
      ticks += trun.sample_duration.reduce((sum, each) => sum + each, 0) || trun.sample_count * usual;
  }
  return ticks / mdia.mdhd.timescale;
}

function describeMovie(parsed: ISOFile): Movie {
  const { traks, mvex, mvhd } = parsed.moov;
  const [pictures = [], sounds = []] = ["vide", "soun"].map((kind) =>
    traks.filter((track) => track.mdia.hdlr.handler === kind),
  );
  const tracks = [...pictures, ...sounds];
  const codecOf = (track: Track): string => {
    const [entry] = track.mdia.minf.stbl.stsd.entries;
    return entry?.getCodec?.() ?? entry?.type ?? "";
  };
  return {
    pictureCodecs: pictures.map(codecOf),
    soundCodecs: sounds.map(codecOf),
    // The header's duration takes trimming into account, as players do.
    seconds: mvex
      ? Math.max(...tracks.map((track) => fragmentedSeconds(parsed, track)))
      : mvhd.duration / mvhd.timescale,
    lastChunkAt: Math.max(
      0,
      ...tracks.map(({ mdia: { minf } }) => (minf.stbl.stco ?? minf.stbl.co64)?.chunk_offsets.at(-1) ?? 0),
    ),
  };
}

async function parseMovie(index: ArrayBuffer): Promise<Movie> {
  const { createFile, Log, MP4BoxBuffer } = await import("mp4box");
  // It would print an error for each of the harmless notes that QuickTime files carry.
  Log.error = () => undefined;
  try {
    // `appendBuffer` would also make an object for every frame, which holds the thread for seconds on a long lecture.
    const parser = createFile();
    parser.checkBuffer(MP4BoxBuffer.fromArrayBuffer(index, 0));
    parser.parse();
    return describeMovie(parser);
  } catch {
    throw refuse.damaged("video");
  }
}

function checkCodecs({ pictureCodecs, soundCodecs }: Movie): void {
  const [first] = pictureCodecs;
  if (first === undefined) throw refuse.noPicture();
  if (!PHONE_H264.test(first)) {
    throw refuse.videoFormat(CODEC_NAMES.find(([pattern]) => pattern.test(first))?.[1] ?? "a codec other than H.264");
  }
  if (soundCodecs.length > 0 && !soundCodecs.some((codec) => PHONE_SOUND.test(codec))) {
    throw refuse.videoFormat("a sound format other than AAC");
  }
}

/** The duration in seconds of an MP4 or MOV that every phone can play. Any other is refused. */
export async function playableDuration(file: string, fileSize: number): Promise<number> {
  const handle = await open(file);
  const movie = await parseMovie(await readIndex(handle, fileSize).finally(() => handle.close()));
  checkCodecs(movie);
  if (!(movie.seconds > 0 && Number.isFinite(movie.seconds)) || movie.lastChunkAt >= fileSize)
    throw refuse.damaged("video");
  return Math.round(movie.seconds * 1000) / 1000;
}
