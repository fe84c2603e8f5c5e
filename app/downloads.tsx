import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PackageList } from "@/components/downloads/PackageList";
import { StorageCard } from "@/components/downloads/StorageCard";
import { SyncStatusCard } from "@/components/sync/SyncStatusCard";
import { Column, Screen, TwoColumns } from "@/components/ui";

export default function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("downloads.title")} back="/">
      <TwoColumns
        wider="second"
        gap="xl"
        first={
          <Column>
            <SyncStatusCard />
            <StorageCard />
          </Column>
        }
        second={<PackageList />}
      />
    </Screen>
  );
}
