import { Box } from "./boxes";
import type { FileReader } from "./fileReader";

/** The tags of phones, EXIF and XMP, and the data tracks of action cameras, drones and dashboard cameras. */
const POSITION =
  /\xa9xyz|loci|(?<![a-z])[Ll]ocation|LOCATION|[Ll]atitude|GPS|gps |Exif\0|\$G[PN]RMC|gpmd|camm|djmd|rtmd|CTMD/;
const WITHOUT_TAGS = ["mdat", "moof", "mfra", "sidx", "free", "skip", "mdia"];
const FIRST_SAMPLE_BYTES = 1_024;

function dataTrackTells(reader: FileReader, track: Box): boolean {
  if (["vide", "soun"].includes(track.get("mdia/hdlr").letters(8))) return false;
  const tables = track.get("mdia/minf/stbl");
  const offsets = tables.find("stco") ?? tables.find("co64");
  const firstAt = offsets?.number(4) ? offsets.number(8, offsets.type === "co64" ? 8 : 4) : reader.size;
  return (
    tables.get("stsd").has(POSITION) ||
    reader.has(POSITION, firstAt, Math.min(reader.size, firstAt + FIRST_SAMPLE_BYTES))
  );
}

function anyTells(reader: FileReader, parent: Box, inner: string[]): boolean {
  for (const box of parent.children()) {
    // A camera's own data after the last box could hold anything.
    if (box.isCut) return true;
    if (box.type === inner[0]) {
      if (anyTells(reader, box, inner.slice(1)) || (box.type === "trak" && dataTrackTells(reader, box))) return true;
    } else if (!WITHOUT_TAGS.includes(box.type) && box.has(POSITION)) return true;
  }
  return false;
}

/** Whether an MP4 or MOV may say where it was recorded. A false alarm only costs a copy without its tags. */
export function mayTellPosition(reader: FileReader): boolean {
  try {
    return anyTells(reader, new Box(reader), ["moov", "trak"]);
  } catch (error) {
    if (error instanceof RangeError) return true;
    throw error;
  }
}
