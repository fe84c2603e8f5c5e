import Constants from "expo-constants";
import { useState } from "react";
import { Platform } from "react-native";
import { errorLog } from "@/data/errorLog";
import { reportError } from "@/offline/reportError";
import { shareText } from "@/platform/sharing";

export type ErrorLogSharing = { share(): void; outcome: "empty" | "failed" | undefined };

/** It needs no session, so the crash screen can offer it too. */
export function useErrorLogSharing(): ErrorLogSharing {
  const [outcome, setOutcome] = useState<ErrorLogSharing["outcome"]>();

  async function share(): Promise<void> {
    const text = await errorLog.text();
    setOutcome(text ? undefined : "empty");
    if (text) await shareText(`${Constants.expoConfig?.version} on ${Platform.OS}\n\n${text}\n`, "error-log.txt");
  }

  return {
    outcome,
    share: () =>
      void share().catch((error: unknown) => {
        reportError(error, "sharing the error log");
        setOutcome("failed");
      }),
  };
}
