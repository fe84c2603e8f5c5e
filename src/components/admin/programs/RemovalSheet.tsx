import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, QueryView, Sheet, Skeleton } from "@/components/ui";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useRemovalEffect } from "@/hooks/admin/useAdminReads";
import { ActionSheet } from "../shared/ActionSheet";

export type RemovalSheetProps = { kind: "lessons" | "modules"; id: string; title: string; onClose: () => void };

/** Offers to delete only once it can say how many enrollments that would complete. */
export function RemovalSheet({ kind, id, title, onClose }: RemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { remove } = useAdminActions();
  const effect = useRemovalEffect(kind, id);
  const question = t("admin.deleteTitle", { title });

  if (!effect.data) {
    return (
      <Sheet visible title={question} onClose={onClose}>
        <QueryView query={effect} skeleton={<Skeleton shape="line" />}>
          {() => null}
        </QueryView>
      </Sheet>
    );
  }
  const { completes } = effect.data;
  return (
    <ActionSheet
      destructive
      title={question}
      message={t(`admin.removal.${kind}`)}
      confirmLabel={t("common.delete")}
      run={() => remove(kind, id)}
      onClose={onClose}
    >
      <AlertPill
        tone={completes > 0 ? "warning" : "info"}
        message={t("admin.removal.completes", { count: completes })}
      />
    </ActionSheet>
  );
}
