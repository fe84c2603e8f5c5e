import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { LessonDownload, DownloadsState, PackageDownload, Quality } from "@/offline/packages";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

const packageOf = (state: DownloadsState, programId: string): PackageDownload | undefined =>
  state.packages.find((item) => item.programId === programId);

export function useDownloads(): DownloadsState {
  return useObservable(useSession().downloads.state);
}

export function useDownloadsPhase(): DownloadsState["phase"] {
  return useObservable(useSession().downloads.state, (state) => state.phase);
}

/** The device's one setting, for downloads and streaming. Undefined until it has been read. */
export function useQuality(): Quality | undefined {
  return useObservable(useSession().downloads.state, ({ phase, quality }) =>
    phase === "loading" ? undefined : quality,
  );
}

export function usePackageDownload(programId: string): PackageDownload | undefined {
  return useObservable(useSession().downloads.state, (state) => packageOf(state, programId));
}

export function useLessonDownload(programId: string, lessonId: string): LessonDownload | undefined {
  return useObservable(useSession().downloads.state, (state) => packageOf(state, programId)?.lessons[lessonId]);
}

/** Looks for updates, of one program or all, whenever the screen comes into view. */
export function useUpdateCheck(programId?: string): void {
  const { downloads } = useSession();
  useFocusEffect(useCallback(() => void downloads.refresh(programId), [downloads, programId]));
}
