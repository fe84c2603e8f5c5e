import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AlertPill, Button, Column, ConfirmSheet, Row } from "@/components/ui";
import type { ProgramPage } from "@/hooks/program/useProgramPage";
import { useEnrollmentActions } from "@/hooks/sync/useEnrollmentActions";
import { useErrorText } from "@/hooks/useErrorText";
import { isWithdrawn, type Course } from "@/offline/sync";

export type ProgramActionsProps = { page: ProgramPage };

function nextStep(t: TFunction, course: Course): { label: string; onPress(): void } {
  const { programId, nextLesson, lastWorkedAt, enrollment } = course;
  if (nextLesson) {
    const label = t(lastWorkedAt ? "program.continue" : "program.start");
    return { label, onPress: () => router.push(`/lesson/${programId}/${nextLesson.id}`) };
  }
  const label = t(enrollment.status === "completed" ? "program.seeCertificate" : "program.seeProgress");
  return { label, onPress: () => router.dismissTo("/my-progress") };
}

export function ProgramActions({ page: { id, program, course } }: ProgramActionsProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const change = useEnrollmentActions(id);
  if (!course && isWithdrawn(program)) return <AlertPill message={t("program.closed")} />;

  const enrolling = change.variables === "enroll";
  // A reply can be lost after the server has acted. Once the change shows, its error is no longer true.
  const failed = change.isError && enrolling === !course;
  // One button changes its job, so that it keeps the keyboard's focus from enrolling to starting.
  const main = course ? nextStep(t, course) : { label: t("program.enroll"), onPress: () => change.mutate("enroll") };

  return (
    <>
      {failed && <AlertPill tone="danger" message={errorText(change.error)} />}
      <Row wrap>
        {course?.percent === 0 && (
          <Button
            variant="quiet"
            label={t("program.unenroll")}
            busy={change.isPending && !enrolling}
            onPress={() => change.mutate("unenroll")}
          />
        )}
        <Column style={styles.main}>
          <Button {...main} busy={change.isPending && enrolling} />
        </Column>
      </Row>
      <ConfirmSheet
        destructive
        visible={change.data === "needsConfirming"}
        title={t("program.leaveTitle")}
        message={t("program.leaveMessage")}
        confirmLabel={t("program.unenroll")}
        onConfirm={() => change.mutate("unenrollForGood")}
        onClose={change.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
