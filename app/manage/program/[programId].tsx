import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProgramBuilder } from "@/components/admin/programs/ProgramBuilder";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function ProgramBuilderScreen(): ReactElement {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  return (
    <AdminOnly>
      <ProgramBuilder programId={programId} />
    </AdminOnly>
  );
}
