import { fingerprint } from "@/domain/contentId";
import { addressOf } from "@/domain/endpoints";
import type { MediaFile } from "@/domain/schemas/media";
import type { ByteRange } from "../packages";
import { inBundles, requestFor, type NamedFile } from "../packages/bundles";
import type { MissingFile } from "../packages/types";
import { bundlePath, partPath, partRanges } from "./parts";

/** A range of one file or, without `range`, a bundle. `path` is where in the user's files the reply goes. */
export type Transfer = { files: MediaFile[]; address: string; range?: ByteRange; path: string; mobileData: boolean };

export const bytesOf = ({ files, range }: Transfer): number =>
  range ? range.end - range.start : files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

function byRanges({ file, gaps, mobileData }: MissingFile): Transfer[] {
  const address = addressOf("GET /media/{path}", { params: { path: file.path } });
  return partRanges(gaps).map((range) => ({
    files: [file],
    address,
    range,
    mobileData,
    path: partPath(file, range.start),
  }));
}

function bundled(missing: MissingFile[], mobileData: boolean): Transfer[] {
  const named = missing.flatMap((one): NamedFile[] => (one.mobileData === mobileData ? [[one.name, one.file]] : []));
  return inBundles(named).map((bundle) => {
    const files = bundle.map(([, file]) => file);
    const address = addressOf("GET /course-files/{path}", requestFor(bundle));
    return { files, address, mobileData, path: bundlePath(fingerprint(address)) };
  });
}

/** Bundles come first: they are small, and the system is given only so many transfers. */
export function transfersFor(missing: MissingFile[]): Transfer[] {
  const small = missing.filter(({ fitsBundle }) => fitsBundle);
  const others = missing.filter(({ fitsBundle }) => !fitsBundle);
  return [...bundled(small, true), ...bundled(small, false), ...others.flatMap(byRanges)];
}
