import { spawnSync } from "node:child_process";

/** Expo and Storybook would otherwise call their makers' servers. */
export const quietTools = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", STORYBOOK_DISABLE_TELEMETRY: "1" };

/** Runs a command line in the foreground and ends this process if it fails. */
export function run(command: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...quietTools, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
