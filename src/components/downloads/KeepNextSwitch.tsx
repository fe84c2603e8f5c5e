import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, SwitchRow } from "@/components/ui";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import type { PackageDownload, ProgramRef } from "@/offline/packages";
import { CommandSheet } from "./CommandSheet";

export type KeepNextSwitchProps = { program: ProgramRef; item?: PackageDownload };

export function KeepNextSwitch({ program, item }: KeepNextSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { run, error } = useDownloadCommand();
  const [asking, setAsking] = useState(false);

  function change(on: boolean): void {
    if (on && item?.whole && item.savedLessons > 0) setAsking(true);
    else void run((downloads) => downloads.keepNext(program, on));
  }

  return (
    <>
      <SwitchRow
        label={t("downloads.next.label")}
        hint={t("downloads.next.hint")}
        value={!!item?.keepsNext}
        onChange={change}
      />
      {!!error && <AlertPill tone="danger" message={error} />}
      {asking && (
        <CommandSheet
          title={t("downloads.next.replaceTitle")}
          message={t("downloads.next.replaceMessage", { title: program.title })}
          confirmLabel={t("downloads.next.replaceConfirm")}
          cancelLabel={t("common.cancel")}
          command={(downloads) => downloads.keepNext(program, true)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
