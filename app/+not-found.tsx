import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.notFound")} back="/">
      <EmptyState
        icon="search-off"
        title={t("errors.notFound")}
        message={t("common.notFoundHint")}
        action={{ label: t("errors.goHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
