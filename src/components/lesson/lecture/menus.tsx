import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChoiceSheet, type ChoiceSheetProps } from "@/components/ui";
import type { Captions } from "@/hooks/lesson/useCaptions";
import { SPEEDS } from "@/hooks/lesson/usePlayerChoices";
import type { Recording } from "@/hooks/lesson/useRecording";
import { formatBytes, joinDetails } from "@/i18n/format";

const OFF = "";

type MenuProps<Value> = Omit<ChoiceSheetProps<Value>, "visible" | "onClose"> & { label: string; name?: string };

function Menu<Value extends string | number>({ label, name, ...choice }: MenuProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip label={label} aria-label={name} icon="expand-more" onPress={() => setOpen(true)} />
      <ChoiceSheet visible={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}

export function SpeedMenu({ speed, onChange }: { speed: number; onChange: (speed: number) => void }): ReactElement {
  const { t } = useTranslation();
  const options = SPEEDS.map((value) => ({
    value,
    label: t("lesson.video.times", { speed: value }),
    hint: value === 1 ? t("lesson.video.normalSpeed") : undefined,
  }));
  return (
    <Menu
      label={t("lesson.video.speedChip", { speed })}
      title={t("lesson.video.speed")}
      options={options}
      value={speed}
      onChange={onChange}
    />
  );
}

export function CaptionsMenu({ captions: { languages, shown = OFF, onChoose } }: { captions: Captions }): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: OFF, label: t("lesson.captions.off") },
    ...languages.map(({ tag, name }) => ({ value: tag, label: name })),
  ];
  return (
    <Menu
      label={t("lesson.captions.chip", { language: options.find(({ value }) => value === shown)?.label ?? shown })}
      title={t("lesson.captions.title")}
      options={options}
      value={shown}
      onChange={(tag) => onChoose(tag === OFF ? undefined : tag)}
    />
  );
}

export function QualityMenu({ recording, audio }: { recording: Recording; audio: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { sizes, quality, stored, file, choose } = recording;
  if (!sizes) return null;

  const title = t(audio ? "lesson.quality.sound" : "downloads.quality.label");
  const label = joinDetails(t(`downloads.quality.${quality}`), formatBytes(file.sizeBytes));
  const options = (["small", "full"] as const).map((value) => {
    const size = formatBytes(sizes[value].sizeBytes);
    const where = !stored ? "remembered" : value === stored ? "onDevice" : "streamed";
    return { value, label: t(`downloads.quality.${value}`), hint: t(`lesson.quality.${where}`, { size }) };
  });
  return (
    <Menu
      label={label}
      name={t("common.labelled", { label: title, value: label })}
      title={title}
      options={options}
      value={quality}
      onChange={choose}
    />
  );
}
