import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Chip, Column, ConfirmSheet, ProgressBar, Row } from "@/components/ui";
import { useAttachment } from "@/hooks/forums/useAttachment";
import type { Draft } from "@/hooks/forums/useDraft";
import { ActionError } from "./ActionError";
import { LessonPicker } from "./LessonPicker";
import { Picture } from "./Picture";

export type DraftControlsProps = { draft: Draft; forumId: string; sendLabel: string; disabled?: boolean };

/** What stands under a draft's text: its attachment and lesson, what went wrong, and the buttons. */
export function DraftControls({ draft, forumId, sendLabel, disabled }: DraftControlsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = draft.form;
  const [attachment, lesson] = useWatch({ control, name: ["attachment", "lesson"] });
  const { upload, pick, replacement, answer } = useAttachment(draft);
  const [pickingLesson, setPickingLesson] = useState(false);
  const blocked = disabled || !!upload.sending;
  const tool = { iconOnly: true, disabled: blocked || draft.sending };

  function send(): void {
    upload.clearError();
    draft.send();
  }

  const chip = (field: "attachment" | "lesson", name: string): ReactElement => (
    <Chip
      icon="close"
      label={name}
      aria-label={t("forums.composer.remove", { name })}
      onPress={() => setValue(field, null)}
    />
  );

  return (
    <Column gap="sm">
      {(attachment || lesson) && (
        <Row wrap>
          {attachment?.mime?.startsWith("image/") && <Picture small path={attachment.path} name={attachment.name} />}
          {attachment && chip("attachment", attachment.name)}
          {lesson && chip("lesson", lesson.title)}
        </Row>
      )}
      {upload.sending && (
        <Row>
          <Column grow>
            <ProgressBar label={t("forums.composer.uploading", upload.sending)} percent={upload.sending.percent} />
          </Column>
          <Button iconOnly icon="close" label={t("common.cancel")} onPress={upload.cancel} />
        </Row>
      )}
      {!!upload.error && <AlertPill tone="danger" message={upload.error} />}
      <ActionError error={draft.error} detail={t("forums.composer.kept")} />
      <Row spread wrap>
        <Row>
          <Button {...tool} icon="image" label={t("forums.composer.image")} onPress={() => void pick("image")} />
          <Button {...tool} icon="attach-file" label={t("forums.composer.pdf")} onPress={() => void pick("pdf")} />
          <Button {...tool} icon="link" label={t("forums.composer.lesson")} onPress={() => setPickingLesson(true)} />
        </Row>
        <Button compact icon="send" label={sendLabel} busy={draft.sending} disabled={blocked} onPress={send} />
      </Row>
      {attachment && replacement && (
        <ConfirmSheet
          visible
          title={t("forums.composer.replaceTitle")}
          message={t("forums.composer.replaceText", { first: attachment.name, second: replacement.name })}
          confirmLabel={t("forums.composer.replace")}
          onConfirm={() => answer(true)}
          onClose={() => answer(false)}
        />
      )}
      {pickingLesson && (
        <LessonPicker
          forumId={forumId}
          onPick={({ id, title }) => setValue("lesson", { id, title })}
          onClose={() => setPickingLesson(false)}
        />
      )}
    </Column>
  );
}
