import type { Activity } from "./activity";
import type { DownloadStorage } from "./storage";
import type { DownloadsOptions } from "./types";

/** The ports, and the two owners of download state. Only their methods change it. */
export type Engine = Readonly<
  Required<DownloadsOptions> & {
    storage: DownloadStorage;
    activity: Activity;
    /** Bytes or lessons have arrived. Cheap enough to call for each. */
    progressed(): void;
  }
>;
