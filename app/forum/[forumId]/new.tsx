import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { DiscardDraft } from "@/components/forums/DiscardDraft";
import { DraftControls } from "@/components/forums/DraftControls";
import { FormTextField, Screen } from "@/components/ui";
import { limits } from "@/domain/limits";
import { useThreadDraft } from "@/hooks/forums/useDraft";

export default function NewThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const forumId = encodeURIComponent(useLocalSearchParams<{ forumId: string }>().forumId);
  const draft = useThreadDraft(forumId, ({ id }) => router.replace(`/thread/${id}`));
  const field = { control: draft.form.control, readOnly: draft.sending };

  return (
    <Screen
      narrow
      title={t("forums.newThread")}
      back={`/forum/${forumId}`}
      footer={<DraftControls draft={draft} forumId={forumId} sendLabel={t("forums.composer.post")} />}
    >
      <ConnectionNeeded message={t("forums.offline")} />
      <FormTextField {...field} name="title" label={t("forums.composer.title")} />
      <FormTextField {...field} multiline name="body" label={t("forums.composer.body")} maxChars={limits.postChars} />
      <DiscardDraft draft={draft} />
    </Screen>
  );
}
