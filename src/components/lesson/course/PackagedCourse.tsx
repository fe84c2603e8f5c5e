import type { TFunction } from "i18next";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Column, ConfirmSheet, ListRow } from "@/components/ui";
import type { CourseRecord } from "@/data/courseLaunch";
import type { LessonContent } from "@/data/lessonFiles";
import { isFinished } from "@/domain/learning/scos";
import type { CourseItem } from "@/domain/schemas/course";
import type { ScoState } from "@/domain/schemas/progress";
import type { LaunchOrder } from "@/hooks/lesson/useCourseLaunch";
import { formatPercent, joinDetails } from "@/i18n/format";
import { LessonText } from "../LessonText";
import { CourseScreen } from "./CourseScreen";

export type PackagedCourseProps = LessonContent & {
  stateOf(item: CourseItem): ScoState | undefined;
  /** With `afresh`, the course starts from its beginning. */
  openRecord(item: CourseItem, afresh: boolean): Promise<CourseRecord>;
  completed: boolean;
  /** A course of one part opens by itself. */
  opensAtOnce?: boolean;
  /** Stands above the open course. */
  notice?: ReactNode;
};

function describe(t: TFunction, state: ScoState | undefined): string {
  if (!state) return "";
  const { status, scorePercent } = state;
  const score = scorePercent !== undefined && t("lesson.course.score", { score: formatPercent(scorePercent) });
  return joinDetails(t(`lesson.course.status.${status}`), score);
}

/** A zipped or SCORM course: the ways into it, and the course itself while it is open. */
export function PackagedCourse(props: PackagedCourseProps): ReactElement {
  const { lesson, files, stateOf, openRecord, completed, opensAtOnce, notice } = props;
  const { t } = useTranslation();
  const items = lesson.course?.items ?? [];
  const only = items.length === 1 ? items[0] : undefined;
  const titleOf = (item: CourseItem): string =>
    only ? lesson.title : item.title || t("lesson.course.part", { number: items.indexOf(item) + 1 });
  const orderFor = (item: CourseItem, afresh = false): LaunchOrder => ({
    lesson,
    files,
    item,
    title: titleOf(item),
    openRecord: () => openRecord(item, afresh),
  });
  const [order, setOrder] = useState(() => (opensAtOnce && only ? orderFor(only) : undefined));
  const [restarting, setRestarting] = useState<CourseItem>();
  const onClosed = useCallback(() => setOrder(undefined), []);
  const finished = order && (only ? completed : isFinished(stateOf(order.item)?.status));

  return (
    <>
      <LessonText lesson={lesson} />
      {only ? (
        <>
          {stateOf(only) && <AlertPill icon="flag" message={describe(t, stateOf(only))} />}
          <Button
            icon="play-arrow"
            variant={completed ? "quiet" : "primary"}
            label={t(stateOf(only) && !completed ? "lesson.course.resume" : "lesson.course.open")}
            onPress={() => setOrder(orderFor(only))}
          />
          {stateOf(only) && (
            <Button
              compact
              variant="quiet"
              icon="replay"
              label={t("lesson.course.startOver")}
              onPress={() => setRestarting(only)}
            />
          )}
        </>
      ) : (
        <Column gap="none" role="group" aria-label={t("lesson.course.parts")}>
          {items.map((item, index) => {
            const state = stateOf(item);
            const restartLabel = t("lesson.course.startOverPart", { title: titleOf(item) });
            return (
              <ListRow
                key={index}
                title={titleOf(item)}
                detail={describe(t, state)}
                icon={isFinished(state?.status) ? "check" : "play-arrow"}
                iconTone={isFinished(state?.status) ? "primary" : undefined}
                onPress={() => setOrder(orderFor(item))}
                trailing={
                  state && <Button iconOnly icon="replay" label={restartLabel} onPress={() => setRestarting(item)} />
                }
              />
            );
          })}
        </Column>
      )}
      <ConfirmSheet
        visible={restarting !== undefined}
        title={t("lesson.course.startOverTitle")}
        message={t("lesson.course.startOverText")}
        confirmLabel={t("lesson.course.startOver")}
        onClose={() => setRestarting(undefined)}
        onConfirm={() => {
          setOrder(restarting && orderFor(restarting, true));
          setRestarting(undefined);
        }}
      />
      {order && (
        <CourseScreen
          order={order}
          result={finished ? t("lesson.completed") : undefined}
          notice={notice}
          onClosed={onClosed}
        />
      )}
    </>
  );
}
