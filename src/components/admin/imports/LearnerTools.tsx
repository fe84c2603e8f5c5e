import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Row } from "@/components/ui";
import type { Program } from "@/domain/schemas/catalog";
import { LearnerImportSheet } from "./LearnerImportSheet";
import { ReportButton } from "./ReportButton";

export type LearnerToolsProps = { program: Pick<Program, "id" | "title" | "status"> };

/** Brings people into a program, and takes its report out. */
export function LearnerTools({ program }: LearnerToolsProps): ReactElement {
  const { t } = useTranslation();
  const [{ open, added }, setState] = useState<{ open?: boolean; added?: number }>({});
  return (
    <>
      <Row wrap top>
        {program.status === "published" && (
          <Button
            compact
            icon="person-add"
            label={t("imports.learners.open")}
            onPress={() => setState({ open: true })}
          />
        )}
        <ReportButton program={program} />
      </Row>
      {added !== undefined && (
        <AlertPill
          tone="success"
          message={added > 0 ? t("imports.learners.added", { count: added }) : t("imports.learners.upToDate")}
        />
      )}
      {open && (
        <LearnerImportSheet
          programId={program.id}
          onAdded={(result) => setState({ added: result.added })}
          onClose={() => setState({})}
        />
      )}
    </>
  );
}
