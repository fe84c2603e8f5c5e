import type { ReactElement } from "react";
import { ProgramForm } from "@/components/admin/programs/ProgramForm";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";

export default function NewProgramScreen(): ReactElement {
  return (
    <AdminOnly>
      <ProgramForm />
    </AdminOnly>
  );
}
