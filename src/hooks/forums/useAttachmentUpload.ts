import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { limits } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { CancelledError } from "@/offline/connection";
import { pickDocument } from "@/platform/documentPicker";
import { pickImage } from "@/platform/imagePicker";
import { uploadMedia } from "@/platform/upload";
import { useErrorText } from "../useErrorText";
import { useSession } from "../useSession";

export type AttachmentUpload = {
  running: { name: string; fraction: number } | undefined;
  problem: string | undefined;
  pick(kind: "image" | "pdf"): Promise<void>;
  cancel(): void;
};

/** A file is uploaded as soon as it is picked, so that a refusal comes before the post is sent. */
export function useAttachmentUpload(onUploaded: (file: MediaFile) => void): AttachmentUpload {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [running, setRunning] = useState<AttachmentUpload["running"]>();
  const [problem, setProblem] = useState<string>();
  const request = useRef<AbortController>(undefined);
  useEffect(() => () => request.current?.abort(), []);

  async function pick(kind: "image" | "pdf"): Promise<void> {
    setProblem(undefined);
    const file = await (kind === "image" ? pickImage() : pickDocument(["application/pdf"])).catch(() =>
      setProblem(t("forums.composer.unreadable")),
    );
    if (!file) return;
    const { name, size = 0 } = file;
    if (size > limits.forumAttachmentBytes) return setProblem(t("forums.composer.tooLarge", { name }));

    const { signal } = (request.current = new AbortController());
    const onProgress = (fraction: number): void => setRunning({ name, fraction });
    onProgress(0);
    try {
      onUploaded(await uploadMedia(session, file, { purpose: "forum", signal, onProgress }));
    } catch (error) {
      if (!(error instanceof CancelledError)) setProblem(errorText(error));
    }
    setRunning(undefined);
  }

  return { running, problem, pick, cancel: () => request.current?.abort() };
}
