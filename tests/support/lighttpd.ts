import { spawn } from "node:child_process";
import { once } from "node:events";
import { lighttpdCommand } from "../../scripts/lib/lighttpd";

/** The system's lighttpd in the foreground. Resolves once it serves, and rejects with its words if it does not. */
export async function startLighttpd(configPath) {
  const [program, ...options] = lighttpdCommand() ?? [];
  if (!program) throw new Error("lighttpd is not installed. On Debian, npm test fetches it.");
  const child = spawn(program, [...options, "-D", "-f", configPath], { stdio: ["ignore", "ignore", "pipe"] });
  const ended = once(child, "close");
  let words = "";
  await new Promise((resolve, reject) => {
    child.stderr.on("data", (chunk) => (words += chunk).includes("server started") && resolve());
    ended.then(() => reject(new Error(words)));
  });
  return {
    async stop() {
      child.kill();
      await ended;
    },
  };
}
