import { useEffect, useEffectEvent } from "react";
import type { UseTextTracks } from "./types";

export const playerDrawsCaptions: boolean = true;

/** A browser reads a cue's text as WebVTT markup. */
const asCueText = (text: string): string => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/** Hands the captions to the video element, which shows them in fullscreen too and lists them in its own menu. */
export const useTextTracks: UseTextTracks = (view, given) => {
  const { languages, shown, cues } = given ?? {};

  const followMenu = useEffectEvent((tracks: TextTrackList) => {
    const chosen = [...tracks].find(({ mode }) => mode === "showing")?.language;
    if (chosen !== shown) given?.onChoose(chosen);
  });

  useEffect(() => {
    const video: HTMLVideoElement | undefined = view.current?.nativeRef.current;
    if (!video || !languages) return;
    const { textTracks } = video;
    for (const { tag, name } of languages) {
      const track =
        [...textTracks].find(({ language }) => language === tag) ?? video.addTextTrack("captions", name, tag);
      track.mode = tag === shown ? "showing" : "disabled";
      if (track.cues?.length !== 0) continue;
      for (const { startSec, endSec, text } of cues ?? []) track.addCue(new VTTCue(startSec, endSec, asCueText(text)));
    }
    const follow = (): void => followMenu(textTracks);
    textTracks.addEventListener("change", follow);
    return () => textTracks.removeEventListener("change", follow);
  }, [view, languages, shown, cues]);
};
