import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { join } from "node:path";

/** The real server, in a process of its own because it cannot run under React Native's preset. */
export async function startSchoolProcess() {
  const child = fork(join(__dirname, "schoolProcess.ts"), { execArgv: ["--import", "tsx"] });
  const ended = once(child, "exit");
  const died = ended.then(() => Promise.reject(new Error("The server's process ended.")));
  died.catch(String);
  const answers = new EventEmitter();
  child.on("message", ({ id, ...answer }) => answers.emit(id, answer));
  async function answerTo(id) {
    const [{ result, error }] = await Promise.race([once(answers, id), died]);
    if (error) throw new Error(error);
    return result;
  }

  const ask = (name) => (argument) => {
    const id = randomUUID();
    child.send({ id, name, argument });
    return answerTo(id);
  };

  return {
    url: await answerTo("start"),
    enrolledLearner: ask("enrolledLearner"),
    codeFor: ask("codeFor"),
    get: ask("get"),
    adminPost: ask("adminPost"),
    replaceSimulation: ask("replaceSimulation"),
    ...Object.fromEntries(["showPage", "injectScript", "courseText", "pressInCourse"].map((name) => [name, ask(name)])),
    onViewMessage: (listener) => answers.removeAllListeners("view").on("view", ({ result }) => listener(result)),
    async close() {
      child.disconnect();
      await ended;
    },
  };
}
