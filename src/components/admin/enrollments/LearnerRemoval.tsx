import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import type { LearnerRecord } from "@/domain/schemas/administration";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { ActionSheet } from "../shared/ActionSheet";

export type LearnerRemovalProps = { record: LearnerRecord };

export function LearnerRemoval({ record }: LearnerRemovalProps): ReactElement {
  const { t } = useTranslation();
  const { remove } = useAdminActions();
  const [asking, setAsking] = useState(false);
  const label = t("admin.enrollments.remove.action");
  return (
    <>
      {record.status === "active" && <Button variant="quietDanger" label={label} onPress={() => setAsking(true)} />}
      {asking && (
        <ActionSheet
          destructive
          title={t("admin.enrollments.remove.question", { name: record.displayName || record.email })}
          message={t("admin.enrollments.remove.effect")}
          confirmLabel={label}
          run={() => remove("enrollments", record.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
