import { requireOptionalNativeModule } from "expo";
import { Directory, Paths } from "expo-file-system";
import { reportError } from "@/offline/reportError";

/** modules/backup-exclusion. Only iOS has it: on Android nothing of this app is backed up. */
const native = requireOptionalNativeModule<{ exclude(folderUri: string): void }>("BackupExclusion");

/** Makes this folder among the app's documents if it is absent, and keeps all in it out of iCloud and other backups. */
export function keepOutOfBackups(folder: string): void {
  if (!native) return;
  try {
    const directory = new Directory(Paths.document, folder);
    directory.create({ intermediates: true, idempotent: true });
    native.exclude(directory.uri);
  } catch (error) {
    reportError(error, "keeping a folder out of backups");
  }
}

/** An empty folder that no backup holds. The keychain would not do: a restore onto the same phone brings it back. */
const markOf = (deviceId: string): string => `device-${deviceId}`;

export const markIdAsOwn = (deviceId: string): void => keepOutOfBackups(markOf(deviceId));

export function isIdFromBackup(deviceId: string): boolean {
  return native !== null && !new Directory(Paths.document, markOf(deviceId)).exists;
}
