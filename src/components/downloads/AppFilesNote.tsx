import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "@/components/ui";
import { appFilesStored } from "@/data/appFiles";
import { useObservable } from "@/hooks/useObservable";
import { useSession } from "@/hooks/useSession";

export function AppFilesNote(): ReactElement | null {
  const { t } = useTranslation();
  const playerMissing = useObservable(useSession().coursePlayer.missing);
  if (useObservable(appFilesStored)) {
    if (!playerMissing) return null;
    return (
      <AlertPill tone="warning" message={t("lesson.course.notStored")} detail={t("lesson.course.notStoredText")} />
    );
  }
  return <AlertPill tone="warning" message={t("errors.appNotStored")} detail={t("errors.appNotStoredHint")} />;
}
