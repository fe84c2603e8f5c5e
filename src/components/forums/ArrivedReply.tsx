import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertPill, Button } from "@/components/ui";
import type { Post } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";

export type ArrivedReplyProps = {
  post: Post;
  /** Shows how it begins, for a reply that the list does not hold yet. */
  quoted: boolean;
  onShow: () => void;
};

const QUOTED_CHARS = 80;

export function ArrivedReply({ post, quoted, onShow }: ArrivedReplyProps): ReactElement {
  const { t } = useTranslation();
  const { authorOf } = useForumWords();
  const chars = Array.from(post.body.replace(/\s+/g, " "));
  const start = chars.slice(0, QUOTED_CHARS).join("") + (chars.length > QUOTED_CHARS ? "…" : "");
  return (
    <AlertPill
      tone="success"
      icon="forum"
      message={t("forums.arrived", { name: authorOf(post) })}
      detail={quoted ? start : undefined}
    >
      <Button compact variant="quiet" label={t("forums.showArrived")} onPress={onShow} />
    </AlertPill>
  );
}
