import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, FormTextField } from "@/components/ui";
import type { Post, Thread } from "@/domain/schemas/forums";
import { useReplyDraft } from "@/hooks/forums/useDraft";
import { DraftControls } from "./DraftControls";

export type ReplyBoxProps = { thread: Thread; posts: Post[]; onSent: (post: Post) => void };

export function ReplyBox({ thread: { id, forumId, locked }, posts, onSent }: ReplyBoxProps): ReactElement {
  const { t } = useTranslation();
  const draft = useReplyDraft(id, posts, onSent);
  return (
    <Column gap="sm">
      <FormTextField
        multiline
        compact
        hideLabel
        control={draft.form.control}
        name="body"
        label={t("forums.composer.reply")}
        placeholder={t("forums.composer.reply")}
        hint={locked ? t("forums.composer.locked") : undefined}
        readOnly={locked || draft.sending}
        aria-disabled={locked}
      />
      <DraftControls draft={draft} forumId={forumId} sendLabel={t("forums.composer.send")} disabled={locked} />
    </Column>
  );
}
