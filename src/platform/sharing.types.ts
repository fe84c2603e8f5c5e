import type { MediaFile } from "@/domain/schemas/media";

/** `path` is the server's and gives the true extension; `name` is what the user sees. */
export type OutgoingFile = Pick<MediaFile, "path" | "name" | "mime"> & { sizeBytes?: number };
