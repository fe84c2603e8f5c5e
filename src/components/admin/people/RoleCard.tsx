import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Card, ChoiceGroup } from "@/components/ui";
import { rankOf, RANKS, type Person, type Rank } from "@/domain/schemas/administration";
import { usePersonActions } from "@/hooks/admin/usePeople";
import { useErrorText } from "@/hooks/useErrorText";

export type RoleCardProps = { person: Person };

/** Key it by the person's rank, so that it starts again from a role that has been saved. */
export function RoleCard({ person }: RoleCardProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { change } = usePersonActions(person.id);
  const [rank, setRank] = useState(rankOf(person));
  const saving = useMutation({
    mutationFn: () => change({ role: rank === "learner" ? rank : "admin", isModerator: rank === "moderator" }),
  });

  function choose(chosen: Rank): void {
    saving.reset();
    setRank(chosen);
  }

  const options = RANKS.map((value) => ({
    value,
    label: t(`admin.people.ranks.${value}`),
    hint: t(`admin.people.rankHints.${value}`),
  }));
  return (
    <Card>
      <ChoiceGroup label={t("admin.people.role")} options={options} value={rank} onChange={choose} />
      {saving.error && <AlertPill tone="danger" message={errorText(saving.error)} />}
      {rank !== rankOf(person) && (
        <Button label={t("common.save")} busy={saving.isPending} onPress={() => saving.mutate()} />
      )}
    </Card>
  );
}
