import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import type { ProgramStatus } from "@/domain/schemas/catalog";

const TONES = { draft: "warning", published: "accent", archived: "neutral" } as const;

export type StatusBadgeProps = { status: ProgramStatus };

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`admin.status.${status}.name`)} />;
}
