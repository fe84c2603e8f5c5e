import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PackageButtons } from "@/components/downloads/PackageButtons";
import { lessonLine } from "@/components/downloads/wording";
import { AlertPill, Column } from "@/components/ui";
import { usePackageActions } from "@/hooks/downloads/usePackageActions";
import type { LessonDownload, PackageDownload } from "@/offline/packages";

export type UpdateNoticeProps = { item: PackageDownload; download: LessonDownload };

/** Stands above a downloaded lesson that the school has changed, and follows its update. */
export function UpdateNotice({ item, download }: UpdateNoticeProps): ReactElement {
  const { t } = useTranslation();
  const actions = usePackageActions({ id: item.programId, title: item.title }, item);
  return (
    <AlertPill icon="update" message={t("lesson.changed")} detail={lessonLine(t, download)}>
      <Column grow>
        <PackageButtons actions={actions} item={item} />
      </Column>
    </AlertPill>
  );
}
