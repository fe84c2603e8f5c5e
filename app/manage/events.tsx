import type { ReactElement } from "react";
import { EventList } from "@/components/admin/school/EventList";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function EventsScreen(): ReactElement {
  return (
    <AdminOnly>
      <EventList />
    </AdminOnly>
  );
}
