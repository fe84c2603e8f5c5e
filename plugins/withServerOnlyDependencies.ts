import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { withFinalizedMod, type ConfigPlugin, type Mod } from "expo/config-plugins";

type Manifest = Record<"dependencies" | "devDependencies", Record<string, string>>;

const takeBack: Mod<unknown> = async (project) => {
  const file = join(project.modRequest.projectRoot, "package.json");
  const manifest = JSON.parse(await readFile(file, "utf8")) as Manifest;
  for (const name of Object.keys(manifest.devDependencies)) delete manifest.dependencies[name];
  await writeFile(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return project;
};

/** Prebuild copies Expo and React Native into `dependencies`, where every server that installs `pal` would fetch them. */
const withServerOnlyDependencies: ConfigPlugin = (config) =>
  withFinalizedMod(withFinalizedMod(config, ["android", takeBack]), ["ios", takeBack]);

export default withServerOnlyDependencies;
