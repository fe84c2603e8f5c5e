import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

/** The real server, in a process of its own because it cannot run under React Native's preset. */
export async function startSchoolProcess() {
  const child = fork(join(__dirname, "schoolProcess.ts"), { execArgv: ["--import", "tsx"] });
  const ended = once(child, "exit");
  const died = ended.then(() => Promise.reject(new Error("The server's process ended.")));
  died.catch(String);
  const answer = async () => (await Promise.race([once(child, "message"), died]))[0].result;

  const ask = (name) => (argument) => {
    child.send({ name, argument });
    return answer();
  };

  return {
    url: await answer(),
    enrolledLearner: ask("enrolledLearner"),
    codeFor: ask("codeFor"),
    get: ask("get"),
    adminPost: ask("adminPost"),
    replaceSimulation: ask("replaceSimulation"),
    async close() {
      child.disconnect();
      await ended;
    },
  };
}
