import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { useProfile } from "@/hooks/useProfile";

export type AdminOnlyProps = { children: ReactNode };

export function AdminOnly({ children }: AdminOnlyProps): ReactElement {
  const { t } = useTranslation();
  if (useProfile().profile.role === "admin") return <>{children}</>;
  return (
    <Screen title={t("admin.title")} back="/">
      <EmptyState icon="lock" title={t("errors.notAllowed")} message={t("admin.notAllowedHint")} />
    </Screen>
  );
}
