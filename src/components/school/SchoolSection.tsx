import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Section, Text } from "@/components/ui";
import { useSchool } from "@/hooks/useSchool";
import { SchoolLinks } from "./SchoolLinks";
import { SchoolLogo } from "./SchoolLogo";

export function SchoolSection(): ReactElement | null {
  const { t } = useTranslation();
  const school = useSchool();
  if (!school) return null;
  return (
    <Section title={t("school.title")}>
      <Card>
        {!!school.logo && <SchoolLogo logo={school.logo} />}
        <Text variant="strong">{school.name}</Text>
        <SchoolLinks />
      </Card>
    </Section>
  );
}
