import { useCallback, useEffect, useState } from "react";
import { currentQuiz } from "@/data/openLesson";
import { contentIdOf } from "@/domain/contentId";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useReachable } from "../useReachable";
import { useSession } from "../useSession";
import { useLessonPlace } from "./useLessonPlace";

export type CurrentQuiz = {
  quiz: PackagedLesson;
  /** Call before an attempt begins. Offline, or with a slow server, the quiz stays as it is. */
  takeCurrent(): Promise<void>;
};

/** The open quiz, replaced by the server's version when the outline tells of one. An attempt under way keeps its own. */
export function useCurrentQuiz(opened: PackagedLesson): CurrentQuiz {
  const { api } = useSession();
  const reachable = useReachable();
  const { course, index } = useLessonPlace();
  const listedId = course?.lessons[index]?.contentId;
  const [{ quiz, contentId }, setHeld] = useState(() => ({ quiz: opened, contentId: contentIdOf(opened) }));

  const takeCurrent = useCallback(
    () =>
      currentQuiz(api, opened.id).then(
        (current) => current && setHeld({ quiz: current, contentId: contentIdOf(current) }),
      ),
    [api, opened.id],
  );

  useEffect(() => {
    if (reachable && listedId && listedId !== contentId) void takeCurrent();
  }, [reachable, listedId, contentId, takeCurrent]);

  return { quiz, takeCurrent };
}
