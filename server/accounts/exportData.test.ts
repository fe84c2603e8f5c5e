import { expect, test } from "vitest";
import { SITE_SETTINGS } from "../passkeys/softwareKey.testing";
import { buildScene } from "../testing/accessScene";
import { addPosts } from "../testing/crowd";
import { everyRow } from "../testing/everyRow";
import { withSchool } from "../testing/suite";
import { exportedParts } from "./exportData";

/** Columns that name a user and hold nothing about her that the export lacks. */
const LEFT_OUT = [
  "userAreas.userId", // The profile's `areaIds` again.
  "passkeyChallenges.userId", // A random number, for a few minutes.
  "formerAccounts.successorId", // A keyed hash.
  "announcements.lastUserId", // How far a job has come.
  "recounts.lastUserId",
];

let school, scene, learner;
withSchool(
  "all",
  async (started) => {
    school = started;
    scene = await buildScene(school);
    learner = scene.callers.learner;
    await school.admin.patch(`/admin/users/${learner.id}`, { organisation: "Treasury" });
  },
  SITE_SETTINGS,
);

test("no table that names a user is forgotten", async () => {
  const byName = (await school.db.introspection.getTables()).flatMap(({ name, columns }) =>
    columns
      .filter((column) => /^(user|author|uploader|actor)Id$/.test(column.name))
      .map((column) => `${name}.${column.name}`),
  );
  const userIds = Object.values(scene.callers).flatMap(({ id }) => id ?? []);
  const byContent = Object.entries(await everyRow(school.db)).flatMap(([table, rows]) =>
    rows.flatMap((row) =>
      Object.entries(JSON.parse(row)).flatMap(([column, value]) =>
        userIds.includes(value) ? `${table}.${column}` : [],
      ),
    ),
  );
  const known = [...LEFT_OUT, ...Object.values(exportedParts).map(({ table, owner }) => `${table}.${owner}`)];
  expect(byContent).toContain("auditEntries.subjectId");
  expect([...new Set([...byName, ...byContent])].filter((column) => !known.includes(column))).toEqual([]);
});

test("she gets her own records in readable form, and no secret and nothing of anyone else", async () => {
  const { body, bytes } = await learner.request("GET", "/me/export");
  expect(body).toMatchObject({
    profile: {
      email: learner.email,
      organisation: "Treasury",
      areaIds: ["procurement"],
      createdAt: learner.profile.createdAt,
    },
    enrollments: expect.arrayContaining([expect.objectContaining({ id: scene.ids.enrollment, status: "completed" })]),
    quizAttempts: [{ answers: [[0]] }],
    certificates: [{ serial: scene.secrets["a certificate's serial"].text }],
    threads: [{ title: "A question" }],
    passkeys: [{ id: scene.ids.passkey }],
    uploads: [{ name: "note.pdf" }, { name: "note.pdf" }],
    changesByAdministrators: [{ action: "detailsChanged" }],
  });
  expect(body.posts.map((post) => post.body).sort()).toEqual(["", "Who signs?"]);
  expect(body.titles.lessons[scene.ids.lesson]).toBe("Case study lesson");
  expect(String(bytes)).toContain(scene.secrets["a reflection"].text);
  const hashes = (await school.db.selectFrom("sessions").selectAll().execute()).map(({ tokenHash }) => tokenHash);
  for (const other of [...hashes, school.admin.id, "The mayor."]) expect(String(bytes)).not.toContain(other);
});

test("records beyond the first page arrive, each once, and a hidden thread's title does not", async () => {
  const writer = await school.learner();
  const thread = await writer.post("/forums/general/threads", { title: "Hidden title", body: "First" });
  await addPosts(school.db, thread.id, [writer.id], 349);
  const [first] = (await writer.get(`/threads/${thread.id}/posts`)).items;
  await school.admin.patch(`/posts/${first.id}`, { hidden: true });
  const { posts, threads } = await writer.get("/me/export");
  expect([posts.length, new Set(posts.map(({ id }) => id)).size]).toEqual([350, 350]);
  expect(threads).toMatchObject([{ title: "" }]);
});
