import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderEditor } from "@/components/admin/programs/OrderEditor";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { WithProgram } from "@/components/admin/shared/WithProgram";
import { QueryView, Screen } from "@/components/ui";

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const title = t("admin.order.title");
  // Not React.lazy: each frame of the skeleton's pulse restarts a suspended render, so a long list would never appear.
  const code = useQuery({
    queryKey: ["Dragging"],
    queryFn: () => import("@/components/admin/programs/Dragging"),
    staleTime: "static",
  });
  const Dragging = code.data?.Dragging;

  return (
    <AdminOnly>
      <WithProgram programId={programId} title={title}>
        {(authored) =>
          Dragging ? (
            <Dragging>
              {(scrollRef, drawList) => <OrderEditor authored={authored} scrollRef={scrollRef} drawList={drawList} />}
            </Dragging>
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
