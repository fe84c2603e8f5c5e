import { z } from "zod";
import { newPersonSchema, organisationNameSchema, profileSchema } from "./accounts";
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

export const personSchema = profileSchema
  .pick({ id: true, email: true, displayName: true, role: true, isModerator: true })
  .extend({ organisation: z.string().describe("Empty when none was given"), suspended: z.boolean() });
export type Person = z.infer<typeof personSchema>;

export const RANKS = ["learner", "admin", "moderator"] as const;
export type Rank = (typeof RANKS)[number];
export const rankOf = ({ role, isModerator }: Person): Rank => (isModerator ? "moderator" : role);

/** A moderator is an administrator with a flag, so making someone a learner also clears it. */
export const personChangeSchema = newPersonSchema
  .extend({
    ...personSchema.pick({ role: true, isModerator: true, suspended: true }).shape,
    organisation: z.literal("").or(organisationNameSchema),
  })
  .partial();
export type PersonChange = z.infer<typeof personChangeSchema>;

/** `GET /admin/users/:id`: one person across programs, with the latest enrollment first. */
export const personRecordSchema = personSchema.extend({
  createdAt: timestampSchema,
  hasSignedIn: z.boolean(),
  enrollments: z.array(enrollmentSchema.extend({ programTitle: z.string() })),
});
export type PersonRecord = z.infer<typeof personRecordSchema>;

export const organisationSchema = z.object({ name: z.string() });
export type Organisation = z.infer<typeof organisationSchema>;

export const learnerFilterSchema = z.object({
  status: z.enum(["active", "completed"]).optional(),
  organisation: organisationNameSchema.optional(),
});
export type LearnerFilter = z.infer<typeof learnerFilterSchema>;

/** Those who have left the program are not counted. */
export const enrollmentTotalsSchema = z.object({ active: z.int(), completed: z.int() });
export type EnrollmentTotals = z.infer<typeof enrollmentTotalsSchema>;

export const enrolledLearnerSchema = enrollmentSchema.extend({
  email: z.string(),
  displayName: z.string(),
  organisation: z.string(),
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
