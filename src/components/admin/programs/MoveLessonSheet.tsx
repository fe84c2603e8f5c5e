import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Column, ListRow, Sheet, Text } from "@/components/ui";
import type { Module, PackagedLesson } from "@/domain/schemas/catalog";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { useErrorText } from "@/hooks/useErrorText";
import { Gradually } from "../shared/Gradually";

export type MoveLessonSheetProps = { lesson: PackagedLesson; modules: Module[]; onClose: () => void };

export function MoveLessonSheet({ lesson, modules, onClose }: MoveLessonSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { moveLesson } = useAdminActions();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (moduleId: string) => moveLesson(lesson.id, moduleId),
    onSuccess: onClose,
  });
  const others = modules.filter(({ id }) => id !== lesson.moduleId);

  return (
    <Sheet visible title={t("admin.move.named", { title: lesson.title })} onClose={onClose}>
      <Text ink="secondary">{t("admin.move.effect")}</Text>
      {error && <AlertPill tone="danger" message={errorText(error)} />}
      <Column gap="none">
        <Gradually of="rows">
          {others.map(({ id, title }) => (
            <ListRow key={id} title={title} onPress={() => isPending || mutate(id)} />
          ))}
        </Gradually>
      </Column>
    </Sheet>
  );
}
