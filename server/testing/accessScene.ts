import { randomUUID } from "node:crypto";
import type { PackagedLesson } from "@/domain/schemas/catalog";
import type { Certificate } from "@/domain/schemas/certificates";
import type { Page } from "@/domain/schemas/fields";
import type { Post } from "@/domain/schemas/forums";
import type { Passkey } from "@/domain/schemas/passkeys";
import { SITE, softwareKey } from "../passkeys/softwareKey.testing";
import type { Client } from "./client";
import { courseLesson, zipOf } from "./courses";
import { pdfBytes } from "./files";
import { completeLessons } from "./learning";
import { caseStudyLesson, createProgram, enroll, questions, quizLesson } from "./programs";
import type { TestSchool, TestUser } from "./school";

export const NEXT_WEEK = new Date(Date.now() + 7 * 86_400_000).toISOString();

export type Role = "nobody" | "learner" | "otherLearner" | "admin";
export type Secret = { text: string; for: Role[] };
type Identified = { id: string };

export type Scene = {
  school: TestSchool;
  /** `learner` is enrolled and owns what is here, `otherLearner` is not enrolled, and `admin` is no moderator. */
  callers: { nobody: Client & { token?: string } } & Record<Exclude<Role, "nobody">, TestUser>;
  ids: Record<
    | "learner"
    | "language"
    | "emptyModule"
    | "program"
    | "module"
    | "lesson"
    | "quiz"
    | "assignment"
    | "event"
    | "enrollment"
    | "unstartedEnrollment"
    | "draft"
    | "draftThread"
    | "draftPost"
    | "thread"
    | "post"
    | "notification"
    | "passkey"
    | "area"
    | "certificate"
    | "verifyCode",
    string
  >;
  files: Record<"lesson" | "course" | "draft" | "attachment" | "hiddenAttachment" | "certificate", string>;
  /** Texts that a reply may hold only for the roles named. */
  secrets: Record<string, Secret>;
};

async function firstOf<Item>(client: Client, path: string): Promise<Item> {
  const [item] = (await client.get<Page<Item>>(path)).items;
  if (!item) throw new Error(`${path} is empty.`);
  return item;
}

const fileOf = (lessons: PackagedLesson[]): string => lessons[0]?.files[0]?.path ?? "";

/** A fresh set of people and of everything that they could ask for, made through the API. */
export async function buildScene(school: TestSchool): Promise<Scene> {
  const staff = school.admin;
  const [learner, otherLearner, admin] = [await school.learner(), await school.learner(), await school.learner()];
  await staff.patch(`/admin/users/${admin.id}`, { role: "admin", isModerator: false });
  const [draftText, answerKey, hiddenText, reflection] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];

  const quiz = quizLesson({ questions: questions(1).map((question) => ({ ...question, options: [answerKey, "No"] })) });
  const { program, modules, lessons } = await createProgram(staff, { lessons: [caseStudyLesson(), quiz] });
  const draft = await createProgram(staff, {
    title: draftText,
    status: "draft",
    lessons: [caseStudyLesson({ title: draftText })],
  });
  const course = await createProgram(staff, { lessons: [courseLesson(zipOf({ "index.html": "<p>A course" }))] });
  const deadline = { title: "Deadline", dueAt: NEXT_WEEK };
  const seminar = { title: "Seminar", startsAt: NEXT_WEEK, areaIds: ["procurement"] };
  await staff.post(`/admin/programs/${draft.program.id}/assignments`, { ...deadline, title: draftText });
  const draftThread = await staff.post<Identified>(`/forums/${draft.program.id}/threads`, {
    title: draftText,
    body: draftText,
  });

  const enrollment = await enroll(learner, program.id);
  await completeLessons(learner, lessons, reflection);
  const certificate = await firstOf<Certificate>(learner, "/certificates");

  const attach = async (): Promise<string> => (await learner.upload(pdfBytes(), "note.pdf", "forum")).path;
  const [attachment, hiddenAttachment] = [await attach(), await attach()];
  const opening = { title: "A question", body: "Who signs?", attachmentPath: attachment };
  const thread = await learner.post<Identified>(`/forums/${program.id}/threads`, opening);
  const posts = `/threads/${thread.id}/posts`;
  const hidden = await learner.post<Post>(posts, { body: hiddenText, attachmentPath: hiddenAttachment });
  await staff.post(posts, { body: "The mayor." });
  await staff.patch(`/posts/${hidden.id}`, { hidden: true });

  const { challenge } = await learner.post<{ challenge: string }>("/me/passkeys/options");
  const passkey = await learner.post<Passkey>("/me/passkeys", {
    credential: softwareKey().create({ ...SITE, challenge }),
  });

  // Its holder has given its address away, so its serial is no secret.
  const holder = await enroll(await school.learner(), (await createProgram(staff)).program.id);
  const shown = await staff.post<Certificate>(`/admin/enrollments/${holder.id}/certificate`);

  return {
    school,
    callers: { nobody: school.anonymous, learner, otherLearner, admin },
    ids: {
      learner: learner.id,
      language: "fr",
      emptyModule: (await staff.post<Identified>(`/admin/programs/${program.id}/modules`, { title: "Empty" })).id,
      program: program.id,
      module: modules[0]?.id ?? "",
      lesson: lessons[0]?.id ?? "",
      quiz: lessons[1]?.id ?? "",
      assignment: (await staff.post<Identified>(`/admin/programs/${program.id}/assignments`, deadline)).id,
      event: (await staff.post<Identified>("/admin/events", seminar)).id,
      enrollment: enrollment.id,
      unstartedEnrollment: (await enroll(learner, course.program.id)).id,
      draft: draft.program.id,
      draftThread: draftThread.id,
      draftPost: (await firstOf<Post>(staff, `/threads/${draftThread.id}/posts`)).id,
      thread: thread.id,
      post: (await firstOf<Post>(learner, posts)).id,
      notification: (await firstOf<Identified>(learner, "/notifications")).id,
      passkey: passkey.id,
      area: "leadership",
      certificate: certificate.id,
      verifyCode: shown.verifyUrl.split("/").at(-1) ?? "",
    },
    files: {
      lesson: fileOf(lessons),
      course: course.lessons[0]?.upload?.path ?? "",
      draft: fileOf(draft.lessons),
      attachment,
      hiddenAttachment,
      certificate: certificate.pdfPath,
    },
    secrets: {
      "a draft's text": { text: draftText, for: ["admin"] },
      "a draft's id": { text: draft.program.id, for: ["admin"] },
      "a quiz's options": { text: answerKey, for: ["learner", "admin"] },
      "an answer key": { text: '"correct":[', for: ["learner", "admin"] },
      "a hidden post's text": { text: hiddenText, for: [] },
      "a hidden post's attachment": { text: hiddenAttachment, for: [] },
      "the learner's e-mail address": { text: learner.email, for: ["learner", "admin"] },
      "the other learner's e-mail address": { text: otherLearner.email, for: ["otherLearner", "admin"] },
      "an administrator's e-mail address": { text: staff.email, for: ["admin"] },
      "a reflection": { text: reflection, for: ["learner", "admin"] },
      "a certificate's serial": { text: certificate.serial, for: ["learner", "admin"] },
      "a certificate's id": { text: certificate.id, for: ["learner", "admin"] },
      "a passkey": { text: passkey.id, for: ["learner"] },
      "a session token": { text: learner.token, for: [] },
    },
  };
}
