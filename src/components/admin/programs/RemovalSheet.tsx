import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, QueryView, Sheet, Skeleton } from "@/components/ui";
import type { RemovalEffect } from "@/domain/schemas/authoring";
import { useWrite } from "@/hooks/admin/useWrite";
import { useSession } from "@/hooks/useSession";
import { ActionSheet } from "../shared/ActionSheet";

export type RemovalSheetProps = { kind: "lessons" | "modules"; id: string; title: string; onClose: () => void };

/** Offers to delete only once it can say how many enrollments that would complete. */
export function RemovalSheet({ kind, id, title, onClose }: RemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const write = useWrite();
  const path = `/admin/${kind}/${id}`;
  // Never cached: the count is only worth showing if it is today's.
  const effect = useQuery({
    queryKey: [path, "removal"],
    queryFn: ({ signal }) => api.json<RemovalEffect>(`${path}/removal`, { signal }),
    gcTime: 0,
    staleTime: "static",
  });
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
      run={() => write("DELETE", path)}
      onClose={onClose}
    >
      <AlertPill
        tone={completes > 0 ? "warning" : "info"}
        message={t("admin.removal.completes", { count: completes })}
      />
    </ActionSheet>
  );
}
