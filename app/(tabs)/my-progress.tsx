import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CertificateList } from "@/components/certificates/CertificateList";
import { CourseList } from "@/components/progress/CourseList";
import { FormatCard } from "@/components/progress/FormatCard";
import { NoProgress } from "@/components/progress/NoProgress";
import { Totals } from "@/components/progress/Totals";
import { QueryView, Screen, TwoColumns } from "@/components/ui";
import { useCourses } from "@/hooks/sync/useCourses";

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCourses();
  return (
    <Screen title={t("progress.title")}>
      <QueryView query={query}>
        {(courses) =>
          courses.length === 0 ? (
            <NoProgress />
          ) : (
            <TwoColumns
              gap="xl"
              first={
                <>
                  <Totals courses={courses} />
                  <CourseList courses={courses} />
                </>
              }
              second={
                <>
                  <CertificateList />
                  <FormatCard courses={courses} />
                </>
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
