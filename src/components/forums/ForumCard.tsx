import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Icon, Row, Text, Thumbnail } from "@/components/ui";
import type { Forum } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { formatDateTime } from "@/i18n/format";

export type ForumCardProps = { forum: Forum };

export function ForumCard({ forum }: ForumCardProps): ReactElement {
  const { t } = useTranslation();
  const { titleOf } = useForumWords();
  const { id, programId, lastPostAt } = forum;
  return (
    <Card style={styles.card} hero={!programId} onPress={() => router.push(`/forum/${id}`)}>
      <Row gap="md">
        <Thumbnail icon={programId ? "school" : "forum"} />
        <Column gap="xxs" grow>
          <Text variant={programId ? "strong" : "section"} ink={programId ? "main" : "brand"}>
            {titleOf(forum)}
          </Text>
          <Text variant="detail" ink="secondary">
            {lastPostAt ? t("forums.lastPost", { time: formatDateTime(lastPostAt) }) : t("forums.noThreads")}
          </Text>
        </Column>
        <Icon name="chevron-right" ink="faint" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "center" } });
