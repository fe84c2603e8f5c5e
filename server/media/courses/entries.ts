import { isUtf8 } from "node:buffer";
import { crc32 } from "node:zlib";
import { getFileNameLowLevel, openPromise, type Entry, type ZipFile } from "yauzl";
import { GB, limits } from "@/domain/limits";
import { refuse, type ApiError } from "../../http/errors";

/** A file in a ZIP. `name` is its path, with forward slashes and composed accents. */
export type ZipMember = { name: string; sizeBytes: number; read(): AsyncGenerator<Buffer> };

const UTF8_FLAG = 0x800;
const UNICODE_NAME_FIELD = 0x7075;
const [STORED, DEFLATED] = [0, 8];
const SYMBOLIC_LINK = 0o12;
/** Folders, and what a Mac adds for each file, are entries too. */
const ENTRIES_PER_FILE = 4;
const CLUTTER = /(^|\/)(__MACOSX\/|\.git\/|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const UNSAFE = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\p{Control}/iu;
/** The letters of code page 850 from byte 128 on, in which Windows zips Western names. Those of 437 are among them. */
const WESTERN_LETTERS =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø_Ø__áíóúñÑªº_____________ÁÂÀ______________ãÃ________ðÐÊËÈ_ÍÎÏ_____Ì_ÓßÔÒõÕµþÞÚÛÙýÝ__________°_______";

/** A name as a refusal can quote it. */
export const quoted = (name: string): string =>
  name
    .replace(/\p{Control}/gu, "?")
    .slice(0, 120)
    .toWellFormed();

const tooManyFiles = (): ApiError => refuse(413, "course_too_large.files", { max: limits.courseFiles });

/** The library's own errors are about the ZIP. One with a system call is about this server's disk. */
function asRefusal(error: unknown): never {
  if (error instanceof Error && ("refusal" in error || "syscall" in error)) throw error;
  throw refuse(400, "damaged_file.zip");
}

/** A Mac writes UTF-8 without saying so. A ZIP never says which older encoding it has, so only a fitting one is taken. */
function nameOf({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  if (isUtf8(fileNameRaw)) return getFileNameLowLevel(UTF8_FLAG, fileNameRaw, extraFields, false);
  if (extraFields.some(({ id }) => id === UNICODE_NAME_FIELD))
    return getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  const name = fileNameRaw.toString("latin1").replace(/[\x80-\xff]/g, (byte) => {
    return WESTERN_LETTERS.charAt(byte.charCodeAt(0) - 0x80).replace("_", "\ufffd");
  });
  if (name.includes("\ufffd")) throw refuse(415, "unsupported_course.names", { name: quoted(name) });
  return name.replaceAll("\\", "/");
}

function checkEntry(entry: Entry, name: string): void {
  if (entry.externalFileAttributes >>> 28 === SYMBOLIC_LINK)
    throw refuse(400, "unsafe_path.link", { name: quoted(name) });
  if (name.length > limits.coursePathChars)
    throw refuse(400, "unsafe_path.long", { name: quoted(name), max: limits.coursePathChars });
  if (entry.isEncrypted()) throw refuse(415, "unsupported_course.password");
  if (![STORED, DEFLATED].includes(entry.compressionMethod)) throw refuse(415, "unsupported_course.compression");
}

/** The library stops a file that unpacks to more than the ZIP's listing says, so the listing's sizes can be trusted. */
async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    asRefusal(error);
  }
  if (checksum !== entry.crc32) throw refuse(400, "damaged_file.zip");
}

async function listMembers(zip: ZipFile): Promise<ZipMember[]> {
  if (zip.entryCount > ENTRIES_PER_FILE * limits.courseFiles) throw tooManyFiles();
  const members = new Map<string, ZipMember>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    const given = nameOf(entry).normalize("NFC");
    if (given.endsWith("/") && entry.uncompressedSize === 0) continue;
    if (UNSAFE.test(given)) throw refuse(400, "unsafe_path", { name: quoted(given) });
    const name = given.replace(/(?<=^|\/)\.?\//g, "");
    if (CLUTTER.test(name)) continue;
    checkEntry(entry, name);
    // A file that was added again replaces the first, as it does when a person unzips.
    members.set(name, { name, sizeBytes: entry.uncompressedSize, read: () => readEntry(zip, entry) });
    unpackedBytes += entry.uncompressedSize;
    if (members.size > limits.courseFiles) throw tooManyFiles();
    if (unpackedBytes > limits.courseUnpackedBytes)
      throw refuse(413, "course_too_large.bytes", { gigabytes: limits.courseUnpackedBytes / GB });
  }
  return [...members.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** Gives `work` the files of a ZIP in the order of their names. Every limit is checked before a byte is unpacked. */
export async function withZipMembers<Result>(
  file: string,
  work: (members: ZipMember[]) => Promise<Result>,
): Promise<Result> {
  const zip = await openPromise(file, { autoClose: false, decodeStrings: false }).catch(asRefusal);
  try {
    return await work(await listMembers(zip).catch(asRefusal));
  } finally {
    zip.close();
  }
}
