import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Text } from "@/components/ui";
import { useLessonPlace } from "@/hooks/lesson/useLessonPlace";
import { useLessonProgress } from "@/hooks/sync/useLessonProgress";

export type CompletionProps = {
  /** What the rule of the lesson's type still asks for. */
  missing: string;
  /** The lesson was finished on this visit, before this was shown. */
  justFinished?: boolean;
  /** Something on screen is not stored, so there is more to do here even if the lesson is complete. */
  unsaved?: boolean;
  /** The learner can do nothing more here for now, and gets a way on. */
  stuck?: boolean;
};

/** "Mark complete" records nothing itself: the rule of the lesson's type does, and the button leads on once it has. */
export function Completion({ missing, justFinished, unsaved, stuck }: CompletionProps): ReactElement {
  const { t } = useTranslation();
  const { lessonId, next, goOn } = useLessonPlace();
  const completed = useLessonProgress(lessonId).state === "completed";
  const [revisited] = useState(completed && !justFinished);
  const [asked, setAsked] = useState(false);
  const onward = next ? t("lesson.next") : t("lesson.toProgram");

  if (!completed || unsaved) {
    return (
      <>
        {asked ? (
          <AlertPill tone="warning" message={t("lesson.notYet")} detail={missing} />
        ) : (
          <Text variant="detail" ink="secondary" centered>
            {missing}
          </Text>
        )}
        <Button variant="quiet" label={t("lesson.markComplete")} onPress={() => setAsked(true)} />
        {stuck && <Button label={onward} onPress={goOn} />}
      </>
    );
  }

  return (
    <>
      <AlertPill
        tone="success"
        message={revisited ? t("lesson.completedBefore") : t("lesson.allDone")}
        detail={next && t("lesson.upNext", { title: next.title })}
      />
      <Button label={revisited ? onward : t("lesson.markComplete")} onPress={goOn} />
    </>
  );
}
