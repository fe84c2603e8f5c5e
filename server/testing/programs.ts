import { randomUUID } from "node:crypto";
import type { LessonInput, ProgramInput, QuestionInput } from "@/domain/schemas/authoring";
import type { Module, Package, Program, ProgramStatus } from "@/domain/schemas/catalog";
import type { Enrollment } from "@/domain/schemas/progress";
import type { Client, FileContent } from "./client";
import { pdfBytes, SIMULATION_HTML, videoBytes, type VideoOptions } from "./files";

/** A lesson's input, or a function that first uploads its files. */
export type LessonPlan = LessonInput | ((admin: Client) => Promise<LessonInput>);

export type ProgramPlan = Partial<ProgramInput> & { lessons?: LessonPlan[]; status?: ProgramStatus };

/** `texts` maps languages to WebVTT or SRT. Gives a lesson's `captions`. */
export function uploadCaptions(admin: Client, texts: Record<string, string>): Promise<LessonInput["captions"]> {
  return Promise.all(
    Object.entries(texts).map(async ([language, text]) => ({
      language,
      path: (await admin.upload(text, `${language}.vtt`)).path,
    })),
  );
}

/** Without a seed, every call gives a different file. */
export function videoLesson({
  durationSec,
  sizeBytes,
  seed = randomUUID(),
  captionTexts,
  ...input
}: VideoOptions & { captionTexts?: Record<string, string> } & Partial<LessonInput> = {}): LessonPlan {
  return async (admin) => {
    const { path } = await admin.upload(videoBytes({ durationSec, sizeBytes, seed }), "lecture.mp4");
    const captions = captionTexts && (await uploadCaptions(admin, captionTexts));
    return { type: "video", title: "Video lesson", mediaPath: path, captions, ...input };
  };
}

/** One point each. The first option, "Right", is the correct one. */
export function questions(count: number): QuestionInput[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: "single",
    text: `Question ${index + 1}?`,
    options: ["Right", "Wrong"],
    correct: [0],
    points: 1,
  }));
}

export function quizLesson(input: Partial<LessonInput> = {}): LessonInput {
  return { type: "quiz", title: "Quiz lesson", questions: questions(10), ...input };
}

export function simulationLesson({
  html = SIMULATION_HTML,
  ...input
}: { html?: string } & Partial<LessonInput> = {}): LessonPlan {
  return async (admin) => {
    const { path } = await admin.upload(html, "simulation.html");
    return { type: "simulation", title: "Simulation lesson", mediaPath: path, ...input };
  };
}

/** `attachments` maps names to contents. The default is one PDF. */
export function caseStudyLesson({
  attachments = { "tender.pdf": pdfBytes() },
  ...input
}: { attachments?: Record<string, FileContent> } & Partial<LessonInput> = {}): LessonPlan {
  return async (admin) => {
    const files = await Promise.all(Object.entries(attachments).map(([name, content]) => admin.upload(content, name)));
    const attachmentPaths = files.map((file) => file.path);
    return {
      type: "caseStudy",
      title: "Case study lesson",
      body: "Read the file, then reflect.",
      attachmentPaths,
      ...input,
    };
  };
}

export async function addLesson<Added>(admin: Client, moduleId: string, plan: LessonPlan): Promise<Added> {
  return admin.post(`/admin/modules/${moduleId}/lessons`, typeof plan === "function" ? await plan(admin) : plan);
}

/** Authors a program of one module through the API. By default it is published, with one case study without files. */
export async function createProgram(admin: Client, plan: ProgramPlan = {}): Promise<Package> {
  const { lessons = [caseStudyLesson({ attachments: {} })], status = "published", ...input } = plan;
  const defaults = {
    title: "Test program",
    description: "A program.",
    areaIds: ["procurement"],
    level: "beginner",
    hours: 2,
  };
  const { id } = await admin.post<Program>("/admin/programs", { ...defaults, ...input });
  const module = await admin.post<Module>(`/admin/programs/${id}/modules`, { title: "First module" });
  for (const lesson of lessons) await addLesson(admin, module.id, lesson);
  await admin.patch(`/admin/programs/${id}`, { status });
  return admin.get(`/programs/${id}/package`);
}

export function enroll(learner: Client, programId: string): Promise<Enrollment> {
  return learner.post("/enrollments", { programId });
}
