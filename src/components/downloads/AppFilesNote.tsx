import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { appFilesStored } from "@/data/appFiles";
import { useObservable } from "@/hooks/useObservable";

export function AppFilesNote(): ReactElement | null {
  const { t } = useTranslation();
  if (useObservable(appFilesStored)) return null;
  return <AlertPill tone="warning" message={t("errors.appNotStored")} detail={t("errors.appNotStoredHint")} />;
}
