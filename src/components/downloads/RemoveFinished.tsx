import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useFinishedLessons } from "@/hooks/downloads/useFinishedLessons";
import { formatBytes } from "@/i18n/format";
import { CommandSheet } from "./CommandSheet";

export type RemoveFinishedProps = {
  /** Without it, those of every program. */
  programId?: string;
};

export function RemoveFinished({ programId }: RemoveFinishedProps): ReactElement | null {
  const { t } = useTranslation();
  const { count, sizeBytes } = useFinishedLessons(programId);
  const [asking, setAsking] = useState(false);
  if (count === 0) return null;
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon="delete-outline"
        label={t("downloads.finished.label")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <CommandSheet
          title={t("downloads.finished.title")}
          message={t("downloads.finished.message", { count, size: formatBytes(sizeBytes) })}
          confirmLabel={t("downloads.remove.confirm")}
          command={(downloads) => downloads.removeFinished(programId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
