import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PackagePanel } from "@/components/downloads/PackagePanel";
import { CourseBar } from "@/components/progress/CourseBar";
import { AlertPill, Column } from "@/components/ui";
import type { ProgramDetail } from "@/domain/schemas/catalog";
import type { Course } from "@/offline/sync";

export type CourseStandingProps = { program: ProgramDetail; course: Course };

export function CourseStanding({ program, course }: CourseStandingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <CourseBar course={course} />
      {course.awaitingCertificate && <AlertPill tone="success" message={t("progress.certificateFollows")} />}
      {program.status !== "published" && <AlertPill message={t("program.withdrawn")} />}
      <PackagePanel program={program} />
    </Column>
  );
}
