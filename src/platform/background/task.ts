import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportAs, reportError } from "@/offline/reportError";

const AT_MOST_EVERY_MINUTES = 30;

/** The system runs `work` when it chooses, and starts the JavaScript for it if need be. Expo Go never does. */
export function runNowAndThen(name: string, work: () => Promise<void>): void {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      (error: unknown) => {
        reportError(error, "running the background task");
        return BackgroundTaskResult.Failed;
      },
    ),
  );
  registerTaskAsync(name, { minimumInterval: AT_MOST_EVERY_MINUTES }).catch(
    reportAs("registering the background task"),
  );
}
