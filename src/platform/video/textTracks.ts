import type { UseTextTracks } from "./types";

/** The phones' players show only the tracks inside a file, so there the app draws captions itself. */
export const playerDrawsCaptions: boolean = false;

export const useTextTracks: UseTextTracks = () => undefined;
