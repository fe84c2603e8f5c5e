import type { Quality } from "@/domain/recordings";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { SILENCE_MS } from "@/offline/connection";
import { DamagedFileError, type OpenLesson } from "@/offline/packages";
import { receiveRange } from "@/offline/fileRange";
import { receiveWholeFile } from "@/offline/wholeFile";
import type { MemberSource } from "@/platform/course/types";
import { openServerFile, openStoredFile } from "@/platform/sharing";
import type { Handover } from "@/platform/sharing.types";
import { streamAddress } from "@/platform/video/streamAddress";
import type { VideoAddress } from "@/platform/video/types";
import type { Session } from "./session";

/** Where a lesson's files come from. The screens do not know whether that is the device or the server. */
export type LessonFiles = MemberSource & {
  /** For a file that does not play: rejects with the cause if it finds one, and is true if it mended the file. */
  check(file: MediaFile): Promise<boolean>;
  /** The size in which a recording is on the device. The server has both. */
  storedQuality?: Quality;
  /** How long a player may wait before the file is checked. */
  patienceMs: number;
  videoAddress(file: MediaFile): Promise<VideoAddress>;
  readText(file: MediaFile): Promise<string>;
  /** Hands an attachment to another app. */
  open(file: MediaFile, how: Handover): Promise<void>;
};

export type LessonContent = { lesson: PackagedLesson; files: LessonFiles };

/** The video of a lecture, or the page of a simulation. */
export function mainFileOf({ id, files, mediaPath }: PackagedLesson): MediaFile {
  const file = files.find(({ path }) => path === mediaPath);
  if (!file) throw new TypeError(`Lesson ${id} has no main file.`);
  return file;
}

/** A file on the device is ready at once, so a player that waits this long for one has met damage. */
const STORED_PATIENCE_MS = 3_000;

export function storedFiles(stored: OpenLesson): LessonFiles {
  async function check(file: MediaFile): Promise<boolean> {
    const outcome = await stored.repair(file);
    if (outcome === "damaged") throw new DamagedFileError("A file of this lesson is damaged.");
    return outcome === "mended";
  }

  return {
    check,
    storedQuality: stored.quality,
    patienceMs: STORED_PATIENCE_MS,
    videoAddress: async (file) => ({ uri: stored.uriOf(file) }),
    readText: (file) => stored.readText(file),
    read: stored.read,
    async storedUri(file) {
      await check(file);
      return stored.uriOf(file);
    },
    async open(file, how) {
      await check(file);
      await openStoredFile(stored.uriOf(file), file, how);
    },
  };
}

export function serverFiles(session: Session): LessonFiles {
  const { api } = session;
  return {
    async check({ path }) {
      // A player hides the HTTP status, so one byte is asked for here, where a 401 or a 404 is seen.
      const reply = await api.open("GET /media/{path}", { params: { path }, headers: { Range: "bytes=0-0" } });
      reply.close();
      return false;
    },
    patienceMs: SILENCE_MS,
    videoAddress: ({ path }) => streamAddress(session, path),
    async readText(file) {
      const decoder = new TextDecoder();
      let text = "";
      await receiveWholeFile(api, file, (bytes) => (text += decoder.decode(bytes, { stream: true })));
      return text;
    },
    read: (file, range, take) => receiveRange(api, file, range, take),
    open: (file, how) => openServerFile(api, file, how),
  };
}
