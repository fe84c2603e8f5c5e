import { createHandedOverDownloads } from "@/offline/background/handedOverDownloads";
import { createDownloads, type Downloads, type DownloadsOptions } from "@/offline/packages";
import { FOLDER } from "@/offline/packages/folder";
import { keepOutOfBackups } from "../backup";
import { withDownloadService } from "./androidService";
import { iosTransfers, type TransferOwner } from "./iosTransfers";

/** Downloads that go on in the background where this build can. Expo Go cannot. */
export function createDeviceDownloads({ token, folder, ...options }: DownloadsOptions & TransferOwner): Downloads {
  keepOutOfBackups(`${folder}/${FOLDER}`);
  const transfers = iosTransfers({ token, folder });
  if (transfers) return createHandedOverDownloads(options, transfers);
  return withDownloadService(createDownloads(options), options.clock);
}
