import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LessonDownloadState } from "@/components/downloads/LessonDownloadState";
import { LessonControl, ModuleControl } from "@/components/downloads/PartControl";
import { lessonTypeLook } from "@/components/lesson/lessonTypeLook";
import { PendingMark } from "@/components/sync/PendingMark";
import { Button, Column, ListRow, Row, Section } from "@/components/ui";
import type { PageLesson, ProgramPage } from "@/hooks/program/useProgramPage";
import { formatDuration, joinDetails } from "@/i18n/format";

/** A program may have 1,000 lessons, and drawing them all would hold up the screen. */
const LESSONS_AT_A_TIME = 60;

type LessonRowProps = { page: ProgramPage; lesson: PageLesson; number: number };

function LessonRow({ page, lesson, number }: LessonRowProps): ReactElement {
  const { id: programId, course: enrolled } = page;
  const { t } = useTranslation();
  const { state = "notStarted", locked } = lesson;
  const look = lessonTypeLook(t, lesson.type);
  const done = state === "completed";
  return (
    <ListRow
      icon={done ? "check" : look.icon}
      iconTone={done ? "accent" : undefined}
      title={lesson.title}
      detail={joinDetails(
        look.label,
        !!lesson.durationSec && formatDuration(lesson.durationSec),
        state !== "notStarted" && t(locked ? "program.noAttemptsLeft" : `program.lessonStates.${state}`),
      )}
      onPress={enrolled ? () => router.push(`/lesson/${programId}/${lesson.id}`) : undefined}
      trailing={enrolled && <LessonControl program={page} lesson={lesson} number={number} />}
    >
      {enrolled && (
        <Row wrap gap="xs">
          <LessonDownloadState programId={programId} lesson={lesson} />
          <PendingMark lessonId={lesson.id} />
        </Row>
      )}
    </ListRow>
  );
}

export type ModuleListProps = { page: ProgramPage };

export function ModuleList({ page }: ModuleListProps): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(LESSONS_AT_A_TIME);
  const lessons = page.modules.flatMap((module) => module.lessons);
  const drawn = new Map(lessons.slice(0, limit).map((lesson, index) => [lesson, index + 1]));
  const modules = page.modules.filter((module) => module.lessons.some((lesson) => drawn.has(lesson)));

  return (
    <Column gap="lg">
      {modules.map((module) => (
        <Column key={module.id}>
          <Row>
            <Column grow>
              <Section title={module.title ?? t("program.lessons")} count={module.lessons.length} />
            </Column>
            {page.course && module.title !== undefined && (
              <ModuleControl program={page} title={module.title} lessons={module.lessons} />
            )}
          </Row>
          <Column gap="none">
            {module.lessons
              .filter((lesson) => drawn.has(lesson))
              .map((lesson) => (
                <LessonRow key={lesson.id} lesson={lesson} page={page} number={drawn.get(lesson) ?? 0} />
              ))}
          </Column>
        </Column>
      ))}
      {lessons.length > limit && (
        <Button variant="quiet" label={t("program.moreLessons")} onPress={() => setLimit(limit + LESSONS_AT_A_TIME)} />
      )}
    </Column>
  );
}
