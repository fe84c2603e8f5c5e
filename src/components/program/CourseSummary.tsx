import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PackagePanel } from "@/components/downloads/PackagePanel";
import { CourseBar } from "@/components/progress/CourseBar";
import { CourseNote } from "@/components/progress/CourseNote";
import { AlertPill, Column } from "@/components/ui";
import type { ProgramPage } from "@/hooks/program/useProgramPage";
import { isWithdrawn, type Course } from "@/offline/sync";

export type CourseSummaryProps = { page: ProgramPage; course: Course };

export function CourseSummary({ page, course }: CourseSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <CourseBar course={course} />
      <CourseNote course={course} />
      {isWithdrawn(page.program) && <AlertPill message={t("program.withdrawn")} />}
      <PackagePanel program={page} />
    </Column>
  );
}
