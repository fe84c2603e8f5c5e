import { relative, sep } from "node:path";
import { filesUnder } from "../../scripts/lib/files";
import { expect, test } from "../support";
import { ROUTES } from "./routes";

test("every route in app/ belongs to exactly one tour", () => {
  const files = filesUnder("app").map((file) =>
    relative("app", file)
      .replaceAll(sep, "/")
      .replace(/\.tsx$/, ""),
  );
  expect(ROUTES.toSorted()).toEqual(files.filter((file) => !file.endsWith("_layout")).sort());
});
