import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Column, Icon, Row, Text } from "@/components/ui";
import type { Post } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { announce } from "@/platform/announce";

export type ArrivedReplyProps = {
  post: Post;
  /** Shows how it begins, for a reply that the list does not hold yet. */
  quoted: boolean;
  onShow: () => void;
};

const QUOTED_CHARS = 60;

/** Points to a reply that has arrived out of sight. It is small, because it shares the foot with the keyboard. */
export function ArrivedReply({ post, quoted, onShow }: ArrivedReplyProps): ReactElement {
  const { t } = useTranslation();
  const { authorOf } = useForumWords();
  const message = t("forums.arrived", { name: authorOf(post) });
  useEffect(() => announce(message), [message]);
  const chars = Array.from(post.body.replace(/\s+/g, " "));
  const start = chars.slice(0, QUOTED_CHARS).join("") + (chars.length > QUOTED_CHARS ? "…" : "");

  return (
    <View role="status" aria-live="polite">
      <Card hero onPress={onShow}>
        <Row>
          <Column gap="none" grow>
            <Text variant="label" ink="brand">
              {message}
            </Text>
            {quoted && <Text variant="detail">{start}</Text>}
          </Column>
          <Icon name="chevron-right" size="medium" />
        </Row>
      </Card>
    </View>
  );
}
