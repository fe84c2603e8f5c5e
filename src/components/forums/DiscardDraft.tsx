import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, DiscardSheet } from "@/components/ui";
import type { Draft } from "@/hooks/forums/useDraft";

export type DiscardDraftProps = { draft: Draft };

export function DiscardDraft({ draft }: DiscardDraftProps): ReactElement | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const parts = useWatch({ control: draft.form.control, name: ["title", "body", "attachment", "lesson"] });
  if (!parts.some(Boolean) || draft.sending) return null;

  function discard(): void {
    setAsking(false);
    draft.discard();
  }

  return (
    <>
      <Button variant="quietDanger" label={t("forums.composer.discard")} onPress={() => setAsking(true)} />
      <DiscardSheet visible={asking} onDiscard={discard} onKeep={() => setAsking(false)} />
    </>
  );
}
