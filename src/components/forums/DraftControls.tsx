import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AlertPill, Button, Chip, Column, ProgressBar, Row } from "@/components/ui";
import { useAttachmentUpload } from "@/hooks/forums/useAttachmentUpload";
import type { Draft } from "@/hooks/forums/useDraft";
import { useErrorText } from "@/hooks/useErrorText";
import { LessonPicker } from "./LessonPicker";

export type DraftControlsProps = { draft: Draft; forumId: string; sendLabel: string; disabled?: boolean };

/** What stands under a draft's text: its attachment and lesson, what went wrong, and the buttons. */
export function DraftControls({ draft, forumId, sendLabel, disabled }: DraftControlsProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, setValue } = draft.form;
  const [attachment, lesson] = useWatch({ control, name: ["attachment", "lesson"] });
  const upload = useAttachmentUpload(({ path, name }) => setValue("attachment", { path, name }));
  const [pickingLesson, setPickingLesson] = useState(false);
  const blocked = disabled || !!upload.running;
  const tool = { iconOnly: true, disabled: blocked || draft.sending };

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
          {attachment && chip("attachment", attachment.name)}
          {lesson && chip("lesson", lesson.title)}
        </Row>
      )}
      {upload.running && (
        <Row>
          <Column grow>
            <ProgressBar
              label={t("forums.composer.uploading", upload.running)}
              percent={upload.running.fraction * 100}
            />
          </Column>
          <Button iconOnly icon="close" label={t("common.cancel")} onPress={upload.cancel} />
        </Row>
      )}
      {!!upload.problem && <AlertPill tone="danger" message={upload.problem} />}
      {draft.error && <AlertPill tone="danger" message={errorText(draft.error)} detail={t("forums.composer.kept")} />}
      <Row spread wrap>
        <Row>
          <Button {...tool} icon="image" label={t("forums.composer.image")} onPress={() => void upload.pick("image")} />
          <Button
            {...tool}
            icon="attach-file"
            label={t("forums.composer.pdf")}
            onPress={() => void upload.pick("pdf")}
          />
          <Button {...tool} icon="link" label={t("forums.composer.lesson")} onPress={() => setPickingLesson(true)} />
        </Row>
        <Button compact icon="send" label={sendLabel} busy={draft.sending} disabled={blocked} onPress={draft.send} />
      </Row>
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
