import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Row, Text } from "@/components/ui";
import type { Thread } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { formatDateTime } from "@/i18n/format";
import { ThreadBadges } from "./ThreadBadges";

export type ThreadCardProps = { thread: Thread };

export function ThreadCard({ thread }: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const { authorOf, threadTitleOf } = useForumWords();
  return (
    <Card style={styles.card} onPress={() => router.push(`/thread/${thread.id}`)}>
      <Column gap="xs">
        <Text variant="section" ink={thread.titleRemoved && "faint"}>
          {threadTitleOf(thread)}
        </Text>
        {thread.titleRemoved !== "deleted" && (
          <Text variant="detail" ink="secondary">
            {t("forums.startedBy", { name: authorOf(thread) })}
          </Text>
        )}
      </Column>
      <Row spread wrap>
        <ThreadBadges thread={thread} />
        <Text variant="caption" ink="faint">
          {formatDateTime(thread.lastPostAt)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "space-between" } });
