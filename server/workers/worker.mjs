// A worker thread's entry in a checkout, where it has to learn TypeScript first. The packed `pal` has workerTasks.ts
// built under this name.
import { register } from "tsx/esm/api";

register();

export default (await import("../workerTasks.ts")).default;
