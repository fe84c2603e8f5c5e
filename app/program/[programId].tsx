import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramActions } from "@/components/program/ProgramActions";
import { ProgramBody } from "@/components/program/ProgramBody";
import { Badge, QueryView, Screen } from "@/components/ui";
import { nameAreas, useAreas } from "@/hooks/catalog/useAreas";
import { useProgramDetail } from "@/hooks/program/useProgramDetail";
import { useCourse } from "@/hooks/sync/useCourses";
import { joinFacts } from "@/i18n/format";

export default function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const detail = useProgramDetail(programId);
  const enrollment = useCourse(programId);
  const { data: areas } = useAreas();
  const program = detail.data;
  const course = enrollment.data;
  const known = program && course !== undefined;
  const status = !course ? "none" : course.enrollment.status === "completed" ? "completed" : "active";

  return (
    <Screen
      back="/catalog"
      titleBelow
      title={program?.title ?? t("program.title")}
      overline={program && joinFacts(...nameAreas(areas, program.areaIds))}
      actions={known && <Badge tone={course ? "primary" : "neutral"} label={t(`program.status.${status}`)} />}
      footer={known && <ProgramActions program={program} course={course ?? undefined} />}
    >
      <QueryView query={detail}>
        {(shown) => (
          <QueryView query={enrollment}>{(own) => <ProgramBody program={shown} course={own ?? undefined} />}</QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
