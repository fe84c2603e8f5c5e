import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Card, Text } from "@/components/ui";
import type { Person } from "@/domain/schemas/administration";
import { usePersonActions } from "@/hooks/admin/usePeople";
import { ActionSheet } from "../shared/ActionSheet";

export type AccessCardProps = { person: Person };

type Step = "suspend" | "restore" | "delete";

export function AccessCard({ person }: AccessCardProps): ReactElement {
  const { t } = useTranslation();
  const { change, remove } = usePersonActions(person.id);
  const [asking, setAsking] = useState<Step>();
  const toggle = person.suspended ? "restore" : "suspend";

  async function run(step: Step): Promise<unknown> {
    if (step !== "delete") return change({ suspended: step === "suspend" });
    await remove();
    router.dismissTo("/manage/people");
  }

  return (
    <Card>
      <Text variant="section" heading={2}>
        {t("admin.people.access")}
      </Text>
      <Button variant="quiet" label={t(`admin.people.${toggle}.action`)} onPress={() => setAsking(toggle)} />
      <Button
        variant="quietDanger"
        icon="delete-outline"
        label={t("admin.people.delete.action")}
        onPress={() => setAsking("delete")}
      />
      {asking && (
        <ActionSheet
          destructive={asking !== "restore"}
          title={t(`admin.people.${asking}.question`, { name: person.displayName || person.email })}
          message={t(`admin.people.${asking}.effect`)}
          confirmLabel={t(asking === "delete" ? "account.deletion.confirm" : `admin.people.${asking}.action`)}
          run={() => run(asking)}
          onClose={() => setAsking(undefined)}
        >
          {asking === "delete" && (
            <AlertPill
              tone="warning"
              message={t("account.deletion.warning")}
              detail={t("admin.people.delete.advice")}
            />
          )}
        </ActionSheet>
      )}
    </Card>
  );
}
