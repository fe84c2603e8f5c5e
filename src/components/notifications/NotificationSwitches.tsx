import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionError } from "@/components/forums/ActionError";
import { Card, Chip, Column, Row, SwitchRow, Text } from "@/components/ui";
import { notificationCategorySchema } from "@/domain/schemas/notifications";
import { useNotificationPrefs } from "@/hooks/notifications/useNotificationPrefs";

export type NotificationSwitchesProps = {
  /** As chips, which leave a small screen to the inbox. */
  compact: boolean;
};

export function NotificationSwitches({ compact }: NotificationSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const { prefs, toggle, error } = useNotificationPrefs();
  const switches = notificationCategorySchema.options.map((category) => {
    const [label, on, flip] = [t(`notifications.categories.${category}`), prefs[category], () => toggle(category)];
    return compact ? (
      <Chip key={category} label={label} checked={on} icon={on ? "check" : "notifications-off"} onPress={flip} />
    ) : (
      <SwitchRow key={category} label={label} value={on} onChange={flip} />
    );
  });

  const content = (
    <Column gap="none">
      <Text variant="label" ink="secondary" heading={2}>
        {t("notifications.preferences")}
      </Text>
      {compact ? (
        <Row wrap gap="xs">
          {switches}
        </Row>
      ) : (
        switches
      )}
      <ActionError error={error} />
    </Column>
  );
  return compact ? content : <Card>{content}</Card>;
}
