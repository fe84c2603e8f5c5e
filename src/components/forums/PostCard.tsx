import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Icon, Row, Text } from "@/components/ui";
import { LinkedText } from "@/components/ui/LinkedText";
import type { ThreadLog } from "@/data/forums/threadLog";
import type { Post } from "@/domain/schemas/forums";
import { useForumWords } from "@/hooks/forums/useForumWords";
import { formatDateTime, joinDetails } from "@/i18n/format";
import { AttachmentLink } from "./AttachmentLink";
import { LessonLink } from "./LessonLink";
import { PostActions } from "./PostActions";

export type PostCardProps = { post: Post; log: ThreadLog };

export const PostCard = memo(function PostCard({ post, log }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { authorOf } = useForumWords();
  const { attachment, attachmentPath, lesson, lessonId } = post;
  return (
    <Card testID="post">
      <Column gap="xxs">
        <Text variant="strong" ink={post.authorId ? "brand" : "faint"}>
          {authorOf(post)}
        </Text>
        <Text variant="caption" ink="faint">
          {joinDetails(formatDateTime(post.createdAt), post.editedAt && t("forums.post.edited"))}
        </Text>
      </Column>
      {post.hidden ? (
        <Row>
          <Icon name="visibility-off" size="medium" ink="faint" />
          <Text ink="faint">{t("forums.post.removed")}</Text>
        </Row>
      ) : (
        <LinkedText selectable text={post.body} />
      )}
      {attachment && attachmentPath && <AttachmentLink file={{ ...attachment, path: attachmentPath }} />}
      {lessonId && lesson && <LessonLink lessonId={lessonId} {...lesson} />}
      {lessonId && !lesson && (
        <Text variant="detail" ink="faint">
          {t("forums.post.lessonGone")}
        </Text>
      )}
      <PostActions post={post} log={log} />
    </Card>
  );
});
