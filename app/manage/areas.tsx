import type { ReactElement } from "react";
import { AreaList } from "@/components/admin/school/AreaList";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function AreasScreen(): ReactElement {
  return (
    <AdminOnly>
      <AreaList />
    </AdminOnly>
  );
}
