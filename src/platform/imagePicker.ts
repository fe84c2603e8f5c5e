import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import type { PickedFile } from "./documentPicker";

/** Null when the user picks nothing. The system's picker needs no permission. */
export async function pickImage(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    // An iPhone then hands over a JPEG in place of HEIC, which browsers and older Android phones cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const image = assets?.[0];
  if (!image) return null;
  const { uri, fileName, fileSize, mimeType, file } = image;
  return { uri, name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1), size: fileSize, mimeType, file };
}
