import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReportButton } from "@/components/admin/imports/ReportButton";
import { ProgramList } from "@/components/admin/programs/ProgramList";
import { SchoolMenu } from "@/components/admin/school/SchoolMenu";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { Button, Screen, SegmentedControl } from "@/components/ui";

const VIEWS = ["programs", "enrollments", "school"] as const;

export default function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("programs");
  const views = VIEWS.map((value) => ({ value, label: t(`admin.${value}.title`) }));
  const add = <Button compact icon="add" label={t("admin.programs.new")} onPress={() => router.push("/manage/new")} />;

  return (
    <AdminOnly>
      <Screen body="list" title={t("admin.title")} actions={add}>
        <SegmentedControl label={t("admin.views")} options={views} value={view} onChange={setView} />
        {view === "programs" && <ProgramList onOpen={(id) => router.push(`/manage/program/${id}`)} />}
        {view === "enrollments" && <ReportButton />}
        {view === "enrollments" && (
          <ProgramList hint={t("admin.enrollments.choose")} onOpen={(id) => router.push(`/manage/learners/${id}`)} />
        )}
        {view === "school" && <SchoolMenu />}
      </Screen>
    </AdminOnly>
  );
}
