import type { ReactElement } from "react";
import { SchoolSettings } from "@/components/admin/school/SchoolSettings";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function SettingsScreen(): ReactElement {
  return (
    <AdminOnly>
      <SchoolSettings />
    </AdminOnly>
  );
}
