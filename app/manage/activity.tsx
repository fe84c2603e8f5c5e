import type { ReactElement } from "react";
import { ActivityList } from "@/components/admin/people/ActivityList";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function ActivityScreen(): ReactElement {
  return (
    <AdminOnly>
      <ActivityList />
    </AdminOnly>
  );
}
