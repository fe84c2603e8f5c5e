/** A file that the caller may read. `source` is its place on disk, or its bytes if it has none. `etag` has no quotes. */
export type ServedFile = {
  source: string | Buffer;
  name: string;
  mime: string;
  etag: string;
  durationSec?: number;
  isMember?: boolean;
};
