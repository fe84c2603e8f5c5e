import { requireOptionalNativeModule } from "expo";
import { Directory, Paths } from "expo-file-system";
import type { SystemTransfers } from "@/offline/background/handedOverDownloads";
import { PARTS_FOLDER } from "@/offline/background/parts";
import { serverUrl } from "../http";
import { inFront } from "./inFront";

type TransferRequest = { url: string; headers: Record<string, string>; path: string; mobileData: boolean };

/** modules/background-transfers */
const native = requireOptionalNativeModule<{ replaceAll(requests: TransferRequest[]): Promise<void> }>(
  "BackgroundTransfers",
);

export type TransferOwner = { token: string; folder: string };

export function iosTransfers({ token, folder }: TransferOwner): SystemTransfers | undefined {
  if (!native) return undefined;
  return {
    inFront,
    async replaceAll(transfers) {
      if (transfers.length > 0) {
        new Directory(Paths.document, folder, PARTS_FOLDER).create({ intermediates: true, idempotent: true });
      }
      await native.replaceAll(
        transfers.map(({ address, range, path, mobileData }) => ({
          url: serverUrl + address,
          headers: {
            Authorization: `Bearer ${token}`,
            ...(range && { Range: `bytes=${range.start}-${range.end - 1}` }),
            "Accept-Encoding": "identity",
          },
          path: `${folder}/${path}`,
          mobileData,
        })),
      );
    },
  };
}
