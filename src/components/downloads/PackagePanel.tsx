import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Skeleton, Text, type ButtonProps } from "@/components/ui";
import { useDownloadsPhase, usePackageDownload, useUpdateCheck } from "@/hooks/downloads/useDownloads";
import { usePackageActions } from "@/hooks/downloads/usePackageActions";
import { joinFacts } from "@/i18n/format";
import { exceedsLimits } from "@/offline/packages";
import { AppFilesNote } from "./AppFilesNote";
import { PackageButtons } from "./PackageButtons";
import { PackageProgress } from "./PackageProgress";
import { StatusHeader, type StatusHeaderProps } from "./StatusHeader";
import { statusLooks } from "./statusLooks";
import { hintFor, packageDetail, packageHeadline, sizeToFetch } from "./wording";

export type PackagePanelProps = {
  program: { id: string; title: string; modules: { lessons: unknown[] }[]; sizeBytes?: number };
};

/** For a program that the learner is enrolled in: its size and "Download for offline", then how the download stands. */
export function PackagePanel({ program }: PackagePanelProps): ReactElement {
  const { t } = useTranslation();
  const item = usePackageDownload(program.id);
  const actions = usePackageActions({ id: program.id, title: program.title }, item);
  const phase = useDownloadsPhase();
  useUpdateCheck(program.id);
  if (phase === "loading") return <Skeleton count={1} />;
  if (phase === "noStorage") {
    return (
      <Card testID="package-panel">
        <StatusHeader icon="block" headline={t("downloads.noStorage")} detail={t("downloads.noStorageHint")} />
      </Card>
    );
  }

  const count = program.modules.reduce((sum, module) => sum + module.lessons.length, 0);
  const { sizeBytes } = program;
  const refused = !item && exceedsLimits(count, sizeBytes ?? 0);
  const header: StatusHeaderProps = item
    ? { ...statusLooks[item.status], headline: packageHeadline(t, item), detail: packageDetail(t, item) }
    : {
        icon: refused ? statusLooks.tooLarge.icon : "cloud-download",
        headline: t(refused ? "downloads.status.tooLarge" : "downloads.panelTitle"),
        detail: joinFacts(t("downloads.lessonCount", { count }), sizeBytes !== undefined && sizeToFetch(t, sizeBytes)),
      };
  const button: ButtonProps = item
    ? { label: t("downloads.manage"), variant: "quiet", compact: true, onPress: () => router.push("/downloads") }
    : {
        label: t("downloads.download"),
        icon: "download",
        variant: "accent",
        compact: true,
        onPress: () => actions.download(sizeBytes ?? 0),
      };

  return (
    <Card testID="package-panel">
      <StatusHeader {...header} />
      {item && <PackageProgress item={item} />}
      {item?.status === "done" && <AppFilesNote />}
      {refused ? (
        <Text variant="detail" ink="secondary">
          {hintFor(t, "tooLarge")}
        </Text>
      ) : (
        <PackageButtons actions={actions} item={item} otherwise={button} />
      )}
    </Card>
  );
}
