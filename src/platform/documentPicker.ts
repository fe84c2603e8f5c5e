import { getDocumentAsync } from "expo-document-picker";

/** A file that the user chose. Both pickers' assets have this shape; `file` is set only on the web. */
export type PickedFile = { uri: string; name: string; size?: number; mimeType?: string; file?: Blob };

/** Null when the user cancels. `mimeTypes` only narrows what is offered: the server decides by the bytes. */
export async function pickDocument(mimeTypes: string[] = ["*/*"]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  return assets?.[0] ?? null;
}
