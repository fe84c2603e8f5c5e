import { existsSync } from "node:fs";
import { expect, onTestFinished, test, vi } from "vitest";
import { createProgram, enroll, pdfBytes, videoBytes, videoLesson } from "./testing";
import { outcome, withSchool } from "./testing/suite";

const disk = vi.hoisted(() => ({ full: false }));

// New files go to the device that is always full, so the error is the system's own.
vi.mock("node:fs/promises", async (original) => {
  const fs = await original();
  return {
    ...fs,
    open: (path, flags) => (disk.full && flags === "wx" ? fs.open("/dev/full", "w") : fs.open(path, flags)),
    writeFile: (path, bytes) => fs.writeFile(disk.full ? "/dev/full" : path, bytes),
  };
});

let school;
withSchool("each", (started) => (school = started), { LOG_LEVEL: "silent" });

test.runIf(existsSync("/dev/full"))(
  "a full disk refuses uploads with the cause, and serves everything else",
  async () => {
    const { program, lessons } = await createProgram(school.admin, { lessons: [videoLesson({ seed: 1 })] });
    const learner = await school.learner();
    const { pdfPath } = await school.admin.post(
      `/admin/enrollments/${(await enroll(learner, program.id)).id}/certificate`,
    );
    disk.full = true;
    onTestFinished(() => void (disk.full = false));

    for (const [content, purpose] of [
      [videoBytes({ sizeBytes: 5_000_000 }), "lesson"],
      [pdfBytes(), "forum"],
    ])
      expect(await outcome(school.admin.tryUpload(content, "file", purpose))).toMatch(/^507 .*disk is full/);
    const certificate = await learner.request("GET", `/media/${pdfPath}`);
    expect(certificate.bytes.toString("latin1")).toMatch(/^%PDF-.*%%EOF\n$/s);
    expect((await learner.request("GET", `/media/${lessons[0].mediaPath}`)).bytes).toEqual(videoBytes({ seed: 1 }));
  },
);

test("a restart writes neither the secret nor the history again, which a full disk would refuse", async () => {
  const statements = await school.statementsOf(async () => {
    await school.addInstance();
  });
  expect(statements.filter((sql) => /^(insert|update) .*"facts"/.test(sql))).toEqual([]);
});
