import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, Text } from "@/components/ui";
import { sizesOf, type Sized } from "@/hooks/downloads/sizes";
import { useDownloadsPhase, useLessonDownload, usePackageDownload, useQuality } from "@/hooks/downloads/useDownloads";
import { useSpaceCheck } from "@/hooks/downloads/useSpaceCheck";
import { formatBytes } from "@/i18n/format";
import type { LessonDownload, ProgramRef } from "@/offline/packages";
import { CommandSheet } from "./CommandSheet";
import { SpaceCheckSheets } from "./SpaceCheckSheets";

type Lesson = Sized & { id: string; title: string; state?: string };
type Part = { lesson: Lesson; download: LessonDownload | undefined }[];

type PartButtonProps = {
  program: ProgramRef;
  title: string;
  part: Part;
  names: { download: string; remove: string };
  variant: "plain" | "quiet";
};

const absentOf = (part: Part): Lesson[] => part.flatMap(({ lesson, download }) => (download ? [] : lesson));
const sumOf = (part: Part, bytes: "doneBytes" | "totalBytes"): number =>
  part.reduce((sum, { download }) => sum + (download?.[bytes] ?? 0), 0);

/** Downloads some lessons, or removes them once all are asked for. It is one button, so that it keeps the focus. */
function PartButton({ program, title, part, names, variant }: PartButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const check = useSpaceCheck(program);
  const [removing, setRemoving] = useState(false);
  if (useDownloadsPhase() !== "ready") return null;

  const ids = part.map(({ lesson }) => lesson.id);
  const absent = absentOf(part);
  const endsNext = part.some(({ lesson, download }) => download?.next && lesson.state !== "completed");
  return (
    <>
      <Button
        iconOnly
        variant={variant}
        icon={absent.length > 0 ? "download" : "delete-outline"}
        label={absent.length > 0 ? names.download : names.remove}
        onPress={() => (absent.length > 0 ? check.download(sizesOf(absent), ids) : setRemoving(true))}
      />
      <SpaceCheckSheets check={check} />
      {removing && (
        <CommandSheet
          title={t("downloads.remove.partTitle")}
          message={t("downloads.remove.partMessage", { title, size: formatBytes(sumOf(part, "doneBytes")) })}
          confirmLabel={t("downloads.remove.confirm")}
          command={(downloads) => downloads.removeLessons(program.id, ids)}
          onClose={() => setRemoving(false)}
        >
          {endsNext && <Text ink="secondary">{t("downloads.remove.endsNext")}</Text>}
        </CommandSheet>
      )}
    </>
  );
}

export type LessonControlProps = { program: ProgramRef; lesson: Lesson; number: number };

/** Named by the lesson's place, so that its title names one button only: the one that opens it. */
export function LessonControl({ program, lesson, number }: LessonControlProps): ReactElement {
  const { t } = useTranslation();
  const part = [{ lesson, download: useLessonDownload(program.id, lesson.id) }];
  const names = {
    download: t("downloads.lesson.download", { number }),
    remove: t("downloads.lesson.remove", { number }),
  };
  return <PartButton program={program} title={lesson.title} part={part} names={names} variant="plain" />;
}

export type ModuleControlProps = { program: ProgramRef; title: string; lessons: Lesson[] };

/** With the size of what its button would fetch, or remove. */
export function ModuleControl({ program, title, lessons }: ModuleControlProps): ReactElement {
  const { t } = useTranslation();
  const item = usePackageDownload(program.id);
  const quality = useQuality() ?? "small";
  const part = lessons.map((lesson) => ({ lesson, download: item?.lessons[lesson.id] }));
  const absent = absentOf(part);
  const bytes = absent.length > 0 ? sizesOf(absent)[quality] : sumOf(part, "totalBytes");
  const names = {
    download: t("downloads.module.download", { title }),
    remove: t("downloads.module.remove", { title }),
  };
  return (
    <Row>
      {bytes > 0 && (
        <Text variant="detail" ink="secondary">
          {formatBytes(bytes)}
        </Text>
      )}
      <PartButton program={program} title={title} part={part} names={names} variant="quiet" />
    </Row>
  );
}
