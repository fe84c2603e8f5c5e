import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lessonTypeLook } from "@/components/lesson/lessonTypeLook";
import { Button, Card, Column, lessonIcons, ListRow, Row, Sheet, Text } from "@/components/ui";
import type { AuthoredProgram } from "@/domain/schemas/authoring";
import { lessonTypeSchema, type LessonType, type Module, type PackagedLesson } from "@/domain/schemas/catalog";
import type { Conversion } from "@/domain/schemas/media";
import { formatBytes, formatDuration, joinDetails } from "@/i18n/format";
import { ConversionStatus } from "../lessons/ConversionStatus";
import { DeleteButton } from "../shared/DeleteButton";
import { Gradually } from "../shared/Gradually";
import { ModuleSheet } from "./ModuleSheet";
import { MoveLessonSheet } from "./MoveLessonSheet";
import { RemovalSheet, type RemovalSheetProps } from "./RemovalSheet";

export type ModuleCardProps = {
  authored: AuthoredProgram;
  module: Module;
  lessons: PackagedLesson[];
  conversions: ReadonlyMap<string, Conversion>;
};

export function ModuleCard({ authored, module, lessons, conversions }: ModuleCardProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"rename" | "type">();
  const [removing, setRemoving] = useState<Omit<RemovalSheetProps, "onClose">>();
  const [moving, setMoving] = useState<PackagedLesson>();
  const { id, programId, title } = module;
  const close = (): void => setSheet(undefined);

  function statusOf(lesson: PackagedLesson): ReactElement | undefined {
    const conversion = conversions.get(lesson.id);
    // Without ffmpeg every video would say so. Its editor does.
    const isUsual = conversion?.state === "off" && conversion.playable;
    return conversion && !isUsual ? <ConversionStatus conversion={conversion} /> : undefined;
  }

  function addLesson(type: LessonType): void {
    close();
    router.push(`/manage/lesson/${programId}/new?moduleId=${id}&type=${type}`);
  }

  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong" heading={3}>
            {title}
          </Text>
        </Column>
        <Button
          iconOnly
          icon="edit"
          label={t("admin.modules.renameNamed", { title })}
          onPress={() => setSheet("rename")}
        />
        <DeleteButton title={title} onPress={() => setRemoving({ kind: "modules", id, title })} />
      </Row>
      {lessons.length > 0 && (
        <Column gap="none">
          <Gradually of="rows">
            {lessons.map((lesson) => (
              <ListRow
                key={lesson.id}
                icon={lessonTypeLook(t, lesson.type).icon}
                title={lesson.title}
                detail={joinDetails(
                  lessonTypeLook(t, lesson.type).label,
                  !!lesson.durationSec && formatDuration(lesson.durationSec),
                  !!lesson.smallSizeBytes &&
                    t("admin.conversion.smallSize", { size: formatBytes(lesson.smallSizeBytes) }),
                  !!lesson.questions?.length && t("admin.quiz.count", { count: lesson.questions.length }),
                )}
                onPress={() => router.push(`/manage/lesson/${programId}/${lesson.id}`)}
                trailing={
                  <Row>
                    {authored.modules.length > 1 && (
                      <Button
                        iconOnly
                        icon="low-priority"
                        label={t("admin.move.named", { title: lesson.title })}
                        onPress={() => setMoving(lesson)}
                      />
                    )}
                    <DeleteButton
                      title={lesson.title}
                      onPress={() => setRemoving({ kind: "lessons", id: lesson.id, title: lesson.title })}
                    />
                  </Row>
                }
              >
                {statusOf(lesson)}
              </ListRow>
            ))}
          </Gradually>
        </Column>
      )}
      <Button
        variant="quiet"
        icon="add"
        label={t("admin.lesson.add")}
        aria-label={t("admin.lesson.addTo", { title })}
        onPress={() => setSheet("type")}
      />

      <Sheet visible={sheet === "type"} title={t("admin.lesson.add")} onClose={close}>
        <Column gap="none">
          {lessonTypeSchema.options.map((type) => (
            <ListRow
              key={type}
              icon={lessonIcons[type]}
              title={t(`common.lessonTypes.${type}`)}
              detail={t(`admin.lesson.completes.${type}`)}
              onPress={() => addLesson(type)}
            />
          ))}
        </Column>
      </Sheet>
      {sheet === "rename" && <ModuleSheet authored={authored} module={module} onClose={close} />}
      {moving && <MoveLessonSheet lesson={moving} modules={authored.modules} onClose={() => setMoving(undefined)} />}
      {removing && <RemovalSheet {...removing} onClose={() => setRemoving(undefined)} />}
    </Card>
  );
}
