import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ConfirmSheet, ListRow } from "@/components/ui";
import { limits } from "@/domain/limits";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import { useFinishedLessons } from "@/hooks/downloads/useFinishedLessons";
import { useNextLessonsBytes } from "@/hooks/downloads/useNextLessonsBytes";
import type { Shortage } from "@/hooks/downloads/useSpaceCheck";
import { formatBytes } from "@/i18n/format";
import type { Downloads } from "@/offline/packages";

export type ShortageSheetProps = { shortage: Shortage; onClose: () => void };

/** The warning of low space, with the ways to need less. */
export function ShortageSheet({ shortage, onClose }: ShortageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { program, sizeBytes, smallBytes, isWhole, command } = shortage;
  const { run, busy, error } = useDownloadCommand();
  const [freeBytes, setFreeBytes] = useState(shortage.freeBytes);
  const finished = useFinishedLessons();
  const nextBytes = useNextLessonsBytes(program.id);
  const take = (choice: Shortage["command"]) => (): void => void run(choice).then((stored) => stored && onClose());

  async function removeFinished(downloads: Downloads): Promise<void> {
    await downloads.removeFinished();
    const stillFree = await downloads.shortOfSpace(sizeBytes);
    if (stillFree !== null) return setFreeBytes(stillFree);
    await command(downloads);
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t("downloads.space.title")}
      message={t("downloads.space.message", {
        size: formatBytes(sizeBytes),
        free: formatBytes(freeBytes),
        margin: formatBytes(limits.freeSpaceMarginBytes),
      })}
      confirmLabel={t("downloads.space.confirm")}
      busy={busy}
      error={error}
      onConfirm={take(command)}
      onClose={onClose}
    >
      <Column gap="none">
        {smallBytes !== undefined && (
          <ListRow
            icon="compress"
            title={t("downloads.space.small")}
            detail={formatBytes(smallBytes)}
            onPress={take((downloads) => downloads.setQuality("small").then(() => command(downloads)))}
          />
        )}
        {isWhole && (
          <>
            <ListRow
              icon="autorenew"
              title={t("downloads.next.label")}
              detail={t("downloads.space.next", { size: formatBytes(nextBytes) })}
              onPress={take((downloads) => downloads.keepNext(program, true))}
            />
            <ListRow
              icon="checklist"
              title={t("downloads.space.choose")}
              detail={t("downloads.space.chooseHint")}
              onPress={onClose}
            />
          </>
        )}
        {finished.sizeBytes > 0 && (
          <ListRow
            icon="delete-outline"
            title={t("downloads.finished.label")}
            detail={t("downloads.finished.frees", { size: formatBytes(finished.sizeBytes) })}
            onPress={() => void run(removeFinished)}
          />
        )}
      </Column>
    </ConfirmSheet>
  );
}
