import { z } from "zod";
import { profileSchema } from "./accounts";
import { lessonTypeSchema } from "./catalog";
import { certificateSchema } from "./certificates";
import { idSchema, timestampSchema } from "./fields";
import {
  attemptAllowanceSchema,
  courseResultSchema,
  enrollmentSchema,
  lessonStateSchema,
  quizAttemptSchema,
} from "./progress";

export const personSchema = profileSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
  isModerator: true,
});
export type Person = z.infer<typeof personSchema>;

/** A moderator is an administrator with a flag, so making someone a learner also clears it. */
export const roleChangeSchema = profileSchema.pick({ role: true, isModerator: true }).partial();
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const enrolledLearnerSchema = enrollmentSchema.extend({
  email: z.string(),
  displayName: z.string(),
  /** When the server heard of the completion. `completedAt` is when the learner finished, by their device. */
  completionReceivedAt: timestampSchema.optional(),
});
export type EnrolledLearner = z.infer<typeof enrolledLearnerSchema>;

/** `reflections` has several texts when they were written apart, on two devices. */
export const lessonResultSchema = z.object({
  id: idSchema,
  type: lessonTypeSchema,
  title: z.string(),
  state: lessonStateSchema,
  timeSpentSec: z.number(),
  reflections: z.array(z.string()),
  attempts: z.array(
    quizAttemptSchema.pick({
      id: true,
      scorePercent: true,
      passed: true,
      overLimit: true,
      passPercent: true,
      at: true,
    }),
  ),
  allowance: attemptAllowanceSchema.optional().describe("For a quiz that was taken and not passed."),
  course: courseResultSchema.optional().describe("What a SCORM course has reported."),
});
export type LessonResult = z.infer<typeof lessonResultSchema>;

/** `GET /admin/enrollments/:id`: one learner's work on the program's current lessons. */
export const learnerRecordSchema = enrolledLearnerSchema.extend({
  programTitle: z.string(),
  lessons: z.array(lessonResultSchema),
  certificate: certificateSchema.optional(),
});
export type LearnerRecord = z.infer<typeof learnerRecordSchema>;
