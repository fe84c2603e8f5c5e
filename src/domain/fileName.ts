/** File systems allow 255 bytes, and a character takes up to four. */
const STEM_CHARS = 60;

/**
 * The name under which a file leaves the app: its display name, made safe for any file system, and always
 * ending in the true extension of `path`, so that an image called "notes.html" never opens as a page.
 * It holds no sign that `java.net.URI` refuses, since expo-file-system hands some of them to Android unescaped.
 */
export function outgoingFileName({ name, path }: { name: string; path: string }): string {
  const extension = /\.\w+$/.exec(path)?.[0] ?? "";
  const bare = extension && name.toLowerCase().endsWith(extension) ? name.slice(0, -extension.length) : name;
  const safe = bare
    .replace(/[[{]/g, "(")
    .replace(/[\]}]/g, ")")
    .replace(/[\s\p{Cc}\p{Cf}/\\:*?"<>|#%^`]+/gu, " ")
    .replace(/^[. ]+/, "");
  return (Array.from(safe).slice(0, STEM_CHARS).join("").trim() || "file") + extension;
}
