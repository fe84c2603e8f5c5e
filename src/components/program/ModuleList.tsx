import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LessonDownloadState } from "@/components/downloads/LessonDownloadState";
import { PendingMark } from "@/components/sync/PendingMark";
import { Button, Column, lessonIcons, ListRow, Row, Section } from "@/components/ui";
import type { Lesson, ProgramDetail } from "@/domain/schemas/catalog";
import { formatDuration, joinFacts } from "@/i18n/format";
import type { Course, CourseLesson } from "@/offline/sync";

/** A program may have 1,000 lessons, and drawing them all would hold up the screen. */
const LESSONS_AT_A_TIME = 60;

type LessonRowProps = { lesson: Lesson; enrolled: boolean; state: CourseLesson["state"] };

function LessonRow({ lesson, enrolled, state }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const done = state === "completed";
  return (
    <ListRow
      icon={done ? "check" : lessonIcons[lesson.type]}
      iconTone={done ? "accent" : undefined}
      title={lesson.title}
      detail={joinFacts(
        t(`common.lessonTypes.${lesson.type}`),
        !!lesson.durationSec && formatDuration(lesson.durationSec),
        state !== "notStarted" && t(`program.lessonStates.${state}`),
      )}
      onPress={enrolled ? () => router.push(`/lesson/${lesson.programId}/${lesson.id}`) : undefined}
    >
      {enrolled && (
        <Row wrap gap="xs">
          <LessonDownloadState programId={lesson.programId} lessonId={lesson.id} />
          <PendingMark lessonId={lesson.id} />
        </Row>
      )}
    </ListRow>
  );
}

export type ModuleListProps = { program: ProgramDetail; course: Course | undefined };

export function ModuleList({ program, course }: ModuleListProps): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(LESSONS_AT_A_TIME);
  const states = new Map(course?.lessons.map(({ id, state }) => [id, state]));
  const lessons = program.modules.flatMap((module) => module.lessons);
  const drawn = new Set(lessons.slice(0, limit));
  const modules = program.modules.filter((module) => module.lessons.some((lesson) => drawn.has(lesson)));

  return (
    <Column gap="lg">
      {modules.map((module) => (
        <Section key={module.id} title={module.title} count={module.lessons.length}>
          <Column gap="none">
            {module.lessons
              .filter((lesson) => drawn.has(lesson))
              .map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  enrolled={!!course}
                  state={states.get(lesson.id) ?? "notStarted"}
                />
              ))}
          </Column>
        </Section>
      ))}
      {lessons.length > limit && (
        <Button variant="quiet" label={t("program.moreLessons")} onPress={() => setLimit(limit + LESSONS_AT_A_TIME)} />
      )}
    </Column>
  );
}
