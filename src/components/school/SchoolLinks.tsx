import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row, Text } from "@/components/ui";
import { useSchool } from "@/hooks/useSchool";
import { OutsideLink } from "./OutsideLink";

/** The school's contact and statements, as far as it has given them. */
export function SchoolLinks(): ReactElement | null {
  const { t } = useTranslation();
  const { contact = "", privacyUrl = "", accessibilityUrl = "" } = useSchool() ?? {};
  if (!contact && !privacyUrl && !accessibilityUrl) return null;
  return (
    <Column gap="none">
      {!!contact && (
        <Text selectable variant="detail" ink="secondary">
          {t("school.contact", { contact })}
        </Text>
      )}
      <Row wrap gap="lg">
        <OutsideLink href={privacyUrl} label={t("school.privacy")} />
        <OutsideLink href={accessibilityUrl} label={t("school.accessibility")} />
      </Row>
    </Column>
  );
}
