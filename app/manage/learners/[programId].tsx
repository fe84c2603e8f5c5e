import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LearnerList } from "@/components/admin/enrollments/LearnerList";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function LearnersScreen(): ReactElement {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  return (
    <AdminOnly>
      <LearnerList programId={programId} />
    </AdminOnly>
  );
}
