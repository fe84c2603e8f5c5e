import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, SegmentedControl } from "@/components/ui";
import type { Sizes } from "@/hooks/downloads/sizes";
import { useDownloadCommand } from "@/hooks/downloads/useDownloadCommand";
import { useQuality } from "@/hooks/downloads/useDownloads";
import { formatBytes, joinDetails } from "@/i18n/format";

const QUALITIES = ["small", "full"] as const;

export type QualityChoiceProps = { sizes?: Sizes };

/** The device's one setting. It replaces nothing that is saved: `ResizeOffer` does. */
export function QualityChoice({ sizes }: QualityChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { run, error } = useDownloadCommand();
  const quality = useQuality() ?? "small";
  const options = QUALITIES.map((value) => ({
    value,
    label: joinDetails(t(`downloads.quality.${value}`), sizes && formatBytes(sizes[value])),
  }));
  return (
    <>
      <SegmentedControl
        label={t("downloads.quality.label")}
        options={options}
        value={quality}
        onChange={(value) => void run((downloads) => downloads.setQuality(value))}
      />
      {!!error && <AlertPill tone="danger" message={error} />}
    </>
  );
}
