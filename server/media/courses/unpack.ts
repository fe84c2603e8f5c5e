import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { mime } from "@fastify/send";
import type { Course } from "@/domain/schemas/course";
import { mapAtOnce } from "@/domain/atOnce";
import { keepAll, storedName, withDraft, writeHashed, type Hashes } from "../store";
import { withZipMembers } from "./entries";
import { findCourse } from "./layout";

export type UnpackedCourse = { course: Course; members: (Hashes & { name: string; mime: string })[] };

/** As many as Node has threads for files and for inflating. */
const LANES = 4;

/** Stores each file of a zipped course under its hash. Nothing leaves the draft folder until all of it is known to be whole. */
export function unpackCourse(file: string, mediaDir: string): Promise<UnpackedCourse> {
  return withZipMembers(file, async (zipped) => {
    const { course, members } = await findCourse(zipped);
    return withDraft(mediaDir, async (folder) => {
      await mkdir(folder);
      const drafts = new Map<string, string>();
      const unpacked = await mapAtOnce(LANES, members, async ({ name, read }, index) => {
        const draft = join(folder, String(index));
        const hashes = await writeHashed(draft, read());
        drafts.set(storedName({ ...hashes, path: name, purpose: "lesson" }), draft);
        return { name, mime: mime.getType(name) ?? "application/octet-stream", ...hashes };
      });
      await keepAll(mediaDir, drafts);
      return { course, members: unpacked };
    });
  });
}
