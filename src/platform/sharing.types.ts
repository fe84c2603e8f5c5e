import type { MediaFile } from "@/domain/schemas/media";
import type { ServerFile } from "@/offline/wholeFile";

/** `path` is the server's and gives the true extension; `name` is what the user sees. */
export type OutgoingFile = ServerFile & Pick<MediaFile, "name" | "mime">;

/** To show a file, or to send it on. Only Android tells the two apart. */
export type Handover = "view" | "share";

export class NoViewerError extends Error {}
