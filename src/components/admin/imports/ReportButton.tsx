import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Column } from "@/components/ui";
import type { Program } from "@/domain/schemas/catalog";
import { useReportFile } from "@/hooks/admin/useReportFile";
import { useErrorText } from "@/hooks/useErrorText";
import { useSchoolName } from "@/hooks/useSchool";

/** Without a program, the report is the whole school's. */
export type ReportButtonProps = { program?: Pick<Program, "id" | "title"> };

/** A browser saves the file. A phone offers to send or keep it, since few have an app that opens a CSV. */
export function ReportButton({ program }: ReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const schoolName = useSchoolName();
  const report = useReportFile(program?.title ?? schoolName, program?.id);
  return (
    <Column gap="sm" style={{ flexShrink: 1 }}>
      <Button
        compact
        variant="quiet"
        icon="download"
        label={t(program ? "imports.reports.program" : "imports.reports.school")}
        busy={report.isPending}
        onPress={() => report.mutate("share")}
      />
      {report.error && (
        <AlertPill tone="danger" message={t("imports.reports.failed")} detail={errorText(report.error)} />
      )}
    </Column>
  );
}
