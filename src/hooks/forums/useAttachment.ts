import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { DraftValues } from "@/data/forums/drafts";
import { limits } from "@/domain/limits";
import { pickDocument } from "@/platform/documentPicker";
import { pickImage } from "@/platform/imagePicker";
import { useUpload, type Upload } from "../uploads/useUpload";
import { useReachable } from "../useReachable";
import type { Draft } from "./useDraft";

type Attachment = NonNullable<DraftValues["attachment"]>;

export type Attaching = {
  upload: Upload;
  pick(kind: "image" | "pdf"): Promise<void>;
  /** A post has one attachment, so a second one waits here for the user's answer. */
  replacement: Attachment | undefined;
  answer(replace: boolean): void;
};

export function useAttachment({ form, clearError }: Draft): Attaching {
  const { t } = useTranslation();
  const upload = useUpload({
    purpose: "forum",
    maxBytes: limits.forumAttachmentBytes,
    tooLarge: (name) => t("forums.composer.tooLarge", { name }),
  });
  const [replacement, setReplacement] = useState<Attachment>();

  const reachable = useReachable();
  const clearUploadError = useEffectEvent(upload.clearError);
  useEffect(() => (reachable ? clearUploadError() : undefined), [reachable]);

  async function pick(kind: "image" | "pdf"): Promise<void> {
    const file = await upload.pickAndSend(kind === "image" ? pickImage : () => pickDocument(["application/pdf"]));
    if (!file) return;
    clearError();
    const { path, name, mime } = file;
    if (form.getValues("attachment")) setReplacement({ path, name, mime });
    else form.setValue("attachment", { path, name, mime });
  }

  function answer(replace: boolean): void {
    if (replace && replacement) form.setValue("attachment", replacement);
    setReplacement(undefined);
  }

  return { upload, pick, replacement, answer };
}
