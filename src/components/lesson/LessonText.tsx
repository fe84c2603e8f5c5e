import type { ReactElement } from "react";
import { Markdown } from "@/components/ui/Markdown";
import type { Lesson } from "@/domain/schemas/catalog";

export type LessonTextProps = { lesson: Pick<Lesson, "body" | "markdown"> };

export function LessonText({ lesson }: LessonTextProps): ReactElement {
  return <Markdown text={lesson.body} plain={!lesson.markdown} />;
}
