import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Text } from "@/components/ui";
import { useQuality } from "@/hooks/downloads/useDownloads";
import { useSpaceCheck } from "@/hooks/downloads/useSpaceCheck";
import { formatBytes } from "@/i18n/format";
import type { PackageDownload } from "@/offline/packages";
import { SpaceCheckSheets } from "./SpaceCheckSheets";

export type ResizeOfferProps = { item: PackageDownload };

/** Offers to trade the saved videos for those in the device's quality. */
export function ResizeOffer({ item: { programId, title, otherSize } }: ResizeOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const quality = useQuality() ?? "small";
  const check = useSpaceCheck({ id: programId, title });
  if (!otherSize) return null;

  const { count, nowBytes, thenBytes } = otherSize;
  // A trade that frees space is the remedy for a shortage, and needs no warning of one.
  const resize = (): void =>
    thenBytes > nowBytes
      ? check.runIfRoom(thenBytes, (downloads) => downloads.resize(programId))
      : void check.run((downloads) => downloads.resize(programId));
  return (
    <Column gap="sm">
      <Text variant="detail" ink="secondary">
        {t("downloads.quality.otherSize", { count, now: formatBytes(nowBytes), then: formatBytes(thenBytes) })}
      </Text>
      <Button
        compact
        variant="quiet"
        icon="swap-horiz"
        label={t(`downloads.quality.switchTo.${quality}`)}
        onPress={resize}
      />
      <SpaceCheckSheets check={check} />
    </Column>
  );
}
