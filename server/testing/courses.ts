import { crc32, deflateRawSync } from "node:zlib";
import type { LessonInput } from "@/domain/schemas/authoring";
import type { LessonPlan } from "./programs";

/** `rawName`, `flags`, `method`, `sizeBytes` and `mode` override what a well-behaved tool would write. */
export type ZipEntry = {
  content: string | Buffer;
  rawName?: Buffer;
  flags?: number;
  method?: number;
  sizeBytes?: number;
  mode?: number;
};
export type ZipMembers = Record<string, string | Buffer | ZipEntry>;

const UTF8_NAMES = 0x800;
const DEFLATE = 8;

function numbers(...fields: [bytes: 2 | 4, value: number][]): Buffer {
  return Buffer.concat(
    fields.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );
}

/** Names are written as given, which a ZIP library would refuse for the unsafe ones. */
export function zipOf(members: ZipMembers): Buffer {
  const [bodies, listing]: [Buffer[], Buffer[]] = [[], []];
  let offset = 0;
  for (const [path, given] of Object.entries(members)) {
    const entry: ZipEntry = typeof given === "string" || Buffer.isBuffer(given) ? { content: given } : given;
    const content = Buffer.from(entry.content);
    const { rawName: name = Buffer.from(path), flags = UTF8_NAMES, method = DEFLATE, mode = 0o100644 } = entry;
    const packed = method === DEFLATE ? deflateRawSync(content) : content;
    const described = Buffer.concat([
      numbers([2, 20], [2, flags], [2, method], [2, 0], [2, 0x21], [4, crc32(content)], [4, packed.length]),
      numbers([4, entry.sizeBytes ?? content.length], [2, name.length], [2, 0]),
    ]);
    const place = numbers([2, 0], [2, 0], [2, 0], [4, mode * 0x10000], [4, offset]);
    listing.push(numbers([4, 0x02014b50], [2, 0x314]), described, place, name);
    const body = Buffer.concat([numbers([4, 0x04034b50]), described, name, packed]);
    bodies.push(body);
    offset += body.length;
  }
  const directory = Buffer.concat(listing);
  const count = bodies.length;
  const end = numbers([4, 0x06054b50], [4, 0], [2, count], [2, count], [4, directory.length], [4, offset], [2, 0]);
  return Buffer.concat([...bodies, directory, end]);
}

/** `extra` is XML inside the item, such as its mastery score. */
export type ScormItem = { id?: string; title?: string; href: string; asset?: boolean; extra?: string };

export function scormManifest(version: "1.2" | "2004", items: ScormItem[] = [{ href: "index.html" }]): string {
  const [adlcp, typeAttribute, schemaVersion] =
    version === "1.2" ? ["adlcp_rootv1p2", "scormtype", "1.2"] : ["adlcp_v1p3", "scormType", "2004 4th Edition"];
  const listed = items.map(
    ({ id, title, extra = "" }, index) =>
      `<item identifier="${id ?? `item-${index + 1}`}" identifierref="resource-${index}">
        <title>${title ?? `Part ${index + 1}`}</title>${extra}
      </item>`,
  );
  const resources = items.map(
    ({ href, asset }, index) =>
      `<resource identifier="resource-${index}" type="webcontent" adlcp:${typeAttribute}="${asset ? "asset" : "sco"}" href="${href}"/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<manifest identifier="course" xmlns:adlcp="http://www.adlnet.org/xsd/${adlcp}" xmlns:imsss="http://www.imsglobal.org/xsd/imsss">
  <metadata><schema>ADL SCORM</schema><schemaversion>${schemaVersion}</schemaversion></metadata>
  <organizations default="main">
    <organization identifier="main">
      <title>Course</title>
      ${listed.join("\n      ")}
    </organization>
  </organizations>
  <resources>
    ${resources.join("\n    ")}
  </resources>
</manifest>
`;
}

/** A SCORM package. Without `items`, its one SCO is index.html. */
export function scormZip(version: "1.2" | "2004", members: ZipMembers, items?: ScormItem[]): Buffer {
  return zipOf({ "imsmanifest.xml": scormManifest(version, items), ...members });
}

export function courseLesson(zip: Buffer, input: Partial<LessonInput> = {}): LessonPlan {
  return async (admin) => {
    const { path } = await admin.upload(zip, "course.zip");
    return { type: "simulation", title: "Course lesson", mediaPath: path, ...input };
  };
}
