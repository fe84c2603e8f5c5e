import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui";
import type { Person } from "@/domain/schemas/administration";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useSession } from "@/hooks/useSession";
import { reportAs } from "@/offline/reportError";
import { ActionSheet } from "../shared/ActionSheet";

const RANKS = ["learner", "admin", "moderator"] as const;
type Rank = (typeof RANKS)[number];

export function rankOf({ role, isModerator }: Person): Rank {
  return isModerator ? "moderator" : role;
}

export type RoleSheetProps = { person: Person; onClose: () => void };

export function RoleSheet({ person, onClose }: RoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId, profile } = useSession();
  const { changeRole } = useAdminActions();
  const [rank, setRank] = useState(rankOf(person));

  async function save(): Promise<void> {
    await changeRole(person.id, { role: rank === "learner" ? rank : "admin", isModerator: rank === "moderator" });
    if (person.id === userId) profile.refresh().catch(reportAs("reading the profile"));
  }

  const options = RANKS.map((value) => ({
    value,
    label: t(`admin.people.ranks.${value}`),
    hint: t(`admin.people.rankHints.${value}`),
  }));
  return (
    <ActionSheet
      title={person.displayName || t("admin.people.unnamed")}
      message={person.email}
      confirmLabel={t("common.save")}
      run={save}
      onClose={onClose}
    >
      <ChoiceGroup label={t("admin.people.role")} options={options} value={rank} onChange={setRank} />
    </ActionSheet>
  );
}
