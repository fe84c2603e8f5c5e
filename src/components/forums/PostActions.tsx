import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, ConfirmSheet, Row } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { mayModerate } from "@/domain/forums";
import type { Post } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { usePostChange } from "@/hooks/forums/usePostChange";
import { useErrorText } from "@/hooks/useErrorText";
import { useProfile } from "@/hooks/useProfile";
import { PostEditor } from "./PostEditor";

export type PostActionsProps = { post: Post; log: ThreadLog };

export function PostActions({ post, log }: PostActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const { authorOf } = useForumWords();
  const errorText = useErrorText();
  const change = usePostChange(post, log);
  const [sheet, setSheet] = useState<"edit" | "delete">();
  const own = post.authorId === profile.id;
  const moderator = mayModerate(profile);
  if (!own && !moderator) return null;

  const error = change.error ? errorText(change.error) : undefined;
  const verb = post.hidden ? "restore" : "hide";

  function show(next?: typeof sheet): void {
    change.reset();
    setSheet(next);
  }

  return (
    <>
      <Row wrap>
        {own && post.editable && (
          <Button
            compact
            variant="quiet"
            label={t("common.edit")}
            aria-label={t("forums.post.edit")}
            onPress={() => show("edit")}
          />
        )}
        {own && (
          <Button
            compact
            variant="quietDanger"
            label={t("common.delete")}
            aria-label={t("forums.post.delete")}
            onPress={() => show("delete")}
          />
        )}
        {moderator && (
          <Button
            compact
            variant="quiet"
            label={t(`forums.post.${verb}`)}
            aria-label={t(`forums.post.${verb}Named`, { name: authorOf(post) })}
            busy={change.isPending && !sheet}
            onPress={() => change.mutate({ hidden: !post.hidden })}
          />
        )}
      </Row>
      {!!error && !sheet && <AlertPill tone="danger" message={error} />}
      {own && (
        <PostEditor
          visible={sheet === "edit"}
          body={post.body}
          busy={change.isPending}
          error={error}
          onSave={(body) => change.mutate({ body }, { onSuccess: () => show() })}
          onClose={() => show()}
        />
      )}
      <ConfirmSheet
        destructive
        visible={sheet === "delete"}
        title={t("forums.post.deleteTitle")}
        message={t("forums.post.deleteText")}
        confirmLabel={t("common.delete")}
        busy={change.isPending}
        error={error}
        onConfirm={() => change.mutate("delete")}
        onClose={() => show()}
      />
    </>
  );
}
