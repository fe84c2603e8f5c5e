import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionNeeded } from "@/components/forums/ConnectionNeeded";
import { ThreadCard } from "@/components/forums/ThreadCard";
import { Button, EmptyState, PagedList, Screen, Text } from "@/components/ui";
import { useForum, useThreads } from "@/hooks/forums/useForums";
import { useForumWords } from "@/hooks/forums/useForumWords";

export default function ForumScreen(): ReactElement {
  const { t } = useTranslation();
  const { forumId } = useLocalSearchParams<{ forumId: string }>();
  const { titleOf } = useForumWords();
  const { data: forum } = useForum(forumId);
  const threads = useThreads(forumId);

  const start = forum && (
    <Button icon="add" label={t("forums.newThread")} onPress={() => router.push(`/forum/${forum.id}/new`)} />
  );
  // In the list, so that a long title in large text scrolls away.
  const header = forum && (
    <>
      <Text variant="cardTitle" heading={2}>
        {titleOf(forum)}
      </Text>
      {threads.data && <ConnectionNeeded message={t("forums.offline")} />}
    </>
  );

  return (
    <Screen body="list" back="/discussions" title={t("forums.forum")} footer={start}>
      <PagedList
        grid
        query={threads}
        header={header}
        empty={<EmptyState icon="forum" title={t("forums.noThreads")} message={t("forums.noThreadsHint")} />}
        renderItem={(thread) => <ThreadCard thread={thread} />}
      />
    </Screen>
  );
}
