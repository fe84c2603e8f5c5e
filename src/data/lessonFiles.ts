import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import type { OpenLesson } from "@/offline/packages";
import { receiveWholeFile } from "@/offline/wholeFile";
import { openServerFile, openStoredFile } from "@/platform/sharing";
import { streamAddress } from "@/platform/video/streamAddress";
import type { VideoAddress } from "@/platform/video/types";
import type { Session } from "./session";

/** Where a lesson's files come from. The screens do not know whether that is the device or the server. */
export type LessonFiles = {
  videoAddress(file: MediaFile): Promise<VideoAddress>;
  readText(file: MediaFile): Promise<string>;
  /** Hands an attachment to another app. */
  open(file: MediaFile): Promise<void>;
};

export type LessonContent = { lesson: PackagedLesson; files: LessonFiles };

/** The video of a lecture, or the page of a simulation. */
export function mainFileOf({ id, files, mediaPath }: PackagedLesson): MediaFile {
  const file = files.find(({ path }) => path === mediaPath);
  if (!file) throw new TypeError(`Lesson ${id} has no main file.`);
  return file;
}

export function storedFiles(stored: OpenLesson): LessonFiles {
  return {
    videoAddress: async (file) => ({ uri: stored.uriOf(file) }),
    readText: (file) => stored.readText(file),
    open: (file) => openStoredFile(stored.uriOf(file), file),
  };
}

export function serverFiles(session: Session): LessonFiles {
  const { api } = session;
  return {
    async videoAddress({ path }) {
      // A player hides the HTTP status, so one byte is asked for here, where a 401 or a 404 is seen.
      const firstByte = api
        .open("GET /media/{path}", { params: { path }, headers: { Range: "bytes=0-0" } })
        .then((reply) => reply.close());
      const [address] = await Promise.all([streamAddress(session, path), firstByte]);
      return address;
    },
    async readText(file) {
      const decoder = new TextDecoder();
      let text = "";
      await receiveWholeFile(api, file, (bytes) => (text += decoder.decode(bytes, { stream: true })));
      return text;
    },
    open: (file) => openServerFile(api, file),
  };
}
