import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Card, ValueRow } from "@/components/ui";
import type { LearnerImport } from "@/domain/schemas/imports";
import { useLearnerImport } from "@/hooks/admin/useImport";
import { useErrorText } from "@/hooks/useErrorText";
import { joinDetails } from "@/i18n/format";
import { ServerError } from "@/offline/connection";
import { ImportSheet } from "./ImportSheet";
import { PreviewList } from "./PreviewList";

export type LearnerImportSheetProps = {
  programId: string;
  onAdded: (result: LearnerImport) => void;
  onClose: () => void;
};

export function LearnerImportSheet({ programId, onAdded, onClose }: LearnerImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const list = useLearnerImport(programId, onAdded);
  const { added = 0, already = 0, skipped = [], firstPeople = [], unreadColumns = [] } = list.preview ?? {};
  const hasWork = added > 0 || firstPeople.some(({ organisation }) => organisation);

  const confirm = hasWork && (
    <>
      {!!list.addError && <AlertPill tone="danger" message={t("imports.learners.unfinished")} detail={list.addError} />}
      <Button
        label={added > 0 ? t("imports.learners.add", { count: added }) : t("imports.learners.update")}
        busy={list.adding}
        onPress={list.add}
      />
    </>
  );
  return (
    <ImportSheet
      subject="learners"
      source={list}
      pasteHint={t("imports.learners.pasteHint")}
      confirm={confirm}
      onClose={onClose}
    >
      <Card>
        <ValueRow label={t("imports.learners.toAdd")} value={t("imports.learners.people", { count: added })} />
        <ValueRow label={t("imports.learners.already")} value={t("imports.learners.people", { count: already })} />
        <ValueRow label={t("imports.skipped")} value={t("imports.learners.entries", { count: skipped.length })} />
      </Card>
      {unreadColumns.length > 0 && (
        <AlertPill message={t("imports.learners.unreadColumns", { columns: joinDetails(...unreadColumns) })} />
      )}
      <PreviewList
        sample
        title={t("imports.learners.firstPeople")}
        items={firstPeople}
        describe={({ email, displayName, organisation }) => ({
          name: email,
          detail: joinDetails(displayName, organisation),
        })}
      />
      <PreviewList
        title={t("imports.skipped")}
        items={skipped}
        describe={({ line, text, cause }) => ({
          name: t("imports.learners.line", { line, text }),
          detail: errorText(new ServerError(400, cause)),
        })}
      />
    </ImportSheet>
  );
}
