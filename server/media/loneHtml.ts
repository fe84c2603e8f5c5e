import { Parser } from "htmlparser2";

const LOADERS = ["script", "img", "iframe", "frame", "video", "audio", "source", "embed"];
const NAME_CHARS = 300;

/** It keeps no stack of open elements, whose cost would grow with the square of a page's unclosed tags. */
class TagParser extends Parser {
  protected override isVoidElement(): boolean {
    return true;
  }
}

function addressLoadedBy(tag: string, { src, href, rel = "" }: Record<string, string>): string | undefined {
  if (tag === "link") return /stylesheet/i.test(rel) ? href : undefined;
  return LOADERS.includes(tag) ? src : undefined;
}

/** Not an address of its own, nor a gap that a script fills in. Build tools name scripts and styles from the root. */
function isFileBeside(path: string): boolean {
  if (path.length > NAME_CHARS || /^([a-z][a-z\d+.-]*:|\/\/)|[{}$]/i.test(path)) return false;
  return (path.startsWith("/") ? /\.(m?js|css)$/i : /\.[a-z\d]{2,8}$/i).test(path);
}

/** The first file that a page loads from its own folder, and so cannot have when it is uploaded alone. */
export function fileNeededBeside(html: string): string | undefined {
  let needed: string | undefined;
  new TagParser({
    onopentag(tag, attributes) {
      const path = addressLoadedBy(tag, attributes)?.split(/[?#]/, 1)[0]?.trim();
      if (path && isFileBeside(path)) needed ??= path;
    },
  }).end(html);
  return needed;
}
