import { useMemo, type ReactElement } from "react";
import { LessonPreview } from "@/components/lesson/LessonPreview";
import { QueryView } from "@/components/ui";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import { useUploadedCourse } from "@/hooks/admin/useLessonUpload";

export type DraftPreviewProps = { lesson: PackagedLesson };

function ZipPreview({ lesson, zipPath }: DraftPreviewProps & { zipPath: string }): ReactElement {
  const query = useUploadedCourse(zipPath);
  const unzipped = useMemo(() => ({ ...lesson, ...query.data }), [lesson, query.data]);
  return <QueryView query={query}>{() => <LessonPreview lesson={unzipped} />}</QueryView>;
}

/** A form holds only the ZIP of a course, so its members are read first. */
export function DraftPreview({ lesson }: DraftPreviewProps): ReactElement {
  const zip = lesson.files.find(({ mime }) => mime === "application/zip");
  return zip ? <ZipPreview lesson={lesson} zipPath={zip.path} /> : <LessonPreview lesson={lesson} />;
}
