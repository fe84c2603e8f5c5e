import type { Quality } from "@/domain/recordings";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import type { Outline } from "@/domain/schemas/progress";
import type { Api } from "../connection";
import type { FileStore } from "../fileStore";
import type { Observable } from "../observable";
import type { Clock, Hasher, KeyValueStore, Randomness } from "../ports";

/** From `start` up to, but not including, `end`. */
export type ByteRange = { start: number; end: number };

/** A file on its way to the device, or being mended there. Nothing gets into it past the check of its blocks. */
export type IncomingFile = {
  file: MediaFile;
  /** What it still lacks, in order. */
  gaps(): readonly ByteRange[];
  /** Takes bytes that belong at `offset`, and skips those that it has. Rejects when they finish a block that is wrong. */
  accept(offset: number, bytes: Uint8Array): Promise<void>;
};

export type Attempt = {
  signal: AbortSignal;
  /** Why the try before this one failed. */
  lastError?: unknown;
  /** The lesson fails if this one does. */
  isLast: boolean;
};

/** One try at filling a file's gaps, from the first onward. The engine does the retrying. */
export type FileFetcher = (incoming: IncomingFile, attempt: Attempt) => Promise<void>;

export type { Quality };

export type NextLessons = {
  /** The unfinished lessons of a program, in the order in which the learner will come to them. Undefined until known. */
  of(programId: string): string[] | undefined;
  subscribe(listener: () => void): () => void;
};

export type MissingFile = {
  name: string;
  file: MediaFile;
  gaps: readonly ByteRange[];
  /** It can come in one request with other files of its course. */
  fitsBundle: boolean;
  /** It waits for more than a link: it is paused, has failed, or has no room. */
  stopped: boolean;
  mobileData: boolean;
};

export type DownloadsOptions = {
  api: Api;
  /** Only keys under `downloads/` are used. */
  store: KeyValueStore;
  /** Only the folder `packages` is used. */
  files: FileStore;
  hash: Hasher;
  clock: Clock;
  random: Randomness;
  /** True only on a link known to be cellular. */
  cellular: Observable<boolean>;
  isLessonCompleted(lessonId: string): boolean;
  /** What "Keep my next lessons" follows. By default nothing is known, and it holds what it has. */
  nextLessons?: NextLessons;
  /** Makes sure that the player of packaged courses is on the device. Cheap to repeat, and never rejects. */
  keepCoursePlayer?(): Promise<void>;
  /** By default, ranges through `api`. */
  fetchFile?: FileFetcher;
  /** True while the system fetches in the app's place. The engine then fetches no file itself. */
  handedOver?: Observable<boolean>;
};

/** Why work that is asked for does not go on. None of these uses a retry. */
export type Hold = "paused" | "needsSignIn" | "diskFull" | "needsConnection" | "needsWifi" | "converting";

/** Why work has stopped until the learner retries. */
export type Problem = "failed" | "unavailable" | "notAllowed" | "tooLarge";

/** Only a package is "partlySaved": it has all that the learner wants of it, and that is not the whole program. */
export type DownloadStatus = Hold | Problem | "queued" | "downloading" | "updateAvailable" | "partlySaved" | "done";

export type LessonDownload = {
  status: DownloadStatus;
  /** A whole version, perhaps an older one, opens without a connection. */
  saved: boolean;
  /** A file of the saved version has bad blocks. `status` is that of their repair. */
  damaged: boolean;
  /** "Keep my next lessons" holds it. */
  next: boolean;
  doneBytes: number;
  totalBytes: number;
};

export type PackageDownload = {
  programId: string;
  title: string;
  status: DownloadStatus;
  /** The first download is over, so `cancel` deletes nothing that opens. */
  established: boolean;
  /** Of the download or update under way. Both are 0 until the manifest has arrived. */
  doneBytes: number;
  totalBytes: number;
  /** What `update` would fetch, or null when no lesson has changed. */
  updateBytes: number | null;
  diskBytes: number;
  savedLessons: number;
  damagedLessons: number;
  /** All that is left to do is to fetch bad blocks again. */
  onlyRepair: boolean;
  /** What is under way replaces lessons that are on the device. */
  replacing: boolean;
  /** Every lesson is wanted, also those that the school will add. */
  whole: boolean;
  keepsNext: boolean;
  /** The saved videos that are not in the device's quality, with what they take now and would after `resize`. */
  otherSize: { count: number; nowBytes: number; thenBytes: number } | null;
  /** Of the program. */
  lessonCount: number;
  /** Only those that are wanted. */
  lessons: Record<string, LessonDownload>;
};

export type DownloadsState = {
  /** "unreadable": the device's storage could not be read, and `refresh` tries again. "noStorage": a private window. */
  phase: "loading" | "ready" | "unreadable" | "noStorage";
  /** In the order in which they were asked for. */
  packages: PackageDownload[];
  /** A file that two packages share counts once. */
  diskBytes: number;
  freeBytes: number | null;
  wifiOnly: boolean;
  quality: Quality;
};

/** One whole version of a lesson. Its files stay, through an update or a delete, until it is released. */
export type OpenLesson = {
  lesson: PackagedLesson;
  /** The size of its video on the device. `lesson` lists both. */
  quality: Quality;
  /** What is on the device, captions included. */
  files: MediaFile[];
  /** For one of `files`: a `file:` address on a phone, a `blob:` address in a browser. Of a course, only for the file at `mediaPath`. */
  uriOf(file: MediaFile): string;
  /** Checks and mends the file first. Rejects with `DamagedFileError` if that cannot be done now. */
  readText(file: MediaFile): Promise<string>;
  /**
   * Checks a file's blocks and fetches the bad ones. After "mended", `uriOf` gives a fresh address. "damaged" means
   * that they cannot be fetched now, and will be later. Never rejects.
   */
  repair(file: MediaFile): Promise<"intact" | "mended" | "damaged">;
  /** Checks and mends the blocks that it reads. Rejects with `DamagedFileError` if that cannot be done now. */
  read(file: MediaFile, range: ByteRange, take: (bytes: Uint8Array) => void): Promise<void>;
  release(): Promise<void>;
};

export type ProgramRef = { id: string; title: string };

/** A command resolves once it is stored, not when the download ends, and rejects if it could not be stored. */
export type Downloads = {
  /** The first subscriber starts the start-up checks at once, so the first screen should not subscribe. */
  state: Observable<DownloadsState>;
  /** Whether bytes are being fetched. Subscribing starts nothing. */
  busy: Observable<boolean>;
  /** Returns at once. A moment later it checks the records, goes on with downloads and looks for updates. */
  start(): void;
  /** Resolves when nothing more will be written. */
  stop(): Promise<void>;
  /** For the foreground and reconnects: checks the files again, and one package or all for updates. Never rejects. */
  refresh(programId?: string): Promise<void>;
  /** Tries again whatever the server did not allow. */
  enrollmentsChanged(): void;
  missingFiles(): MissingFile[];
  /** While `handedOver` holds: passes bytes that are on the device already through the block check. Never rejects. */
  takeIn(missing: MissingFile, source: FileFetcher): Promise<void>;

  /** As the stored manifest has it, which may be out of date. */
  outlineOf(programId: string): Outline | undefined;
  /** Null unless a whole version is on the device. Needs no connection. */
  openLesson(lessonId: string): Promise<OpenLesson | null>;

  /** The free bytes if they are below `sizeBytes` plus the margin, otherwise null. */
  shortOfSpace(sizeBytes: number): Promise<number | null>;
  /** The whole program, or these lessons beside those that are wanted already. */
  download(program: ProgramRef, lessonIds?: string[]): Promise<void>;
  /** Turned on, it takes the place of the whole program, and leaves single lessons. Turned off, it removes nothing. */
  keepNext(program: ProgramRef, on: boolean): Promise<void>;
  /** Replaces the saved videos by those in the device's quality, each once the new one is whole. */
  resize(programId: string): Promise<void>;
  update(programId: string): Promise<void>;
  pause(programId: string): Promise<void>;
  resume(programId: string): Promise<void>;
  retry(programId: string): Promise<void>;
  /** Lifts "Wi-Fi only" until this download or update ends. */
  allowMobileData(programId: string): Promise<void>;
  /** Deletes a first download. Of a later one, it drops only what is unfinished. */
  cancel(programId: string): Promise<void>;
  remove(programId: string): Promise<void>;
  /** Removing an unfinished one of the next lessons turns "Keep my next lessons" off, or it would come back. */
  removeLessons(programId: string, lessonIds: string[]): Promise<void>;
  /** Of one program or all. */
  removeFinished(programId?: string): Promise<void>;
  removeAll(): Promise<void>;
  /** For streaming, and for lessons that are not on the device yet. */
  setQuality(quality: Quality): Promise<void>;
  setWifiOnly(wifiOnly: boolean): Promise<void>;
};
