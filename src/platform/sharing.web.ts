import { outgoingFileName } from "@/domain/fileName";
import type { Api } from "@/offline/connection";
import { receiveWholeFile } from "@/offline/wholeFile";
import type { OutgoingFile } from "./sharing.types";

export const sharesSeparately = false;

let lastAddress: string | undefined;

export function forgetOpenedFiles(): void {
  if (lastAddress) URL.revokeObjectURL(lastAddress);
}

/** A blob shares the app's origin, so it gets a type that no browser renders and goes to the browser's downloads. */
function offer(parts: BlobPart[], file: OutgoingFile): void {
  forgetOpenedFiles();
  lastAddress = URL.createObjectURL(new Blob(parts, { type: "application/octet-stream" }));
  Object.assign(document.createElement("a"), { href: lastAddress, download: outgoingFileName(file) }).click();
}

export async function openStoredFile(address: string, file: OutgoingFile): Promise<void> {
  offer([await (await fetch(address)).blob()], file);
}

export async function openServerFile(api: Api, file: OutgoingFile): Promise<void> {
  const parts: BlobPart[] = [];
  await receiveWholeFile(api, file, (bytes) => parts.push(bytes.slice()));
  offer(parts, file);
}

export async function shareText(text: string, name: string): Promise<void> {
  offer([text], { name, path: name, mime: "text/plain" });
}
