import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Section } from "@/components/ui";
import type { LessonContent } from "@/data/lessonFiles";
import { AttachmentRow } from "./AttachmentRow";
import { LessonText } from "./LessonText";

/** The case as the school wrote it, without the learner's reflection. */
export function CaseStudy({ lesson, files }: LessonContent): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LessonText lesson={lesson} />
      {lesson.files.length > 0 && (
        <Section title={t("lesson.caseStudy.attachments")} count={lesson.files.length}>
          <Column gap="none">
            {lesson.files.map((file) => (
              <AttachmentRow key={file.path} file={file} files={files} />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
