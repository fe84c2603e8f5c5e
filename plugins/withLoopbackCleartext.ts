import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const NAME = "network_security_config";

/** This file overrides the template's `usesCleartextTraffic`, by which a debug build reaches Metro and a local server. */
const RULES = {
  main: `<domain-config cleartextTrafficPermitted="true"><domain includeSubdomains="false">127.0.0.1</domain></domain-config>`,
  debug: `<base-config cleartextTrafficPermitted="true" />`,
  debugOptimized: `<base-config cleartextTrafficPermitted="true" />`,
};

/** Packaged courses are served on loopback over plain HTTP. A release refuses that to any other address. */
const withLoopbackCleartext: ConfigPlugin = (config) => {
  const named = withAndroidManifest(config, (project) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    $["android:networkSecurityConfig"] = `@xml/${NAME}`;
    return project;
  });
  return withDangerousMod(named, [
    "android",
    async (project) => {
      for (const [build, rule] of Object.entries(RULES)) {
        const folder = join(project.modRequest.platformProjectRoot, "app/src", build, "res/xml");
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${NAME}.xml`), `<network-security-config>${rule}</network-security-config>\n`);
      }
      return project;
    },
  ]);
};

export default withLoopbackCleartext;
