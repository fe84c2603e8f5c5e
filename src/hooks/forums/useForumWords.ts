import { useTranslation } from "react-i18next";
import type { Forum, Post, Thread } from "@/domain/schemas/forums";

export type ForumWords = {
  authorOf(item: Pick<Post, "authorId" | "authorName">): string;
  titleOf(forum: Forum): string;
  threadTitleOf(thread: Thread): string;
};

export function useForumWords(): ForumWords {
  const { t } = useTranslation();
  return {
    authorOf: ({ authorId, authorName }) => (authorId ? authorName || t("forums.unnamedUser") : t("forums.formerUser")),
    titleOf: ({ programId, title }) => (programId ? title : t("forums.general")),
    threadTitleOf: ({ title, titleRemoved }) => (titleRemoved ? t(`forums.removedTitles.${titleRemoved}`) : title),
  };
}
