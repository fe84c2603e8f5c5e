import type { TFunction } from "i18next";
import type { Enrollment } from "@/domain/schemas/progress";
import { formatDate } from "@/i18n/format";

export function enrollmentStatusText(t: TFunction, { status, startedAt, completedAt }: Enrollment): string {
  return t(`admin.enrollments.status.${status}`, { date: formatDate(completedAt ?? startedAt) });
}
