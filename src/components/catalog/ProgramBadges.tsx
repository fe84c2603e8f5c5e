import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row } from "@/components/ui";
import type { Program } from "@/domain/schemas/catalog";

export type ProgramBadgesProps = { program: Program; children?: ReactNode };

export function ProgramBadges({ program, children }: ProgramBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      {children}
      <Badge icon="signal-cellular-alt" label={t(`common.levels.${program.level}`)} />
      <Badge icon="schedule" label={t("catalog.hours", { count: program.hours })} />
      <Badge icon="layers" label={t("catalog.modules", { count: program.moduleOrder.length })} />
    </Row>
  );
}
