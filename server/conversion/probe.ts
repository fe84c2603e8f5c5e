import { z } from "zod";
import type { Ffmpeg } from "../school";
import { ConversionError, run, THREADS, type RunOptions } from "./ffmpeg";
import { DEMUXERS } from "./formats";

/** A stored file, and the extension that its bytes gave it. */
export type Source = { file: string; ext: string };

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default(""),
  r_frame_rate: z.string().default(""),
  avg_frame_rate: z.string().default(""),
  pix_fmt: z.string().default(""),
  color_transfer: z.string().default(""),
  field_order: z.string().default(""),
  channels: z.number().default(0),
  disposition: z.object({ attached_pic: z.number(), default: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
type Stream = z.infer<typeof streamSchema>;
const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.string().optional() }),
});

/** `width` and `height` are as it is shown: upright, and with square pixels. */
export type Picture = Pick<Stream, "index" | "width" | "height"> & {
  framesPerSec: number;
  isPhoneH264: boolean;
  isRgb: boolean;
  isInterlaced: boolean;
  hdrTransfer?: string;
};
export type Sound = { index: number; channels: number; isAac: boolean };
/** `statedSec` is what the file says of itself, and `isExact` whether a conversion must come out as long. */
export type Probed = Source & { picture?: Picture; sound?: Sound; statedSec?: number; isExact: boolean };

const MAX_PIXELS = 8192 * 4608;
const MAX_FRAME_RATE = 61;
const USUAL_FRAME_RATE = 30;
const PROBE_MS = 60_000;

/** An upload is untrusted: it gets one named demuxer, which can open no address and no playlist, and bounded frames. */
export function inputWords({ file, ext }: Source): string[] {
  const bounds = ["-max_pixels", String(MAX_PIXELS), "-threads", THREADS];
  return ["-protocol_whitelist", "file", "-f", DEMUXERS[ext] ?? "mov", ...bounds, "-i", `file:${file}`];
}

function ratio(text: string): number {
  const [above = 0, below = 0] = text.split(/[:/]/).map(Number);
  return above > 0 && below > 0 ? above / below : 0;
}

/** A recording without a steady rate states its clock's instead, such as 1,000. */
function frameRateOf({ r_frame_rate, avg_frame_rate }: Stream): number {
  const [stated, average] = [ratio(r_frame_rate), ratio(avg_frame_rate)];
  if (stated > 0 && stated <= MAX_FRAME_RATE) return Math.max(1, stated);
  return average > 20 && average <= MAX_FRAME_RATE ? average : USUAL_FRAME_RATE;
}

function toPicture(stream: Stream): Picture {
  const { index, codec_name, pix_fmt, color_transfer } = stream;
  const [wide, high] = [stream.width * (ratio(stream.sample_aspect_ratio) || 1), stream.height];
  const isTurned = stream.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    index,
    width: isTurned ? high : wide,
    height: isTurned ? wide : high,
    framesPerSec: frameRateOf(stream),
    isPhoneH264: codec_name === "h264" && /^yuvj?420p$/.test(pix_fmt),
    isRgb: /rgb|bgr|gbr|pal8/.test(pix_fmt),
    isInterlaced: /^[tb]{2}$/.test(stream.field_order),
    hdrTransfer: ["smpte2084", "arib-std-b67"].find((transfer) => transfer === color_transfer),
  };
}

export async function probe(ffmpeg: Ffmpeg, source: Source, options: Partial<RunOptions> = {}): Promise<Probed> {
  const lines: string[] = [];
  const fields = Object.keys(streamSchema.shape).join();
  const entries = `stream=${fields}:stream_disposition=attached_pic,default:stream_side_data=rotation:format=duration`;
  const words = ["-of", "json", "-show_entries", entries, ...inputWords(source)];
  await run(ffmpeg.ffprobe, words, { ...options, limitMs: PROBE_MS, onLine: (line) => lines.push(line) });
  const { streams, format } = reportSchema.parse(JSON.parse(lines.join("")));

  function main(type: string): Stream | undefined {
    const all = streams.filter(({ codec_type, disposition }) => codec_type === type && !disposition.attached_pic);
    return all.find(({ disposition }) => disposition.default) ?? all[0];
  }
  const [picture, sound] = [main("video"), main("audio")];
  if (picture ? picture.width === 0 : !sound?.channels) throw new ConversionError("unreadable");
  const hasHeader = ["mov", "matroska", "asf", "flac"].includes(DEMUXERS[source.ext] ?? "");
  return {
    ...source,
    picture: picture && toPicture(picture),
    sound: sound && { index: sound.index, channels: sound.channels, isAac: sound.codec_name === "aac" },
    statedSec: Number(format.duration) || undefined,
    isExact: hasHeader && !streams.some(({ codec_type }) => codec_type === "subtitle"),
  };
}
