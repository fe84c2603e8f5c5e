import { useEffect, useMemo } from "react";
import { createReflectionEditor, type LessonRef, type ReflectionEditor, type ReflectionView } from "@/offline/sync";
import { overlongReflection } from "@/offline/sync/overlongReflection";
import { useObservable } from "../useObservable";
import { useSession } from "../useSession";

export type ReflectionBox = ReflectionView & Pick<ReflectionEditor, "type" | "retry" | "discard" | "switchTo">;

/** Saves while typing, and completes the case study at the required length. */
export function useReflectionEditor({ id, programId, type: lessonType }: LessonRef): ReflectionBox {
  const { sync, store } = useSession();
  const { view, watch, ...calls } = useMemo(
    () => createReflectionEditor(sync, { id, programId, type: lessonType }, overlongReflection(store, id)),
    [sync, store, id, programId, lessonType],
  );
  useEffect(watch, [watch]);
  return { ...useObservable(view), ...calls };
}
