import { useLocalSearchParams } from "expo-router";
import { lazy, Suspense, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdminOnly } from "@/components/admin/shared/AdminOnly";
import { WithProgram } from "@/components/admin/shared/WithProgram";
import { Screen, Skeleton } from "@/components/ui";

const OrderEditor = lazy(async () => ({
  default: (await import("@/components/admin/programs/OrderEditor")).OrderEditor,
}));

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const title = t("admin.order.title");
  const loading = (
    <Screen title={title} back={`/manage/program/${programId}`}>
      <Skeleton />
    </Screen>
  );
  return (
    <AdminOnly>
      <WithProgram programId={programId} title={title}>
        {(authored) => (
          <Suspense fallback={loading}>
            <OrderEditor authored={authored} />
          </Suspense>
        )}
      </WithProgram>
    </AdminOnly>
  );
}
