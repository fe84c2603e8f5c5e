import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { limits, MB } from "@/domain/limits";
import { refusalOf } from "@/domain/refusals";
import type { LearnerImport, QuestionImport } from "@/domain/schemas/imports";
import { ServerError } from "@/offline/connection";
import { reportError } from "@/offline/reportError";
import { pickDocument, type PickedFile } from "@/platform/documentPicker";
import { uploadFile } from "@/platform/upload";
import { useErrorText } from "../useErrorText";
import { useSession } from "../useSession";
import { useAdminWrite } from "./useAdminWrite";

type Source = PickedFile | string;

/** A file or pasted text, and what the server makes of it. */
export type Import<Preview> = {
  text: string;
  setText(text: string): void;
  chooseFile(): void;
  previewText(): void;
  reading?: "file" | "text";
  error?: string;
  preview?: Preview;
  startAgain(): void;
};

/** The longest list takes a slow server this long to store. */
const patiently = { patienceMs: 120_000 };

function useImport<Preview>(read: (source: Source) => Promise<Preview>): Import<Preview> & { source?: Source } {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [text, setText] = useState("");
  const reading = useMutation({
    async mutationFn(source: Source) {
      const size = typeof source === "string" ? source.length : (source.size ?? 0);
      if (size <= limits.importBytes) return read(source);
      throw new ServerError(413, refusalOf("file_too_large.import", { megabytes: limits.importBytes / MB }));
    },
  });
  const picking = useMutation({
    mutationFn: () => pickDocument(),
    onSuccess: (file) => void (file && reading.mutate(file)),
    onError: (error) => reportError(error, "picking a file"),
  });
  const source = reading.variables;
  return {
    text,
    setText,
    source,
    chooseFile: () => picking.mutate(),
    previewText() {
      picking.reset();
      reading.mutate(text);
    },
    reading: reading.isPending ? (typeof source === "string" ? "text" : "file") : undefined,
    error: picking.error ? t("common.upload.unreadable") : reading.error ? errorText(reading.error) : undefined,
    preview: reading.data,
    startAgain: reading.reset,
  };
}

export function useQuestionImport(): Import<QuestionImport> {
  const session = useSession();
  const route = "POST /admin/questions/import";
  return useImport((source) =>
    typeof source === "string"
      ? session.api.call(route, { ...patiently, body: { text: source } })
      : uploadFile(session, route, source, patiently),
  );
}

export type LearnerAdding = Import<LearnerImport> & { add(): void; adding: boolean; addError?: string };

/** The list is sent twice: for the preview, which stores nothing, and to be added. */
export function useLearnerImport(id: string, onAdded: (result: LearnerImport) => void): LearnerAdding {
  const session = useSession();
  const write = useAdminWrite();
  const errorText = useErrorText();

  function sendList(source: Source, preview?: "true"): Promise<LearnerImport> {
    const route = "POST /admin/programs/{id}/learners";
    const request = { ...patiently, params: { id }, query: { preview } };
    return typeof source === "string"
      ? session.api.call(route, { ...request, body: { text: source } })
      : uploadFile(session, route, source, request);
  }

  const { source = "", ...list } = useImport((chosen) => sendList(chosen, "true"));
  const adding = useMutation({ mutationFn: () => write(() => sendList(source)), onSuccess: onAdded });
  return {
    ...list,
    add: () => adding.mutate(),
    adding: adding.isPending,
    addError: adding.error ? errorText(adding.error) : undefined,
    startAgain() {
      adding.reset();
      list.startAgain();
    },
  };
}
