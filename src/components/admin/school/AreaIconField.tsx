import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Field, Row, Tappable, Thumbnail } from "@/components/ui";
import { AREA_ICONS, type AreaIcon } from "@/domain/areaIcons";
import { arrowKeys, tabStop } from "@/platform/arrowKeys";
import { theme } from "@/theme";

export type AreaIconFieldProps = { value: AreaIcon | undefined; onChange: (icon: AreaIcon) => void };

export function AreaIconField({ value, onChange }: AreaIconFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t("school.areas.icon")}>
      <Row wrap role="radiogroup" aria-label={t("school.areas.icon")} {...arrowKeys({ choose: true })}>
        {AREA_ICONS.map((icon) => (
          <Tappable
            key={icon}
            role="radio"
            aria-label={t(`school.icons.${icon}`)}
            aria-checked={icon === value}
            {...tabStop(icon === value)}
            style={styles.tile}
            onPress={() => onChange(icon)}
          >
            <Thumbnail icon={icon} tone={icon === value ? "primary" : undefined} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: theme.radius.field } });
