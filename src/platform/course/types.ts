import type { ToHost } from "@/domain/coursePlayer";
import type { MediaFile } from "@/domain/schemas/media";
import type { Api } from "@/offline/connection";
import type { FileStore } from "@/offline/fileStore";
import type { ByteRange } from "@/offline/packages";

/**
 * noOrigin: the server has no second origin. noWorker: the browser has no service workers. noServer: this build of the
 * phone app lacks the native server. notLoaded: the player did not start. left: the course opened another page.
 */
export type CourseProblem = "noOrigin" | "noWorker" | "noServer" | "notLoaded" | "left";

export class CourseError extends Error {
  override name = "CourseError";

  constructor(readonly code: CourseProblem) {
    super(code);
  }
}

/** Where the files of a packaged course come from. */
export type MemberSource = {
  read(file: MediaFile, range: ByteRange, take: (bytes: Uint8Array) => void): Promise<void>;
  /** Only if the lesson is on the device, and only for its main file. The others lie beside that. */
  storedUri?(file: MediaFile): Promise<string>;
};

export type Members = { list: MediaFile[]; main: MediaFile; source: MemberSource };

export type PlayerPorts = { api: Api; files: FileStore };

/** Puts the player on the device, where `kept` may be already. Resolves with the text that `OpenSite` needs. */
export type StorePlayer = (ports: PlayerPorts, kept: string | undefined) => Promise<string>;

export type SiteRequest = {
  members: Members;
  /** The site is served until this aborts. */
  signal: AbortSignal;
  /** Called only where the whole course must be fetched before it opens. */
  onProgress(percent: number): void;
};

/** Resolves with the address that `CourseFrame` shows, for one launch. */
export type OpenSite = (ports: PlayerPorts, kept: string, request: SiteRequest) => Promise<string>;

export type HostListener = {
  onConnected(send: (message: ToHost) => void): void;
  /** Anything at all, since the course can script its host. */
  onMessage(message: unknown): void;
  onProblem(error: unknown): void;
};

/** It is mounted for one launch, and no prop may change. */
export type CourseFrameProps = { address: string; title: string; members: Members; listener: HostListener };
