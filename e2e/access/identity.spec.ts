import { completeLessons } from "../../server/testing/learning";
import { createProgram, enroll } from "../../server/testing";
import { photoBytes } from "../../server/testing/photos";
import { confirm } from "../steps/admin";
import { box, button, row, shown } from "../steps/controls";
import { tour } from "./tour";

tour("identity", async ({ school, device, page, audit, visit, peek }) => {
  const { admin } = school;
  await admin.patch("/admin/school", {
    name: "National School of Public Administration",
    logoPath: (await admin.upload(await photoBytes(), "logo.jpg")).path,
    contact: "office@school.example",
    privacyUrl: "https://school.example/privacy",
    accessibilityUrl: "https://school.example/accessibility",
  });
  await admin.post("/admin/events", {
    title: "Open day",
    startsAt: new Date(Date.now() + 3_600_000).toISOString(),
    areaIds: ["procurement"],
    place: "https://meet.example/open-day",
    description: "Meet the teachers, and bring your questions.",
  });
  await admin.patch("/admin/areas/budgeting", { retired: true });
  const { program, lessons } = await createProgram(admin);
  const enrollment = await enroll(admin, program.id);
  await completeLessons(admin, lessons);

  await device.open();
  await audit(shown(page, "Privacy statement"));
  await device.signIn(admin.email);
  await peek(row(page, "Open day"));
  await visit(button(page, "Account"), shown(page, "Your school"));
  await device.open("/manage/settings");
  await audit(box(page, "School name"));
  await peek(button(page, "Remove logo"));
  await device.open("/manage/areas");
  await peek(row(page, "Integrity"));
  await peek(button(page, "Retire Integrity"));
  await device.open(`/manage/enrollment/${enrollment.id}`);
  await peek(button(page, "Reissue"));
  await visit(button(page, "Revoke"), shown(page, "Revoke the certificate?"));
  await confirm(page, "Revoke");
  await audit(shown(page, "The school revoked"));
  await device.open("/my-progress");
  await audit(shown(page, "The school revoked"));
});
