import type { TFunction } from "i18next";
import type { Program } from "@/domain/schemas/catalog";
import { formatDuration, joinDetails } from "@/i18n/format";

export function programSummaryLine(t: TFunction, { level, hours, moduleOrder }: Program): string {
  const modules = t("admin.modules.count", { count: moduleOrder.length });
  return joinDetails(t(`common.levels.${level}`), hours > 0 && formatDuration(hours * 3600), modules);
}
