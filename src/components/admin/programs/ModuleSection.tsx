import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Section, Text } from "@/components/ui";
import type { Package } from "@/domain/schemas/catalog";
import { Gradually } from "../shared/Gradually";
import { ModuleCard } from "./ModuleCard";
import { ModuleSheet } from "./ModuleSheet";

export type ModuleSectionProps = { authored: Package };

export function ModuleSection({ authored: { program, modules, lessons } }: ModuleSectionProps): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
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
            module={module}
            lessons={module.lessonOrder.flatMap((id) => byId.get(id) ?? [])}
          />
        ))}
      </Gradually>
      <Button variant="quiet" icon="add" label={t("admin.modules.add")} onPress={() => setAdding(true)} />
      {adding && <ModuleSheet programId={program.id} onClose={() => setAdding(false)} />}
    </Section>
  );
}
