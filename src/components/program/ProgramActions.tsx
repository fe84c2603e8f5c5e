import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AlertPill, Button, Column, Row } from "@/components/ui";
import type { ProgramDetail } from "@/domain/schemas/catalog";
import { useEnrollmentActions } from "@/hooks/sync/useEnrollmentActions";
import { useErrorText } from "@/hooks/useErrorText";
import type { Course } from "@/offline/sync";

export type ProgramActionsProps = { program: ProgramDetail; course: Course | undefined };

export function ProgramActions({ program, course }: ProgramActionsProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { enroll, unenroll } = useEnrollmentActions();
  if (!course && program.status !== "published") return <AlertPill message={t("program.closed")} />;

  const { error } = course ? unenroll : enroll;
  const lesson = course?.nextLesson;
  const begun = course?.lessons.some(({ state }) => state !== "notStarted");
  // One button changes its job, so that it keeps the keyboard's focus from enrolling to starting.
  const main = !course
    ? { label: t("program.enroll"), onPress: () => enroll.mutate(program.id) }
    : lesson
      ? {
          label: t(begun ? "program.continue" : "program.start"),
          onPress: () => router.push(`/lesson/${program.id}/${lesson.id}`),
        }
      : { label: t("program.seeCertificate"), onPress: () => router.dismissTo("/my-progress") };

  return (
    <>
      {error && <AlertPill tone="danger" message={errorText(error)} />}
      <Row wrap>
        {course?.percent === 0 && (
          <Button
            variant="quiet"
            label={t("program.unenroll")}
            busy={unenroll.isPending}
            onPress={() => unenroll.mutate(course.enrollment.id)}
          />
        )}
        <Column style={styles.main}>
          <Button {...main} busy={enroll.isPending} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
