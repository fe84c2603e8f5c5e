import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { LessonDownload, LibraryState, PackageDownload } from "@/offline/packages";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

const packageOf = (state: LibraryState, programId: string): PackageDownload | undefined =>
  state.packages.find((item) => item.programId === programId);

export function useDownloads(): LibraryState {
  return useObservable(useSession().library.state);
}

export function useDownloadsPhase(): LibraryState["phase"] {
  return useObservable(useSession().library.state, (state) => state.phase);
}

export function usePackageDownload(programId: string): PackageDownload | undefined {
  return useObservable(useSession().library.state, (state) => packageOf(state, programId));
}

export function useLessonDownload(programId: string, lessonId: string): LessonDownload | undefined {
  return useObservable(useSession().library.state, (state) => packageOf(state, programId)?.lessons[lessonId]);
}

/** Looks for updates, of one program or all, whenever the screen comes into view. */
export function useUpdateCheck(programId?: string): void {
  const { library } = useSession();
  useFocusEffect(useCallback(() => void library.refresh(programId), [library, programId]));
}
