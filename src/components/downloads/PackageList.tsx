import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Section, Skeleton } from "@/components/ui";
import { useDownloads, useUpdateCheck } from "@/hooks/downloads/useDownloads";
import { useChangesOnFocus } from "@/hooks/sync/useChangesOnFocus";
import { useSession } from "@/hooks/useSession";
import type { PackageDownload } from "@/offline/packages";
import { PackageRow } from "./PackageRow";
import { RemoveSheet } from "./RemoveSheet";

export function PackageList(): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useSession();
  const { phase, packages, diskBytes } = useDownloads();
  const [removing, setRemoving] = useState<{ item?: PackageDownload }>();
  useUpdateCheck();
  useChangesOnFocus();

  if (phase === "loading") return <Skeleton shape="row" />;
  if (phase === "noStorage") {
    return <EmptyState icon="block" title={t("downloads.noStorage")} message={t("downloads.noStorageHint")} />;
  }
  if (phase === "unreadable") {
    return (
      <EmptyState
        icon="error-outline"
        title={t("downloads.unreadable")}
        message={t("downloads.unreadableHint")}
        action={{ label: t("common.tryAgain"), onPress: () => void downloads.refresh() }}
      />
    );
  }

  // Files that no package names can still be deleted.
  const removeAll = (packages.length > 0 || diskBytes > 0) && (
    <Button compact variant="quietDanger" label={t("downloads.remove.all")} onPress={() => setRemoving({})} />
  );
  return (
    <Section title={t("downloads.programs")} count={packages.length} action={removeAll}>
      {packages.map((item) => (
        <PackageRow key={item.programId} item={item} onDelete={() => setRemoving({ item })} />
      ))}
      {packages.length === 0 && (
        <EmptyState
          icon="cloud-download"
          title={t("downloads.empty.title")}
          message={t("downloads.empty.message")}
          action={{ label: t("downloads.empty.action"), onPress: () => router.navigate("/catalog") }}
        />
      )}
      {removing && <RemoveSheet item={removing.item} onClose={() => setRemoving(undefined)} />}
    </Section>
  );
}
