import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgramForm } from "@/components/admin/programs/ProgramForm";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { WithProgram } from "@/components/admin/shared/WithProgram";

export default function ProgramDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  return (
    <AdminOnly>
      <WithProgram programId={programId} title={t("admin.program.edit")}>
        {(authored) => <ProgramForm authored={authored} />}
      </WithProgram>
    </AdminOnly>
  );
}
