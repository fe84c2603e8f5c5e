import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import { rankOf, type Person } from "@/domain/schemas/administration";

export type PersonBadgesProps = { person: Person };

export function PersonBadges({ person }: PersonBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge tone={person.role === "admin" ? "accent" : "neutral"} label={t(`admin.people.ranks.${rankOf(person)}`)} />
      {person.suspended && <Badge tone="warning" label={t("admin.people.suspended")} />}
    </>
  );
}
