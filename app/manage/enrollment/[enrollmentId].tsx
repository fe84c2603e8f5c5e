import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { LearnerDetail } from "@/components/admin/enrollments/LearnerDetail";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function LearnerScreen(): ReactElement {
  const { enrollmentId } = useLocalSearchParams<{ enrollmentId: string }>();
  return (
    <AdminOnly>
      <LearnerDetail enrollmentId={enrollmentId} />
    </AdminOnly>
  );
}
