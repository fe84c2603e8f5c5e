import { buffer } from "node:stream/consumers";
import { encodePath, memberFinder } from "@/domain/courseMembers";
import { limits, MB } from "@/domain/limits";
import type { Course, CourseItem } from "@/domain/schemas/course";
import { refuse } from "../../http/errors";
import { quoted, type ZipMember } from "./entries";
import { readScormManifest } from "./scormManifest";

/** What a ZIP holds as a course. The members are named from the course's root. */
export type Layout = { course: Course; members: ZipMember[] };

const SCORM_MANIFEST = /(^|\/)imsmanifest\.xml$/i;
const H5P_MANIFEST = /(^|\/)h5p\.json$/i;
const INDEX_PAGE = /(^|\/)index\.html?$/i;
/** Storyline's and Windows servers' names for it. */
const OTHER_FIRST_PAGE = /^(story|default)\.html?$/i;
const PAGE = /\.x?html?$/i;

const folderOf = (name: string): string => name.slice(0, name.lastIndexOf("/") + 1);
const depthOf = (member?: ZipMember): number => member?.name.split("/").length ?? Infinity;

function inside(folder: string, members: ZipMember[]): ZipMember[] {
  return members.flatMap(({ name, ...rest }) =>
    name.startsWith(folder) ? { ...rest, name: name.slice(folder.length) } : [],
  );
}

/** The members are sorted, so what the first and the last share, all share. */
function withoutTopFolders(members: ZipMember[]): ZipMember[] {
  let folder = folderOf(members[0]?.name ?? "");
  while (folder && !members.at(-1)?.name.startsWith(folder)) folder = folderOf(folder.slice(0, -1));
  return inside(folder, members);
}

/** The matches that lie nearest to the root. */
function topmost(pattern: RegExp, members: ZipMember[]): ZipMember[] {
  const matches = members.filter(({ name }) => pattern.test(name));
  const least = Math.min(...matches.map(depthOf));
  return matches.filter((member) => depthOf(member) === least);
}

function inOneFolder([first, ...others]: ZipMember[]): ZipMember | undefined {
  const other = first && others.find(({ name }) => folderOf(name) !== folderOf(first.name));
  if (other) throw refuse(400, "no_launch_page.several", { first: quoted(first.name), second: quoted(other.name) });
  return first;
}

/** Spells each item's address as its member is spelt, so that it opens wherever the course is served from. */
function withPages(items: CourseItem[], members: ZipMember[]): CourseItem[] {
  const find = memberFinder(members);
  return items.map((item) => {
    const [, path = "", rest = ""] = /^([^?#]*)(.*)$/s.exec(item.href) ?? [];
    if (/^(https?:)?\/\//i.test(path)) throw refuse(400, "no_launch_page.remote", { name: quoted(path) });
    const page = find(path);
    if (!page) throw refuse(400, "no_launch_page.missing", { name: quoted(path) });
    return { ...item, href: encodePath(page.name) + rest };
  });
}

async function scormLayout(manifest: ZipMember, all: ZipMember[]): Promise<Layout> {
  if (manifest.sizeBytes > limits.courseManifestBytes)
    throw refuse(413, "course_too_large.manifest", { megabytes: limits.courseManifestBytes / MB });
  const members = inside(folderOf(manifest.name), all);
  const { standard, items } = readScormManifest(await buffer(manifest.read()));
  return { course: { standard, items: withPages(items, members) }, members };
}

function firstPage(members: ZipMember[]): ZipMember | undefined {
  const [indexes, pages] = [topmost(INDEX_PAGE, members), topmost(PAGE, members)];
  if (depthOf(indexes[0]) === depthOf(pages[0])) return inOneFolder(indexes);
  const named = pages.find(({ name }) => OTHER_FIRST_PAGE.test(name));
  if (named) return named;
  const isOnlyPage = pages.length === 1 && !/(^|\/)read-?me\.\w+$/i.test(pages[0]?.name ?? "");
  return isOnlyPage ? pages[0] : inOneFolder(indexes);
}

/** Finds the course in a ZIP, however deep it lies, or says why there is none. */
export async function findCourse(zipped: ZipMember[]): Promise<Layout> {
  const members = withoutTopFolders(zipped);
  const manifests = topmost(SCORM_MANIFEST, members);
  const [h5pDepth, indexDepth] = [H5P_MANIFEST, INDEX_PAGE].map((name) => depthOf(topmost(name, members)[0]));
  const manifest = depthOf(manifests[0]) <= (indexDepth ?? Infinity) && inOneFolder(manifests);
  if (manifest) return scormLayout(manifest, members);
  if (h5pDepth === 1 && indexDepth !== 1) throw refuse(415, "unsupported_course.h5p");

  const page = firstPage(members);
  if (page) {
    const item = { id: "index", title: "", href: encodePath(page.name), sco: false };
    return { course: { standard: "html", items: [item] }, members };
  }
  if (members.some(({ name }) => /\.h5p$/i.test(name))) throw refuse(415, "unsupported_course.h5p");
  const inner = members.find(({ name }) => /\.zip$/i.test(name));
  throw inner ? refuse(400, "no_launch_page.nested", { name: quoted(inner.name) }) : refuse(400, "no_launch_page");
}
