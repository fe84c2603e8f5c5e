import type { ReactElement } from "react";
import { PeopleList } from "@/components/admin/people/PeopleList";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function PeopleScreen(): ReactElement {
  return (
    <AdminOnly>
      <PeopleList />
    </AdminOnly>
  );
}
