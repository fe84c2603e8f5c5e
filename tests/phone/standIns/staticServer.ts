import * as fs from "node:fs";
import { join } from "node:path";
import { startLighttpd } from "../../support/lighttpd";

/** The native half of react-native-static-server, after its Kotlin source. The system's lighttpd stands in for its own. */
export function staticServerModule(phone) {
  return {
    getConstants: () => ({
      CRASHED: "CRASHED",
      LAUNCHED: "LAUNCHED",
      TERMINATED: "TERMINATED",
      IS_MAC_CATALYST: false,
    }),
    onServerEvent() {},
    async start(_id, configPath) {
      if (phone.courseServer) throw new Error("Failed to launch server, another server instance is active");
      // It logs to the phone's system log, and here to us.
      const copy = `${configPath}.here`;
      fs.writeFileSync(copy, fs.readFileSync(configPath, "utf8").replace('server.errorlog-use-syslog = "enable"', ""));
      phone.courseServer = startLighttpd(copy);
      await phone.courseServer;
    },
    async stop() {
      await (await phone.courseServer).stop();
      phone.courseServer = undefined;
    },
  };
}

/** As much of react-native-fs as the server's library uses, to write its configuration. */
export function serverFilesModule(phone) {
  return {
    getConstants: () => ({
      DocumentDirectoryPath: join(phone.folder, "Documents"),
      TemporaryDirectoryPath: join(phone.folder, "Caches"),
    }),
    mkdir: async (path) => void fs.mkdirSync(path, { recursive: true }),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, "base64"),
    unlink: async (path) => fs.rmSync(path),
  };
}
