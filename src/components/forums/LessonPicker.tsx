import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lessonTypeLook } from "@/components/lesson/lessonTypeLook";
import { ListRow, QueryView, Sheet, Skeleton, Text } from "@/components/ui";
import { GENERAL_FORUM_ID } from "@/domain/forums";
import type { Lesson } from "@/domain/schemas/catalog";
import { useLinkableProgram } from "@/hooks/forums/useForums";
import { useCourses } from "@/hooks/sync/useCourses";

export type LessonPickerProps = { forumId: string; onPick: (lesson: Lesson) => void; onClose: () => void };

/** A program's forum offers its lessons. The general one first asks which of the user's programs. */
export function LessonPicker({ forumId, onPick, onClose }: LessonPickerProps): ReactElement {
  const { t } = useTranslation();
  const [programId, setProgramId] = useState(forumId === GENERAL_FORUM_ID ? undefined : forumId);
  const courses = useCourses();
  const program = useLinkableProgram(programId);
  const skeleton = <Skeleton shape="row" />;

  function pick(lesson: Lesson): void {
    onPick(lesson);
    onClose();
  }

  return (
    <Sheet visible title={t(`forums.composer.${programId ? "chooseLesson" : "chooseProgram"}`)} onClose={onClose}>
      {programId ? (
        <QueryView query={program} skeleton={skeleton}>
          {({ modules }) =>
            modules
              .flatMap(({ lessons }) => lessons)
              .map((lesson) => (
                <ListRow
                  key={lesson.id}
                  icon={lessonTypeLook(t, lesson.type).icon}
                  title={lesson.title}
                  onPress={() => pick(lesson)}
                />
              ))
          }
        </QueryView>
      ) : (
        <QueryView query={courses} skeleton={skeleton}>
          {(own) =>
            own.length === 0 ? (
              <Text ink="secondary">{t("forums.composer.noPrograms")}</Text>
            ) : (
              own.map(({ title, enrollment }) => (
                <ListRow
                  key={enrollment.id}
                  icon="school"
                  title={title}
                  onPress={() => setProgramId(enrollment.programId)}
                />
              ))
            )
          }
        </QueryView>
      )}
    </Sheet>
  );
}
