import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Skeleton, Text, type ButtonProps } from "@/components/ui";
import { sizesOf, type Sized } from "@/hooks/downloads/sizes";
import { useDownloadsPhase, usePackageDownload, useQuality, useUpdateCheck } from "@/hooks/downloads/useDownloads";
import { usePackageActions } from "@/hooks/downloads/usePackageActions";
import { joinDetails } from "@/i18n/format";
import { exceedsLimits, type ProgramRef } from "@/offline/packages";
import { AppFilesNote } from "./AppFilesNote";
import { KeepNextSwitch } from "./KeepNextSwitch";
import { PackageButtons } from "./PackageButtons";
import { PackageProgress } from "./PackageProgress";
import { QualityChoice } from "./QualityChoice";
import { RemoveFinished } from "./RemoveFinished";
import { ResizeOffer } from "./ResizeOffer";
import { StatusHeader, type StatusHeaderProps } from "./StatusHeader";
import { statusLooks } from "./statusLooks";
import { hintFor, packageDetail, packageHeadline, sizeToFetch } from "./wording";

export type PackagePanelProps = {
  program: ProgramRef & Sized & { modules: { lessons: ({ id: string } & Sized)[] }[] };
};

/** For a program that the learner is enrolled in: its size and "Download for offline", then how the download stands. */
export function PackagePanel({ program }: PackagePanelProps): ReactElement {
  const { t } = useTranslation();
  const item = usePackageDownload(program.id);
  const actions = usePackageActions({ id: program.id, title: program.title }, item);
  const phase = useDownloadsPhase();
  const quality = useQuality() ?? "small";
  useUpdateCheck(program.id);
  if (phase === "loading") return <Skeleton count={1} />;
  if (phase === "noStorage") {
    return (
      <Card testID="package-panel">
        <StatusHeader icon="block" headline={t("downloads.noStorage")} detail={t("downloads.noStorageHint")} />
      </Card>
    );
  }

  const lessons = program.modules.flatMap((module) => module.lessons);
  const count = lessons.length;
  const sizes = sizesOf([program]);
  const rest = item?.whole ? [] : lessons.filter(({ id }) => !item?.lessons[id]);
  const refused = !item && exceedsLimits(count, sizes.small);
  const header: StatusHeaderProps = item
    ? { ...statusLooks[item.status], headline: packageHeadline(t, item), detail: packageDetail(t, item) }
    : {
        icon: refused ? statusLooks.tooLarge.icon : "cloud-download",
        headline: t(refused ? "downloads.status.tooLarge" : "downloads.panelTitle"),
        detail: joinDetails(
          t("downloads.lessonCount", { count }),
          program.sizeBytes !== undefined && sizeToFetch(t, sizes[quality]),
        ),
      };
  const manage: ButtonProps = {
    label: t("downloads.manage"),
    variant: "quiet",
    compact: true,
    onPress: () => router.push("/downloads"),
  };
  const download: ButtonProps = {
    label: t("downloads.download"),
    icon: "download",
    variant: "accent",
    compact: true,
    onPress: () => actions.download(item ? sizesOf(rest) : sizes),
  };

  return (
    <Card testID="package-panel">
      <StatusHeader {...header} />
      {item && <PackageProgress item={item} />}
      {(item?.status === "done" || item?.status === "partlySaved") && <AppFilesNote />}
      {refused ? (
        <Text variant="detail" ink="secondary">
          {hintFor(t, "tooLarge")}
        </Text>
      ) : (
        <>
          <PackageButtons
            actions={actions}
            item={item}
            also={rest.length > 0 ? download : undefined}
            otherwise={item && manage}
          />
          {sizes.small < sizes.full && <QualityChoice sizes={sizes} />}
          {item && <ResizeOffer item={item} />}
          <KeepNextSwitch program={program} item={item} />
          <RemoveFinished programId={program.id} />
        </>
      )}
    </Card>
  );
}
