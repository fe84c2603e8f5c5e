import { randomUUID } from "node:crypto";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Receipt } from "@/domain/schemas/progress";
import type { Client } from "./client";

/** Uploads what a device would after these lessons: each quiz answered rightly, each case study with the reflection. */
export function completeLessons(learner: Client, lessons: PackagedLesson[], reflection?: string): Promise<Receipt> {
  const at = new Date().toISOString();
  return learner.put("/progress", {
    progress: lessons.map(({ id, type }) => ({
      lessonId: id,
      state: "completed",
      positionSec: 0,
      timeSpentSec: 60,
      updatedAt: at,
      reflections: reflection && type === "caseStudy" ? [{ text: reflection, seen: { device: 1 } }] : undefined,
    })),
    attempts: lessons.flatMap(({ id, version, questions }) =>
      questions
        ? [{ id: randomUUID(), lessonId: id, lessonVersion: version, answers: questions.map((it) => it.correct), at }]
        : [],
    ),
  });
}
