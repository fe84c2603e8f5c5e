import { XMLParser } from "fast-xml-parser";
import { limits } from "@/domain/limits";
import type { Course, CourseItem, CourseStandard } from "@/domain/schemas/course";
import { refuse } from "../../http/errors";
import { encodingOf } from "../text";

/** Attributes are strings under "@name", and children are lists under their name. All names are in lower case. */
type Element = Record<string, unknown>;

const ADDRESS_CHARS = 2_000;

const localName = (name: string): string => name.toLowerCase();
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  removeNSPrefix: true,
  transformTagName: localName,
  transformAttributeName: localName,
  alwaysCreateTextNode: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function children(parent: Element | undefined, name: string): Element[] {
  const found = parent?.[name];
  return Array.isArray(found) ? found : [];
}

const child = (parent: Element | undefined, name: string): Element | undefined => children(parent, name)[0];

function valueOf(element: Element | undefined, key = "#text"): string | undefined {
  const value = element?.[key];
  return (typeof value === "string" && value.replaceAll("\0", "").trim().toWellFormed()) || undefined;
}

function numberWithin(least: number, most: number, text: string | undefined): number | undefined {
  const value = Number(text?.replace(",", "."));
  return value >= least && value <= most ? value : undefined;
}

function decode(bytes: Buffer): string {
  const declared = /^\s*<\?xml[^>]*encoding\s*=\s*["']((?!utf)[\w-]+)/i.exec(bytes.toString("latin1", 0, 200))?.[1];
  try {
    return new TextDecoder(declared ?? encodingOf(bytes), { fatal: true }).decode(bytes);
  } catch {
    throw refuse(415, "not_utf8.courseManifest");
  }
}

function parse(xml: string): Element {
  try {
    const manifest = child(parser.parse(xml), "manifest");
    if (manifest) return manifest;
  } catch {
    // Refused below, like XML that holds no manifest.
  }
  throw refuse(400, "damaged_file.courseManifest");
}

function standardOf(manifest: Element, xml: string): CourseStandard {
  const version = valueOf(child(child(manifest, "metadata"), "schemaversion")) ?? "";
  if (/2004|CAM 1\.3/i.test(version)) return "scorm2004";
  if (version === "1.2") return "scorm12";
  if (/adlcp_v1p3|:scormType/.test(xml)) return "scorm2004";
  return /adlcp_rootv1p2|:scormtype/.test(xml) ? "scorm12" : "html";
}

const itemsUnder = (parent: Element | undefined): Element[] =>
  children(parent, "item").flatMap((item) => [item, ...itemsUnder(item)]);

/** The items of the default organization that have a page. A manifest without any is started at its resources. */
function launchable(manifest: Element, resources: Element[]): Element[] {
  const list = child(manifest, "organizations");
  const all = children(list, "organization");
  const chosen = all.find((one) => valueOf(one, "@identifier") === valueOf(list, "@default")) ?? all[0];
  const items = itemsUnder(chosen).filter((item) => valueOf(item, "@identifierref"));
  if (items.length > 0) return items;
  return resources.filter((one) => valueOf(one, "@href")).map((one) => ({ "@identifierref": one["@identifier"] }));
}

/** As SCORM 2004 says to join them. */
function withParameters(href: string, parameters = ""): string {
  const added = parameters.replace(/^[?&]+/, "");
  if (added === "" || added.startsWith("#")) return href.includes("#") ? href : href + added;
  const [address = "", ...fragment] = href.split("#");
  return [address + (address.includes("?") ? "&" : "?") + added, ...fragment].join("#");
}

function runtimeSettings(item: Element, sharedRules: Map<string | undefined, Element>): Partial<CourseItem> {
  const own = child(item, "sequencing");
  const sequencing = own && { ...sharedRules.get(valueOf(own, "@idref")), ...own };
  const objective = child(child(sequencing, "objectives"), "primaryobjective");
  const passMark = valueOf(child(objective, "minnormalizedmeasure")) ?? "1";
  const threshold = child(item, "completionthreshold");
  const isOn = (element: Element | undefined, flag: string): boolean =>
    /^(true|1)$/i.test(valueOf(element, flag) ?? "");
  const measure = isOn(threshold, "@completedbymeasure")
    ? (valueOf(threshold, "@minprogressmeasure") ?? "1")
    : undefined;
  return {
    launchData: valueOf(child(item, "datafromlms")),
    masteryScore: numberWithin(0, 100, valueOf(child(item, "masteryscore"))),
    scaledPassingScore: isOn(objective, "@satisfiedbymeasure") ? numberWithin(-1, 1, passMark) : undefined,
    completionThreshold: numberWithin(0, 1, valueOf(threshold) ?? measure),
    maxTimeAllowed:
      valueOf(child(item, "maxtimeallowed")) ??
      valueOf(child(sequencing, "limitconditions"), "@attemptabsolutedurationlimit"),
    timeLimitAction: valueOf(child(item, "timelimitaction")),
  };
}

/** Reads an imsmanifest.xml. Each `href` is as the manifest spells it, and may name nothing. */
export function readScormManifest(bytes: Buffer): Course {
  const xml = decode(bytes);
  const manifest = parse(xml);
  const standard = standardOf(manifest, xml);
  const list = child(manifest, "resources");
  const resources = children(list, "resource");
  const byId = (elements: Element[], key: string): Map<string | undefined, Element> =>
    new Map(elements.map((element) => [valueOf(element, key), element]));
  const resourcesById = byId(resources, "@identifier");
  const sharedRules = byId(children(child(manifest, "sequencingcollection"), "sequencing"), "@id");
  // A manifest that types none of its resources means them to be SCOs.
  const untyped = resources.some((one) => valueOf(one, "@scormtype")) ? "asset" : "sco";

  const listed = launchable(manifest, resources);
  if (listed.length > limits.courseItems) throw refuse(413, "course_too_large.items", { max: limits.courseItems });
  const taken = new Set<string>();
  const items = listed.map((item, index): CourseItem => {
    const resource = resourcesById.get(valueOf(item, "@identifierref"));
    const page = valueOf(resource, "@href");
    const base = [manifest, list, resource].map((one) => valueOf(one, "@base")?.replace(/\/?$/, "/") ?? "").join("");
    const href = page && withParameters(base + page, valueOf(item, "@parameters"));
    if (!href || href.length > ADDRESS_CHARS) throw refuse(400, "damaged_file.courseManifest");
    // A learner's state is kept under the id, so it must be short and tell the items apart.
    let id = valueOf(item, "@identifier") ?? "";
    for (let n = index + 1; !id || id.length > limits.courseItemIdChars || taken.has(id); n += 1) id = `item-${n}`;
    taken.add(id);
    const title = (valueOf(child(item, "title")) ?? "").replace(/\s+/g, " ").slice(0, limits.titleChars).toWellFormed();
    const sco = standard !== "html" && (valueOf(resource, "@scormtype") ?? untyped).toLowerCase() === "sco";
    return { id, title, href, sco, ...runtimeSettings(item, sharedRules) };
  });
  if (items.length === 0) throw refuse(400, "damaged_file.courseManifest");
  return { standard: items.some(({ sco }) => sco) ? standard : "html", items };
}
