import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, Field, Row, SegmentedControl, Text } from "@/components/ui";
import { programStatusSchema, type Program, type ProgramStatus } from "@/domain/schemas/catalog";
import { useAdminActions } from "@/hooks/admin/useAdminActions";
import { ActionSheet } from "../shared/ActionSheet";
import { CopyProgramButton } from "./CopyProgramButton";
import { programSummaryLine } from "./programSummaryLine";

export type ProgramSummaryProps = { program: Program };

export function ProgramSummary({ program }: ProgramSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { setStatus } = useAdminActions();
  const [wanted, setWanted] = useState<ProgramStatus>();
  const { id, title, status } = program;

  return (
    <>
      <Card hero>
        <Column gap="xs">
          <Text variant="cardTitle" ink="brand" heading={2}>
            {title}
          </Text>
          <Text variant="detail" ink="secondary">
            {programSummaryLine(t, program)}
          </Text>
        </Column>
        <Row wrap>
          <Button compact label={t("admin.program.edit")} onPress={() => router.push(`/manage/details/${id}`)} />
          <Button
            compact
            variant="quiet"
            label={t("admin.enrollments.title")}
            onPress={() => router.push(`/manage/learners/${id}`)}
          />
          <CopyProgramButton program={program} />
        </Row>
      </Card>
      <Field label={t("admin.status.label")} hint={t(`admin.status.${status}.meaning`)}>
        <SegmentedControl
          pressToChoose
          label={t("admin.status.label")}
          options={programStatusSchema.options.map((value) => ({ value, label: t(`admin.status.${value}.name`) }))}
          value={status}
          onChange={(chosen) => chosen !== status && setWanted(chosen)}
        />
      </Field>
      {wanted && (
        <ActionSheet
          title={t(`admin.status.${wanted}.question`)}
          message={t(`admin.status.${wanted}.effect`)}
          confirmLabel={t(`admin.status.${wanted}.confirm`)}
          run={() => setStatus(id, wanted)}
          onClose={() => setWanted(undefined)}
        />
      )}
    </>
  );
}
