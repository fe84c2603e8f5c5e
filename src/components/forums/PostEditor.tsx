import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, FormTextField, Sheet } from "@/components/ui";
import type { ThreadLog } from "@/data/forums/threadLog";
import { FIRST_POSITION } from "@/domain/forums";
import { limits } from "@/domain/limits";
import type { Post } from "@/domain/schemas/forums";
import { usePostChange } from "@/hooks/forums/usePostChange";
import { usePostEdit } from "@/hooks/forums/usePostEdit";
import { ActionError } from "./ActionError";

export type PostEditorProps = { post: Post; log: ThreadLog };

/** The Edit button and its sheet. Closing keeps what was typed, and it stays in reach after the time to edit is over. */
export function PostEditor({ post, log }: PostEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, unsaved, finish } = usePostEdit(post);
  const change = usePostChange(post, log);
  const [open, setOpen] = useState(false);

  function close(): void {
    change.reset();
    setOpen(false);
  }

  function leave(saved?: Parameters<typeof finish>[0]): void {
    finish(saved);
    close();
  }

  const save = form.handleSubmit((values) => change.mutate(values, { onSuccess: () => leave(values) }));
  const footer = (
    <>
      <Button label={t("common.save")} busy={change.isPending} onPress={() => void save()} />
      {unsaved && !change.isPending && (
        <Button variant="quietDanger" label={t("forums.post.discard")} onPress={() => leave()} />
      )}
    </>
  );
  const opener = { compact: true, variant: "quiet", onPress: () => setOpen(true) } as const;

  return (
    <>
      {post.editable && <Button {...opener} label={t("common.edit")} aria-label={t("forums.post.edit")} />}
      {unsaved && post.editable && <Badge tone="warning" label={t("forums.post.unsaved")} />}
      {unsaved && !post.editable && <Button {...opener} label={t("forums.post.unsaved")} />}
      <Sheet visible={open} title={t("forums.post.edit")} onClose={close} footer={footer}>
        {post.position === FIRST_POSITION && (
          <FormTextField control={form.control} name="title" label={t("forums.composer.title")} />
        )}
        <FormTextField
          multiline
          control={form.control}
          name="body"
          label={t("forums.composer.body")}
          maxChars={limits.postChars}
        />
        <ActionError error={change.error} />
      </Sheet>
    </>
  );
}
