import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui";
import type { Person } from "@/domain/schemas/administration";
import { useWrite } from "@/hooks/admin/useWrite";
import { useSession } from "@/hooks/useSession";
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
  const write = useWrite();
  const [rank, setRank] = useState(rankOf(person));

  async function save(): Promise<void> {
    const change = { role: rank === "learner" ? rank : "admin", isModerator: rank === "moderator" };
    await write("PATCH", `/admin/users/${person.id}`, change);
    if (person.id === userId) void profile.refresh();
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
