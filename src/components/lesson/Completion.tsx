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
};

/** "Mark complete" records nothing itself: the rule of the lesson's type does, and the button leads on once it has. */
export function Completion({ missing, justFinished }: CompletionProps): ReactElement {
  const { t } = useTranslation();
  const { lessonId, next, goOn } = useLessonPlace();
  const completed = useLessonProgress(lessonId).state === "completed";
  const [revisited] = useState(completed && !justFinished);
  const [asked, setAsked] = useState(false);

  if (!completed) {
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
      </>
    );
  }

  const onward = next ? t("lesson.next") : t("lesson.toProgram");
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
