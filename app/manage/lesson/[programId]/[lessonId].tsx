import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LessonEditor } from "@/components/admin/lessons/LessonEditor";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { WithProgram } from "@/components/admin/shared/WithProgram";

type Params = { programId: string; lessonId: string; moduleId?: string; type?: string };

export default function LessonEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId, lessonId, moduleId, type } = useLocalSearchParams<Params>();
  return (
    <AdminOnly>
      <WithProgram programId={programId} title={t("admin.lesson.title")}>
        {(authored) => <LessonEditor authored={authored} lessonId={lessonId} moduleId={moduleId} type={type} />}
      </WithProgram>
    </AdminOnly>
  );
}
