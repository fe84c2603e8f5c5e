import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { limits } from "@/domain/limits";
import type { LessonType } from "@/domain/schemas/catalog";
import type { Unzipped } from "@/domain/schemas/course";
import { useApiQuery } from "../api/useApiQuery";
import { useUpload, type Upload } from "../uploads/useUpload";

export type TypeWithFiles = Exclude<LessonType, "quiz">;

export const FILE_RULES = {
  video: { field: "video", maxBytes: limits.videoBytes },
  simulation: { field: "simulation", maxBytes: limits.courseZipBytes },
  caseStudy: { field: "attachment", maxBytes: limits.caseStudyAttachmentBytes },
} as const;

export function useCaptionUpload(): Upload {
  return useUpload({ purpose: "lesson", field: "captions", maxBytes: limits.captionBytes });
}

export function useLessonUpload(type: LessonType): Upload {
  const { t } = useTranslation();
  // A quiz has no field for files, so its upload is never started.
  const kind = type === "quiz" ? "caseStudy" : type;
  const rules = FILE_RULES[kind];
  return useUpload({
    purpose: "lesson",
    ...rules,
    refused: (name, { code, reason }) =>
      code === "unsupported_file" && reason === rules.field ? t(`admin.files.${kind}.wrongKind`, { name }) : undefined,
  });
}

export function useUploadedCourse(path: string): UseQueryResult<Unzipped> {
  return useApiQuery("GET /admin/courses/{path}", { params: { path } });
}
