import { writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { finishStep } from "../jobs/conversionResults";
import { withDraft } from "../media/store";
import { videoBytes, type VideoOptions } from "./files";
import type { TestSchool } from "./school";

type Lesson = Pick<PackagedLesson, "id">;
const read = ({ admin }: TestSchool, { id }: Lesson): Promise<PackagedLesson> => admin.get(`/lessons/${id}`);

async function giveVersion(
  school: TestSchool,
  lesson: Lesson,
  step: "full" | "small",
  options: VideoOptions,
): Promise<PackagedLesson> {
  const { upload, files, durationSec = 10 } = await read(school, lesson);
  const sha256 = (upload ?? files[0])?.sha256 ?? "";
  await withDraft(school.server.school.mediaDir, async (file) => {
    await writeFile(file, videoBytes({ durationSec, seed: step + sha256, ...options }));
    await finishStep(school.server.school, { sha256, leaseId: null, step }, { file, kind: "video", durationSec });
  });
  return read(school, lesson);
}

/** Ends a conversion as the job does, without ffmpeg: the version is a playable `videoBytes` of the lesson's length. */
export const giveSmallVersion = (school: TestSchool, lesson: Lesson, options: VideoOptions = {}) =>
  giveVersion(school, lesson, "small", options);

export const giveFullVersion = (school: TestSchool, lesson: Lesson, options: VideoOptions = {}) =>
  giveVersion(school, lesson, "full", options);

/** Uploads a video that then counts as one that phones cannot play, until `giveFullVersion`. Gives its path. */
export async function uploadUnconverted(school: TestSchool, options: VideoOptions = {}): Promise<string> {
  const { path, sha256 } = await school.admin.upload(videoBytes({ seed: crypto.randomUUID(), ...options }), "a.mp4");
  await school.db.updateTable("recordings").set({ playsAsIs: 0, step: "full" }).where("sha256", "=", sha256).execute();
  return path;
}

/** For a school with `FFMPEG: "ffmpeg"`: the lesson once its small version is made. */
export async function converted(school: TestSchool, lesson: Lesson): Promise<PackagedLesson> {
  for (;;) {
    const failed = await school.db.selectFrom("recordings").selectAll().where("failure", "is not", null).execute();
    const now = await read(school, lesson);
    const failure = failed.find(({ sha256 }) => sha256 === (now.upload ?? now.files[0])?.sha256);
    if (failure) throw new Error(`The conversion failed: ${failure.failure}, ${failure.failureDetail}`);
    if (now.smallFile) return now;
    await sleep(100);
  }
}
