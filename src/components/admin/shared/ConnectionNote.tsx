import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { useReachable } from "@/hooks/useReachable";

/** For a screen that still shows what it loaded earlier. */
export function ConnectionNote(): ReactElement | null {
  const { t } = useTranslation();
  return useReachable() ? null : <AlertPill tone="warning" icon="cloud-off" message={t("admin.offline")} />;
}
