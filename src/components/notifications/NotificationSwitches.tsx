import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Card, Column, SwitchRow, Text } from "@/components/ui";
import type { NotificationPrefs } from "@/domain/schemas/accounts";
import { notificationCategorySchema } from "@/domain/schemas/notifications";
import { useErrorText } from "@/hooks/useErrorText";
import { useProfile } from "@/hooks/useProfile";

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const { profile, saveProfile } = useProfile();
  const errorText = useErrorText();
  const save = useMutation({
    // In turn, so that quick taps reach the server in the order in which they were made.
    scope: { id: "notification-preferences" },
    mutationFn: (notificationPrefs: Partial<NotificationPrefs>) => saveProfile({ notificationPrefs }),
  });
  const unsaved = save.isPending ? save.variables : {};
  const shown = { ...profile.notificationPrefs, ...unsaved };

  return (
    <Card>
      <Column gap="none">
        <Text variant="label" ink="secondary" heading={2}>
          {t("notifications.preferences")}
        </Text>
        {notificationCategorySchema.options.map((category) => (
          <SwitchRow
            key={category}
            label={t(`notifications.categories.${category}`)}
            value={shown[category]}
            onChange={(on) => save.mutate({ ...unsaved, [category]: on })}
          />
        ))}
      </Column>
      {save.error && <AlertPill tone="danger" message={errorText(save.error)} />}
    </Card>
  );
}
