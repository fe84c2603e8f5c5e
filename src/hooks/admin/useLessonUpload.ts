import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { limits } from "@/domain/limits";
import type { LessonType } from "@/domain/schemas/catalog";
import type { MediaFile } from "@/domain/schemas/media";
import { formatBytes } from "@/i18n/format";
import { CancelledError } from "@/offline/connection";
import { pickDocument } from "@/platform/documentPicker";
import { uploadMedia } from "@/platform/upload";
import { useErrorText } from "../useErrorText";
import { useSession } from "../useSession";

export type TypeWithFiles = Exclude<LessonType, "quiz">;

export type LessonUpload = {
  sending?: { name: string; percent: number };
  error?: string;
  /** Null when nothing was chosen, or the upload was cancelled or failed. */
  pickAndSend(type: TypeWithFiles): Promise<MediaFile | null>;
  cancel(): void;
};

export const MAX_BYTES = {
  video: limits.videoBytes,
  simulation: limits.simulationBytes,
  caseStudy: limits.caseStudyAttachmentBytes,
};

export function useLessonUpload(): LessonUpload {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [state, setState] = useState<Pick<LessonUpload, "sending" | "error">>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function pickAndSend(type: TypeWithFiles): Promise<MediaFile | null> {
    try {
      // Any file may be chosen: a refusal explains what is wrong with it, and a greyed-out name does not.
      const file = await pickDocument();
      if (!file) return null;
      const { name, size = 0 } = file;
      if (size > MAX_BYTES[type]) {
        setState({ error: t("admin.files.tooLarge", { name, max: formatBytes(MAX_BYTES[type]) }) });
        return null;
      }

      const { signal } = (running.current = new AbortController());
      const onProgress = (fraction: number): void => setState({ sending: { name, percent: fraction * 100 } });
      onProgress(0);
      const stored = await uploadMedia(session, file, { purpose: "lesson", signal, onProgress });
      const suits = typeServedBy(stored) === type;
      setState(suits ? {} : { error: t(`admin.files.${type}.wrongKind`, { name }) });
      return suits ? stored : null;
    } catch (error) {
      setState(error instanceof CancelledError ? {} : { error: errorText(error) });
      return null;
    }
  }

  return { ...state, pickAndSend, cancel: () => running.current?.abort() };
}

function typeServedBy({ mime }: MediaFile): TypeWithFiles {
  if (mime.startsWith("video/")) return "video";
  return mime.startsWith("text/html") ? "simulation" : "caseStudy";
}
