import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { outgoingFileName } from "@/domain/fileName";
import type { Api } from "@/offline/connection";
import { createLocks } from "@/offline/locks";
import { receiveWholeFile } from "@/offline/wholeFile";
import { NoViewerError, type Handover, type OutgoingFile } from "./sharing.types";

/** Android's share sheet only sends a file. The one on iOS also shows it. */
export const sharesSeparately = Platform.OS === "android";

const GRANT_READ_URI_PERMISSION = 1;

const exclusive = createLocks();
const outbox = (): Directory => new Directory(Paths.cache, "opened");

/** Removes the copy last handed to another app. It outlives the share sheet, since that app reads it later. */
export function forgetOpenedFiles(): void {
  if (outbox().exists) outbox().delete();
}

/** Settles when the user comes back from the viewer. */
async function view({ contentUri }: File, type: string): Promise<void> {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: contentUri,
      type,
      flags: GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // The library gives this failure no code of its own.
    throw String(error).includes("ActivityNotFoundException") ? new NoViewerError(`No app opens ${type}.`) : error;
  }
}

/** The other app shows a file's own name, so it gets a copy under the display name. Android allows one at a time. */
function handOver(file: OutgoingFile, how: Handover, fill: (copy: File) => Promise<void>): Promise<void> {
  return exclusive("share", async () => {
    forgetOpenedFiles();
    outbox().create();
    const copy = new File(outbox(), outgoingFileName(file));
    await fill(copy);
    if (how === "view" && sharesSeparately) await view(copy, file.mime);
    else await shareAsync(copy.uri, { mimeType: file.mime, dialogTitle: file.name });
  });
}

/** Opens a file on this device. `address` comes from the FileStore. */
export function openStoredFile(address: string, file: OutgoingFile, how: Handover): Promise<void> {
  return handOver(file, how, (copy) => new File(address).copy(copy));
}

/** Fetches a file as the signed-in user and opens it, or rejects as `api` does. */
export function openServerFile(api: Api, file: OutgoingFile, how: Handover): Promise<void> {
  return handOver(file, how, async (copy) => {
    copy.create();
    const handle = copy.open();
    await receiveWholeFile(api, file, (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  });
}

export function shareText(text: string, name: string): Promise<void> {
  return handOver({ name, path: name, mime: "text/plain" }, "share", async (copy) => copy.write(text));
}
