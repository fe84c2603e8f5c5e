import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { WithProgram } from "@/components/admin/shared/WithProgram";
import { QueryView, Screen } from "@/components/ui";

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const title = t("admin.order.title");
  // Not React.lazy: each frame of the skeleton's pulse restarts a suspended render, so a long list would never appear.
  const code = useQuery({
    queryKey: ["OrderEditor"],
    queryFn: () => import("@/components/admin/programs/OrderEditor"),
    staleTime: "static",
  });
  const OrderEditor = code.data?.OrderEditor;

  return (
    <AdminOnly>
      <WithProgram programId={programId} title={title}>
        {(authored) =>
          OrderEditor ? (
            <OrderEditor authored={authored} />
          ) : (
            <Screen title={title} back={`/manage/program/${programId}`}>
              <QueryView query={code}>{() => null}</QueryView>
            </Screen>
          )
        }
      </WithProgram>
    </AdminOnly>
  );
}
