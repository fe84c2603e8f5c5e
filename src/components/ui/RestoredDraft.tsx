import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill } from "./AlertPill";
import { Button } from "./Button";

export type RestoredDraftProps = { draft: { restored: boolean; startAgain(): void } };

/** Tells that `useKeptDraft` has filled the form, and offers to undo that. */
export function RestoredDraft({ draft }: RestoredDraftProps): ReactElement | null {
  const { t } = useTranslation();
  if (!draft.restored) return null;
  return (
    <AlertPill icon="history" message={t("common.draft.restored")}>
      <Button compact variant="quiet" label={t("common.draft.startAgain")} onPress={draft.startAgain} />
    </AlertPill>
  );
}
