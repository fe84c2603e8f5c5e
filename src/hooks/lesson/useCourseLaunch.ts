import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { createCourseLaunch, type CourseLaunch, type CourseRecord } from "@/data/courseLaunch";
import { mainFileOf, type LessonContent } from "@/data/lessonFiles";
import type { CourseItem } from "@/domain/schemas/course";
import { systemClock as clock } from "@/offline/systemClock";
import type { Members } from "@/platform/course/types";
import { useSession } from "../useSession";
import { useLoaded, type Loaded } from "./useLoaded";

export type LaunchOrder = LessonContent & { item: CourseItem; title: string; openRecord(): Promise<CourseRecord> };
export type Launched = { address: string; members: Members; launch: CourseLaunch };

/** Launches the item once for as long as `order` is the same. `percent` is set while a phone fetches the course. */
export function useCourseLaunch(order: LaunchOrder): Loaded<Launched> & { percent?: number } {
  const { api, coursePlayer, profile, userId } = useSession();
  const { i18n } = useTranslation();
  const [percent, setPercent] = useState<number>();

  const start = useCallback(
    async (signal: AbortSignal): Promise<Launched> => {
      const { lesson, files, item, title } = order;
      const members = { list: lesson.files, main: mainFileOf(lesson), source: files };
      const [address, record] = await Promise.all([
        coursePlayer.open({ members, signal, onProgress: setPercent }),
        order.openRecord(),
      ]);
      const learner = { id: userId, name: profile.get().displayName };
      const standard = lesson.course?.standard ?? "html";
      const resumeKey = `${userId} ${lesson.id} ${item.id}`;
      const launch = createCourseLaunch({
        standard,
        item,
        title,
        language: i18n.language,
        resumeKey,
        learner,
        record,
        clock,
      });
      signal.addEventListener("abort", () => {
        // A course can remove the player from a browser.
        coursePlayer.doubt();
        if (api.reachable.get()) void coursePlayer.keep();
      });
      return { address, members, launch };
    },
    [order, api, coursePlayer, profile, userId, i18n],
  );
  const loaded = useLoaded(start);

  const launch = loaded.value?.launch;
  useEffect(() => {
    const watcher = AppState.addEventListener("change", () => launch?.flush());
    return () => watcher.remove();
  }, [launch]);

  return { ...loaded, percent };
}
