import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { outgoingFileName } from "@/domain/fileName";
import type { Api } from "@/offline/connection";
import { createLocks } from "@/offline/locks";
import { receiveWholeFile } from "@/offline/wholeFile";
import type { OutgoingFile } from "./sharing.types";

const exclusive = createLocks();
const outbox = (): Directory => new Directory(Paths.cache, "opened");

/** Removes the copy last handed to another app. It outlives the share sheet, since that app reads it later. */
export function forgetOpenedFiles(): void {
  if (outbox().exists) outbox().delete();
}

/** The share sheet shows a file's own name, so it gets a copy under the display name. Android allows one at a time. */
function shareCopy(file: OutgoingFile, fill: (copy: File) => Promise<void>): Promise<void> {
  return exclusive("share", async () => {
    forgetOpenedFiles();
    outbox().create();
    const copy = new File(outbox(), outgoingFileName(file));
    await fill(copy);
    await shareAsync(copy.uri, { mimeType: file.mime, dialogTitle: file.name });
  });
}

/** Opens a file on this device. `address` comes from the FileStore. */
export function openStoredFile(address: string, file: OutgoingFile): Promise<void> {
  return shareCopy(file, (copy) => new File(address).copy(copy));
}

/** Fetches a file as the signed-in user and opens it, or rejects as `api` does. */
export function openServerFile(api: Api, file: OutgoingFile): Promise<void> {
  return shareCopy(file, async (copy) => {
    copy.create();
    const handle = copy.open();
    await receiveWholeFile(api, file, (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  });
}

export function shareText(text: string, name: string): Promise<void> {
  return shareCopy({ name, path: name, mime: "text/plain" }, async (copy) => copy.write(text));
}
