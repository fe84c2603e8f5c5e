import { COURSE_HEADERS, MEMBERS_FOLDER, playerFileType, UNLOAD_HEADER } from "@/domain/coursePlayer";
import type { MediaFile } from "@/domain/schemas/media";
import { storedName } from "@/offline/packages/manifest";

export type SiteLayout = {
  /** Random, because every app on the phone can reach the port. */
  launch: string;
  /** They lie in the server's root folder, under their stored names. */
  members: MediaFile[];
  playerFolder: string;
  /** A second address, such as "127.0.0.1:12346", that serves only the page around the host. */
  frameSocket: string;
};

export const FRAME_FILE = "frame.htm";

/** lighttpd refuses some requests before it reads this configuration's headers, and shows these pages instead. */
const ERROR_STATUSES = [400, 403, 404, 405, 411, 413, 414, 416, 417, 431, 500, 501, 503, 505];
const ERROR_PREFIX = "error-";
export const ERROR_PAGES = ERROR_STATUSES.map((status): [string, string] => [
  `${ERROR_PREFIX}${status}.html`,
  `<!doctype html><meta http-equiv="Content-Security-Policy" content="default-src 'none'">`,
]);

const NOTHING_ELSE = ["^", "/player/nothing"];

const quoted = (text: string): string => `"${text.replaceAll('"', '\\"')}"`;
const list = (pairs: string[][]): string => `(\n${pairs.map((pair) => pair.map(quoted).join(" => ")).join(",\n")}\n)`;

/** One character as a browser may send it: escaped or not, and with an accent in either case and either form. */
function spellings(character: string): string {
  if (/[a-z\d_-]/i.test(character)) return character;
  if (character === "/") return "(?:/|%5C)+";
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(2, "0");
  if (character < "\x80") return character === "?" ? "%3F" : `(?:\\x${code}|%${code})`;
  const cases = [character, character.toLowerCase(), character.toUpperCase()];
  const forms = new Set(cases.flatMap((one) => [one, one.normalize("NFD")]).map(encodeURIComponent));
  return `(?:${[...forms].join("|")})`;
}

/**
 * What `memberFinder` does in a browser, as rewrite rules: one a member, and a last one that finds nothing, so that no
 * other file in the folder can be read. Each member's type rides along as the query.
 */
export function lighttpdConfig({ launch, members, playerFolder, frameSocket }: SiteLayout): string {
  const types = [...new Set([playerFileType(".html"), playerFileType(".js"), ...members.map(({ mime }) => mime)])];
  const rule = (path: string, file: MediaFile, anyCase = true): string[] => [
    `^/${launch}/${MEMBERS_FOLDER}/${anyCase ? "(?i)" : ""}${[...path].map(spellings).join("")}(?:\\?|$)`,
    `/${storedName(file)}?${types.indexOf(file.mime)}`,
  ];
  const firstByCase = new Map([...members].reverse().map((file) => [file.name.toLowerCase(), file]));
  const rules = [
    [`^/${launch}/(\\w+\\.html)$`, "/player/$1?0"],
    [`^/${launch}/(\\w+\\.js)$`, "/player/$1?1"],
    ...members
      .filter((file) => firstByCase.get(file.name.toLowerCase()) !== file)
      .map((file) => rule(file.name, file, false)),
    ...members.map((file) => rule(file.name, file)),
    ...members.flatMap((file) => {
      const folder = /^(.*\/|)index\.html?$/i.exec(file.name)?.[1];
      return folder === undefined ? [] : [rule(folder, file)];
    }),
    NOTHING_ELSE,
  ];
  // lighttpd does not start if two patterns differ only in case, so each gets its number as a comment.
  const numbered = rules.map(([pattern, target = ""], index) => [`${pattern}(?#${index})`, target]);

  return [
    'server.modules += ("mod_rewrite", "mod_setenv", "mod_alias")',
    `server.errorfile-prefix = ${quoted(`${playerFolder}/${ERROR_PREFIX}`)}`,
    `alias.url = ${list([["/player/", `${playerFolder}/`]])}`,
    `setenv.add-response-header = ${list(Object.entries(COURSE_HEADERS))}`,
    `url.rewrite-once = ${list(numbered)}`,
    // A service worker of the course's own could answer its requests with pages that have no policy.
    `$REQUEST_HEADER["Service-Worker"] != "" { url.rewrite-once = ${list([NOTHING_ELSE])} }`,
    `$SERVER["socket"] == ${quoted(frameSocket)} {`,
    `setenv.add-response-header = ${list(Object.entries(UNLOAD_HEADER))}`,
    `url.rewrite-once = ${list([[`^/${launch}/$`, `/player/${FRAME_FILE}?0`], NOTHING_ELSE])}`,
    "}",
    ...types.map(
      (type, index) =>
        `$HTTP["querystring"] == "${index}" { setenv.set-response-header = ${list([["content-type", type]])} }`,
    ),
  ].join("\n");
}
