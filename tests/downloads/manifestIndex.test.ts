import { expect, it } from "vitest";
import { quizLesson } from "../../server/testing";
import { always } from "../support/faultyProxy";
import { setUpWorld } from "./world";

const world = setUpWorld();

async function eightQuizzes() {
  const { id, program, lessons } = await world.program(...Array.from({ length: 8 }, () => quizLesson()));
  const app = await world.appWith(program);
  const rename = (index, title = "Renamed") =>
    world.school.admin.patch(`/admin/lessons/${lessons[index].id}`, { title });
  async function update() {
    world.proxy.calls.length = 0;
    await app.downloads.refresh();
    const paths = world.proxy.calls.map(({ path }) => path.replace(`/programs/${id}`, ""));
    await app.downloads.update(id);
    await app.reaches(id, "done");
    await world.expectExactly(app, id);
    return paths.filter((path) => path !== "/health");
  }
  return { lessons, rename, update };
}

it("one changed lesson costs its own entry and not the manifest, and the next check is a 304", async () => {
  const { lessons, rename, update } = await eightQuizzes();
  await rename(3);
  expect(await update()).toEqual(["/package/index", `/lessons/${lessons[3].id}`]);
  await update();
  expect(world.callsFor("/package").map(({ status }) => status)).toEqual([304]);
});

it("many changed lessons come in one manifest", async () => {
  const { rename, update } = await eightQuizzes();
  for (let index = 0; index < 6; index++) await rename(index);
  expect(await update()).toEqual(["/package/index", "/package"]);
});

it.each(["edited again", "deleted"])(
  "a lesson that is %s after the index was sent leaves no mixed manifest",
  async (how) => {
    const { lessons, rename, update } = await eightQuizzes();
    await rename(3);
    const change = () =>
      how === "deleted" ? world.school.admin.delete(`/admin/lessons/${lessons[3].id}`) : rename(3, "Renamed again");
    world.proxy.fault = always("/package/index", { hold: change });
    expect((await update()).at(-1)).toBe("/package");
  },
);
