import { isCompressible, splitMemberPath } from "@/domain/courseMembers";
import type { RequestOf } from "@/domain/endpoints";
import { limits, MB } from "@/domain/limits";
import type { MediaFile } from "@/domain/schemas/media";
import { heldBytes, type Contents } from "./contents";
import { isLarge } from "./manifest";

export type NamedFile = [name: string, file: MediaFile];

/** Files of one course that one request fetches. A request for each would spend its time on round trips. */
export type Bundle = NamedFile[];

/** A bundle is closed at this size, so that the next is under way while this one is stored. */
const USUAL_BYTES = 2 * MB;

/** A bundle brings whole files, so one that has begun goes on by ranges. A large one gains only if it compresses. */
export function fitsBundle(contents: Contents, [name, file]: NamedFile): boolean {
  const { path, mime, sizeBytes } = file;
  const isSmall = !isLarge(file) || (isCompressible(mime) && sizeBytes <= limits.bundleBytes - USUAL_BYTES);
  const isNew = !contents.sizes.has(name) && heldBytes(contents, name, file) === 0;
  return sizeBytes > 0 && isSmall && isNew && splitMemberPath(path) !== undefined;
}

/** The files must all fit one. Their order is kept. */
export function inBundles(files: NamedFile[]): Bundle[] {
  const bundles: Bundle[] = [];
  let open: { zipPath?: string; sizeBytes: number; files: Bundle } | undefined;
  for (const [name, file] of files) {
    const zipPath = splitMemberPath(file.path)?.zipPath;
    if (
      !open ||
      open.zipPath !== zipPath ||
      open.sizeBytes >= USUAL_BYTES ||
      open.files.length === limits.bundleFiles
    ) {
      open = { zipPath, sizeBytes: 0, files: [] };
      bundles.push(open.files);
    }
    open.files.push([name, file]);
    open.sizeBytes += file.sizeBytes;
  }
  return bundles;
}

export function requestFor(bundle: Bundle): RequestOf<"GET /course-files/{path}"> {
  const members = bundle.flatMap(([, { path }]) => splitMemberPath(path) ?? []);
  return {
    params: { path: members[0]?.zipPath ?? "" },
    query: { members: members.map(({ position }) => position).join() },
  };
}

/** Where each file lies in the reply. */
export function placesIn(bundle: Bundle): { named: NamedFile; start: number; end: number }[] {
  let end = 0;
  return bundle.map((named) => ({ named, start: end, end: (end += named[1].sizeBytes) }));
}
