import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PackageButtons } from "@/components/downloads/PackageButtons";
import { lessonLine } from "@/components/downloads/wording";
import { AlertPill, Button, Column } from "@/components/ui";
import { usePackageActions, type PackageAction } from "@/hooks/downloads/usePackageActions";
import type { LessonDownload, PackageDownload } from "@/offline/packages";

export type UpdateNoticeProps = { item: PackageDownload; download: LessonDownload; onAsk: (asked: boolean) => void };

/** Stands above a downloaded lesson that the school has changed, and follows its update. */
export function UpdateNotice({ item, download, onAsk }: UpdateNoticeProps): ReactElement {
  const { t } = useTranslation();
  const actions = usePackageActions({ id: item.programId, title: item.title }, item);

  function take(action: PackageAction): void {
    onAsk(action !== "cancel");
    actions.take(action);
  }

  return (
    <AlertPill icon="update" message={t("lesson.changed")} detail={lessonLine(t, download)}>
      <Column grow>
        {download.status === "done" ? (
          // It was updated elsewhere, as in another tab, and only this screen still has the old version.
          <Button compact label={t("downloads.actions.update")} onPress={() => onAsk(true)} />
        ) : (
          <PackageButtons actions={{ ...actions, take }} item={item} />
        )}
      </Column>
    </AlertPill>
  );
}
