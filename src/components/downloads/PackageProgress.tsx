import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, ProgressBar, Text } from "@/components/ui";
import type { PackageDownload } from "@/offline/packages";
import { statusLooks } from "./statusLooks";
import { bytesDone, hintFor } from "./wording";

export type PackageProgressProps = { item: PackageDownload };

/** The bytes of a download that is under way, and what to do about one that is not moving. */
export function PackageProgress({ item }: PackageProgressProps): ReactElement {
  const { t } = useTranslation();
  const hint = hintFor(t, item.status);
  return (
    <>
      {item.damagedLessons > 0 && (
        <AlertPill
          tone="warning"
          message={t("downloads.damagedLessons", { count: item.damagedLessons })}
          detail={t("downloads.damagedHint")}
        />
      )}
      {/* There from the first moment, so that a double tap on Download meets the bar and not Cancel. */}
      {statusLooks[item.status].underWay && !item.onlyRepair && (
        <ProgressBar
          label={item.totalBytes > 0 ? bytesDone(t, item) : t("downloads.preparing")}
          percent={(item.doneBytes / item.totalBytes) * 100}
        />
      )}
      {!!hint && (
        <Text variant="detail" ink="secondary">
          {hint}
        </Text>
      )}
    </>
  );
}
