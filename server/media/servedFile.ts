/** A file that the caller may read. `file` is its place on disk, and `etag` has no quotes. */
export type ServedFile = { file: string; name: string; mime: string; etag: string; durationSec?: number };
