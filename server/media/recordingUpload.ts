import { ConversionError } from "../conversion/ffmpeg";
import { probe } from "../conversion/probe";
import type { Row } from "../db/tables";
import { refuse } from "../http/errors";
import type { School } from "../school";
import type { Inspection } from "./inspect";
import { inUploadWorker } from "./worker";

export type InspectedRecording = Inspection & { work: Pick<Row<"recordings">, "playsAsIs" | "step"> };

/** Tells what has to be done to an uploaded video or audio lecture. One that ffmpeg cannot open is refused. */
export async function inspectRecording(
  { ffmpeg }: School,
  file: string,
  found: Inspection,
): Promise<InspectedRecording> {
  // It is looked at again once the school has ffmpeg.
  if (!ffmpeg) return { ...found, work: { playsAsIs: 1, step: "full" } };
  if (found.kind === "video" && (await inUploadWorker("describeMovie", file))?.isFitForLearners)
    return { ...found, work: { playsAsIs: 1, step: "small" } };

  const { picture, statedSec } = await probe(ffmpeg, { file, ext: found.ext }, { urgent: true }).catch(
    (error: unknown) => {
      throw error instanceof ConversionError ? refuse(400, "damaged_file.video") : error;
    },
  );
  const kind = picture ? "video" : "audio";
  const mime = found.mime.replace(/^\w+/, kind);
  return { ...found, kind, mime, durationSec: found.durationSec ?? statedSec, work: { playsAsIs: 0, step: "full" } };
}
