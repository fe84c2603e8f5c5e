import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Refusal } from "@/domain/refusals";
import type { MediaFile } from "@/domain/schemas/media";
import { formatBytes } from "@/i18n/format";
import { CancelledError, ServerError } from "@/offline/connection";
import { reportError } from "@/offline/reportError";
import type { PickedFile } from "@/platform/documentPicker";
import { uploadMedia, type UploadOptions } from "@/platform/upload";
import { useErrorText } from "../useErrorText";
import { useSession } from "../useSession";

export type UploadRules = Pick<UploadOptions, "purpose" | "field"> & {
  maxBytes: number;
  /** Replaces the usual words for a file over `maxBytes`. */
  tooLarge?(name: string): string;
  /** May replace the server's words for a refusal. */
  refused?(name: string, refusal: Refusal): string | undefined;
};

export type Upload = {
  sending?: { name: string; percent: number };
  error?: string;
  /** Null when nothing was chosen, or the upload was cancelled, failed or refused. */
  pickAndSend(pick: () => Promise<PickedFile | null>): Promise<MediaFile | null>;
  cancel(): void;
  clearError(): void;
};

/** A file is uploaded as soon as it is picked, so that a refusal comes before its form is sent. */
export function useUpload({ purpose, field, maxBytes, tooLarge, refused }: UploadRules): Upload {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [state, setState] = useState<Pick<Upload, "sending" | "error">>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function fail(error: string | undefined): null {
    setState({ error });
    return null;
  }

  async function send(file: PickedFile): Promise<MediaFile | null> {
    const { name, size = 0 } = file;
    if (size > maxBytes)
      return fail(tooLarge?.(name) ?? t("common.upload.tooLarge", { name, max: formatBytes(maxBytes) }));

    const { signal } = (running.current = new AbortController());
    const onProgress = (fraction: number): void => setState({ sending: { name, percent: fraction * 100 } });
    onProgress(0);
    try {
      const stored = await uploadMedia(session, file, { purpose, field, signal, onProgress });
      setState({});
      return stored;
    } catch (error) {
      if (error instanceof CancelledError) return fail(undefined);
      return fail((error instanceof ServerError && refused?.(name, error.refusal)) || errorText(error));
    }
  }

  async function pickAndSend(pick: () => Promise<PickedFile | null>): Promise<MediaFile | null> {
    setState({});
    const file = await pick().catch((error: unknown) => {
      reportError(error, "picking a file");
      return fail(t("common.upload.unreadable"));
    });
    return file && send(file);
  }

  return {
    ...state,
    pickAndSend,
    cancel: () => running.current?.abort(),
    clearError: () => setState(({ sending }) => ({ sending })),
  };
}
