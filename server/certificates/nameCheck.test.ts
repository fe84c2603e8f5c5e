import { expect, test } from "vitest";
import { withSchool } from "../testing/suite";

let school;
withSchool("all", (started) => (school = started));

test.each(["Ελένη Ψαρρά", "Ҟәыҷ Щербак", "Nguye\u0302\u0303n Thị", "D’Arcy-O'Neil Jr.", "\u200EPasted\u00ADname"])(
  "the name %s is not refused",
  async (displayName) => {
    const { displayName: saved } = await (await school.learner()).patch("/me", { displayName });
    expect(saved).toBe(displayName.normalize("NFC"));
  },
);

test.each([
  ["Chinese", "Li 明", "“明”"],
  ["Arabic", "علي", "“ع ل ي”"],
  ["an emoji", "Ana 🎓", "“🎓”"],
  ["a private-use icon", "Ana\uE000", "an invisible character"],
  ["a control character", "Ana\u0007", "an invisible character"],
  ["nothing visible", "\u200B\u200D", "an invisible character"],
])("a name with %s is refused with the cause, and nothing else is saved", async (_, displayName, cause) => {
  const learner = await school.learner();
  const { status, body } = await learner.request("PATCH", "/me", { displayName, level: "advanced" });
  expect([status, body.error.code]).toEqual([400, "unprintable_name"]);
  expect(body.error.message).toContain(cause);
  expect(body.error.message).toContain("another spelling");
  expect(await learner.get("/me")).toEqual(learner.profile);
});
