import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PersonDetail } from "@/components/admin/people/PersonDetail";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function PersonScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <AdminOnly>
      <PersonDetail userId={userId} />
    </AdminOnly>
  );
}
