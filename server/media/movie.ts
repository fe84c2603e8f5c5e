import { Box } from "./boxes";
import type { FileReader } from "./fileReader";

export type Movie = { pictureCodecs: string[]; soundCodecs: string[]; seconds: number };
type Track = { box: Box; id: number; kind: string };

const NEEDED_BOXES = ["ftyp", "moov", "moof", "mdat"];
const MAX_TRACKS = 100;
/** Where the boxes inside a picture's sample description begin. */
const PICTURE_ENTRY_BYTES = 78;

function damaged(what: string): never {
  throw new RangeError(what);
}

const isPlayed = ({ kind }: Track): boolean => kind === "vide" || kind === "soun";
const timescaleOf = (header: Box): number => header.number(4 + 2 * header.timeBytes);
const tablesOf = ({ box }: Track): Box => box.get("mdia/minf/stbl");
/** How many of these flags are set, and so how many of their fields are present. */
const present = (flags: number, ...bits: number[]): number => bits.filter((bit) => flags & bit).length;

function checkWhole(file: Box): void {
  let last = "";
  // Some cameras append data of their own, which players ignore.
  for (const { type, isCut } of file.children()) {
    if (isCut && NEEDED_BOXES.includes(type)) damaged(`The box ${type} is cut off.`);
    if (type === "mdat" || type === "moof") last = type;
  }
  if (last !== "mdat") damaged("The pictures are missing.");
}

function readTracks(moov: Box): Track[] {
  const tracks: Track[] = [];
  for (const box of moov.all("trak")) {
    const header = box.get("tkhd");
    tracks.push({ box, id: header.number(4 + 2 * header.timeBytes), kind: box.get("mdia/hdlr").letters(8) });
    if (tracks.length > MAX_TRACKS) damaged("There are too many tracks.");
  }
  return tracks;
}

/** The sample description's type, and for H.264 its profile: "avc1.64". */
function codecOf(track: Track): string {
  const [entry] = tablesOf(track).get("stsd").children(8);
  if (!entry) return "";
  const profile = entry.type.startsWith("avc") && entry.find("avcC", PICTURE_ENTRY_BYTES)?.number(1, 1);
  return profile ? `${entry.type}.${profile.toString(16)}` : entry.type;
}

function lastChunkAt(track: Track): number {
  const offsets = tablesOf(track).find("stco") ?? tablesOf(track).find("co64");
  const count = offsets?.number(4);
  const width = offsets?.type === "co64" ? 8 : 4;
  return offsets && count ? offsets.number(8 + (count - 1) * width, width) : 0;
}

/** The headers take trimming into account, as players do. But the movie's also counts subtitles, which players do not. */
function plainSeconds(moov: Box, tracks: Track[]): number {
  const header = moov.get("mvhd");
  const longest = (some: Track[]): number =>
    Math.max(
      0,
      ...some.map(({ box }) => box.get("tkhd")).map((own) => own.number(12 + 2 * own.timeBytes, own.timeBytes)),
    );
  const played = longest(tracks.filter(isPlayed));
  const outlasted = played > 0 && longest(tracks) > played;
  return (outlasted ? played : header.number(8 + 2 * header.timeBytes, header.timeBytes)) / timescaleOf(header);
}

function ticksBeforeFragments(track: Track): number {
  const runs = tablesOf(track).get("stts");
  let ticks = 0;
  for (let run = runs.number(4); run > 0; run -= 1) ticks += runs.number(run * 8) * runs.number(run * 8 + 4);
  return ticks;
}

function ticksOfRun(run: Box, usual: number): number {
  const [flags, count] = [run.number(0), run.number(4)];
  let ticks = 0;
  if (flags & 0x100) {
    const [first, step] = [8 + 4 * present(flags, 0x1, 0x4), 4 * present(flags, 0x100, 0x200, 0x400, 0x800)];
    for (let frame = 0; frame < count; frame += 1) ticks += run.number(first + frame * step);
  }
  return ticks || count * usual;
}

/** A fragmented file's header covers only what precedes the fragments, so their frames are added up. */
function fragmentedSeconds(file: Box, defaults: Box, tracks: Track[]): number {
  const sums = new Map(tracks.map((track) => [track.id, { track, usual: 0, ticks: ticksBeforeFragments(track) }]));
  for (const trex of defaults.all("trex")) {
    const sum = sums.get(trex.number(4));
    if (sum) sum.usual = trex.number(12);
  }
  for (const fragment of file.all("moof")) {
    for (const part of fragment.all("traf")) {
      const header = part.get("tfhd");
      const [flags, sum] = [header.number(0), sums.get(header.number(4))];
      if (!sum) continue;
      const own = flags & 0x8 && header.number(8 + 8 * present(flags, 0x1) + 4 * present(flags, 0x2));
      for (const run of part.all("trun")) sum.ticks += ticksOfRun(run, own || sum.usual);
    }
  }
  return Math.max(...Array.from(sums.values(), ({ track, ticks }) => ticks / timescaleOf(track.box.get("mdia/mdhd"))));
}

/** Reads an MP4's or MOV's index, in time that follows its size and in fixed memory. Damage is a `RangeError`. */
export function readMovie(reader: FileReader): Movie {
  const file = new Box(reader);
  checkWhole(file);
  const moov = file.get("moov");
  const tracks = readTracks(moov);
  const played = tracks.filter(isPlayed);
  if (played.some((track) => lastChunkAt(track) >= reader.size)) damaged("The pictures are cut off.");
  const defaults = moov.find("mvex");
  const codecs = (kind: string): string[] => played.filter((track) => track.kind === kind).map(codecOf);
  return {
    pictureCodecs: codecs("vide"),
    soundCodecs: codecs("soun"),
    seconds: defaults ? fragmentedSeconds(file, defaults, played) : plainSeconds(moov, tracks),
  };
}
