import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui";
import { useErrorLogSharing } from "@/hooks/useErrorLogSharing";

export function ErrorLogRow(): ReactElement {
  const { t } = useTranslation();
  const { share, outcome } = useErrorLogSharing();
  return (
    <ListRow
      icon="bug-report"
      title={t("errors.log.share")}
      detail={t(`errors.log.${outcome ?? "hint"}`)}
      onPress={share}
    />
  );
}
