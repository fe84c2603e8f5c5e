import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramActions } from "@/components/program/ProgramActions";
import { ProgramBody } from "@/components/program/ProgramBody";
import { Badge, QueryView, Screen } from "@/components/ui";
import { nameAreas, useAreas } from "@/hooks/catalog/useAreas";
import { useProgramPage } from "@/hooks/program/useProgramPage";
import { joinDetails } from "@/i18n/format";

export default function ProgramScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const query = useProgramPage(programId);
  const { data: areas } = useAreas();
  const page = query.data;
  const course = page?.course;
  const status = !course ? "none" : course.enrollment.status === "completed" ? "completed" : "active";

  return (
    <Screen
      back="/catalog"
      titleBelow
      title={page?.title ?? t("program.title")}
      overline={page?.program && joinDetails(...nameAreas(areas, page.program.areaIds))}
      actions={page && <Badge tone={course ? "primary" : "neutral"} label={t(`program.status.${status}`)} />}
      footer={page && <ProgramActions page={page} />}
    >
      <QueryView query={query}>{(shown) => <ProgramBody page={shown} />}</QueryView>
    </Screen>
  );
}
