import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, ConfirmSheet, Row } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { FIRST_POSITION, mayModerate } from "@/domain/forums";
import type { Post } from "@/domain/schemas/forums";
import { useActionErrorText } from "@/hooks/forums/useActionErrorText";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { usePostChange } from "@/hooks/forums/usePostChange";
import { useProfile } from "@/hooks/useProfile";
import { PostEditor } from "./PostEditor";

export type PostActionsProps = { post: Post; log: ThreadLog };

export function PostActions({ post, log }: PostActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { profile } = useProfile();
  const { authorOf } = useForumWords();
  const change = usePostChange(post, log);
  const error = useActionErrorText(change.error);
  const [deleting, setDeleting] = useState(false);
  const own = post.authorId === profile.id;
  const moderator = mayModerate(profile);
  if (!own && !moderator) return null;

  const verb = post.hidden ? "restore" : "hide";

  function ask(visible: boolean): void {
    change.reset();
    setDeleting(visible);
  }

  return (
    <>
      <Row wrap>
        {own && <PostEditor post={post} log={log} />}
        {own && (
          <Button
            compact
            variant="quietDanger"
            label={t("common.delete")}
            aria-label={t("forums.post.delete")}
            onPress={() => ask(true)}
          />
        )}
        {moderator && (
          <Button
            compact
            variant="quiet"
            label={t(`forums.post.${verb}`)}
            aria-label={t(`forums.post.${verb}Named`, { name: authorOf(post) })}
            busy={change.isPending && !deleting}
            onPress={() => change.mutate({ hidden: !post.hidden })}
          />
        )}
      </Row>
      {!!error && !deleting && <AlertPill tone="danger" message={error} />}
      <ConfirmSheet
        destructive
        visible={deleting}
        title={t("forums.post.deleteTitle")}
        message={t(post.position === FIRST_POSITION ? "forums.post.deleteFirstText" : "forums.post.deleteText")}
        confirmLabel={t("common.delete")}
        busy={change.isPending}
        error={error}
        onConfirm={() => change.mutate("delete")}
        onClose={() => ask(false)}
      />
    </>
  );
}
