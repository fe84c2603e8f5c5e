import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "@/components/ui";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("errors.notFound")} narrow>
      <Button label={t("errors.goHome")} onPress={() => router.replace("/")} />
    </Screen>
  );
}
