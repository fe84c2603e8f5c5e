import ISO6391 from "iso-639-1";
import { useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { LessonContent } from "@/data/lessonFiles";
import { readCues } from "@/domain/captions";
import { closestTrack, withDirection } from "@/domain/learning/cues";
import type { TextTracks } from "@/platform/video/types";
import { useSession } from "../useSession";
import { useLoaded } from "./useLoaded";
import type { ChangeChoices, PlayerChoices } from "./usePlayerChoices";

/** `cues` are there with captions off too, for the transcript. */
export type Captions = TextTracks & { language: string | undefined; failed: boolean; reload(): void };

/** Reads one language at a time, apart from the video, which plays whatever becomes of this. */
export function useCaptions({ lesson, files }: LessonContent, choices: PlayerChoices, change: ChangeChoices): Captions {
  const { t, i18n } = useTranslation();
  const { reachable } = useSession().api;
  const file = closestTrack(lesson.captions ?? [], choices.language ?? i18n.language);
  const { value, error, reload } = useLoaded(
    useCallback(async () => file && { file, cues: withDirection(readCues(await files.readText(file))) }, [files, file]),
  );
  const failed = !!error;
  useEffect(
    () => (failed ? reachable.subscribe(() => reachable.get() && reload()) : undefined),
    [failed, reachable, reload],
  );

  const languages = useMemo(
    () =>
      (lesson.captions ?? []).map(({ language: tag }) => {
        const [base = "", ...rest] = tag.split("-");
        const language = ISO6391.getNativeName(base.toLowerCase()) || base;
        const variant = rest.join(", ");
        return { tag, name: variant ? t("lesson.captions.variant", { language, variant }) : language };
      }),
    [lesson.captions, t],
  );

  return {
    languages,
    language: file?.language,
    shown: choices.captionsOn ? file?.language : undefined,
    cues: value?.file === file ? value?.cues : undefined,
    onChoose: (language) => change(language ? { captionsOn: true, language } : { captionsOn: false }),
    failed,
    reload,
  };
}
