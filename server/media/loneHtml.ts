const TAG = /<!--|<([a-z]+)\b([^<>]*)>/gi;
const ATTRIBUTE = /\s(src|href|rel)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"']+))/gi;
const LOADERS = ["script", "img", "iframe", "frame", "video", "audio", "source", "embed"];
/** What these hold is not loaded as markup. */
const OPAQUE = ["script", "style", "textarea", "template", "noscript", "title"];
const NAME_CHARS = 300;

function addressLoadedBy(tag: string, attributes: string): string | undefined {
  if (tag !== "link" && !LOADERS.includes(tag)) return undefined;
  const values = new Map(
    Array.from(attributes.matchAll(ATTRIBUTE), ([, name = "", ...value]) => [name.toLowerCase(), value.join("")]),
  );
  if (tag !== "link") return values.get("src");
  return /stylesheet/i.test(values.get("rel") ?? "") ? values.get("href") : undefined;
}

/** Not an address of its own, nor a gap that a script fills in. Build tools name scripts and styles from the root. */
function isFileBeside(path: string): boolean {
  if (path.length > NAME_CHARS || /^([a-z][a-z\d+.-]+:|\/\/)|[{}$]/i.test(path)) return false;
  return (path.startsWith("/") ? /\.(m?js|css)$/i : /\.[a-z\d]{2,8}$/i).test(path);
}

/** The first file that a page loads from its own folder, and so cannot have when it is uploaded alone. */
export function fileNeededBeside(html: string): string | undefined {
  const tags = new RegExp(TAG);
  for (let match = tags.exec(html); match; match = tags.exec(html)) {
    const [, name, attributes = ""] = match;
    const tag = name?.toLowerCase();
    const path = tag && addressLoadedBy(tag, attributes)?.split(/[?#]/, 1)[0]?.trim();
    if (path && isFileBeside(path)) return path;
    if (tag && !OPAQUE.includes(tag)) continue;
    const end = new RegExp(tag ? `</${tag}` : "-->", "gi");
    end.lastIndex = tags.lastIndex;
    if (!end.test(html)) break;
    tags.lastIndex = end.lastIndex;
  }
  return undefined;
}
