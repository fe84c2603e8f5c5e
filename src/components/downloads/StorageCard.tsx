import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Card, Column, Field, HeroCard, Skeleton, SwitchRow } from "@/components/ui";
import { useDownloads } from "@/hooks/downloads/useDownloads";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import { formatBytes } from "@/i18n/format";
import { QualityChoice } from "./QualityChoice";
import { RemoveFinished } from "./RemoveFinished";

/** The space that downloads take and that is left, and the settings that save it. */
export function StorageCard(): ReactElement | null {
  const { t } = useTranslation();
  const { phase, diskBytes, freeBytes, wifiOnly } = useDownloads();
  const { run, error } = useDownloadCommand();
  if (phase !== "ready") return phase === "loading" ? <Skeleton count={1} /> : null;

  return (
    <Column>
      <HeroCard
        overline={t("downloads.storage.overline")}
        title={formatBytes(diskBytes)}
        detail={freeBytes === null ? undefined : t("downloads.storage.free", { size: formatBytes(freeBytes) })}
      />
      <Card>
        <SwitchRow
          label={t("downloads.storage.wifiOnly")}
          hint={t("downloads.storage.wifiOnlyHint")}
          value={wifiOnly}
          onChange={(value) => void run((downloads) => downloads.setWifiOnly(value))}
        />
        {!!error && <AlertPill tone="danger" message={error} />}
        <Field label={t("downloads.quality.label")} hint={t("downloads.quality.hint")}>
          <QualityChoice />
        </Field>
        <RemoveFinished />
      </Card>
    </Column>
  );
}
