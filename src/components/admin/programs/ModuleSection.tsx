import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Section, Text } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { useConversions } from "@/hooks/admin/useConversions";
import { Gradually } from "../shared/Gradually";
import { ModuleCard } from "./ModuleCard";
import { ModuleSheet } from "./ModuleSheet";

export type ModuleSectionProps = { authored: AuthoredProgram };

export function ModuleSection({ authored }: ModuleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { program, modules, lessons } = authored;
  const [adding, setAdding] = useState(false);
  const conversions = useConversions(authored);
  const byId = new Map(lessons.map((lesson) => [lesson.id, lesson]));

  const reorder = (modules.length > 1 || lessons.length > 1) && (
    <Button
      compact
      variant="quiet"
      icon="swap-vert"
      label={t("admin.order.title")}
      onPress={() => router.push(`/manage/order/${program.id}`)}
    />
  );

  return (
    <Section title={t("admin.modules.title")} count={modules.length} action={reorder}>
      {modules.length === 0 && <Text ink="faint">{t("admin.modules.empty")}</Text>}
      <Gradually of="groups">
        {modules.map((module) => (
          <ModuleCard
            key={module.id}
            authored={authored}
            module={module}
            conversions={conversions}
            lessons={module.lessonOrder.flatMap((id) => byId.get(id) ?? [])}
          />
        ))}
      </Gradually>
      <Button variant="quiet" icon="add" label={t("admin.modules.add")} onPress={() => setAdding(true)} />
      {adding && <ModuleSheet authored={authored} onClose={() => setAdding(false)} />}
    </Section>
  );
}
