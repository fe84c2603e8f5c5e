/** Courses are made where case and the form of an accent do not matter, and their links rely on that. */
export function foldPath(path: string): string {
  return path.toLowerCase().normalize("NFC");
}

/** A "%" that starts no valid escape stands for itself, as in "100%.png". */
function decodePath(path: string): string {
  return path.replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** With forward slashes, and without empty, "." and ".." segments. */
function plainPath(path: string): string {
  const kept: string[] = [];
  for (const segment of path.split(/[/\\]/)) {
    if (segment === "..") kept.pop();
    else if (segment !== "" && segment !== ".") kept.push(segment);
  }
  return kept.join("/");
}

export function encodePath(name: string): string {
  return name.split("/").map(encodeURIComponent).join("/");
}

/**
 * Finds the member that an address means. The address is relative to the course's root, as a browser sends it, and may
 * have a query. An exact name wins over one that differs in case, and a folder means its index page.
 */
export function memberFinder<Member extends { name: string }>(
  members: readonly Member[],
): (address: string) => Member | undefined {
  const exact = new Map(members.map((member) => [member.name, member]));
  const folded = new Map([...members].reverse().map((member) => [foldPath(member.name), member]));
  const named = (path: string): Member | undefined =>
    exact.get(plainPath(path)) ?? folded.get(foldPath(plainPath(path)));
  return (address) => {
    const sent = address.replace(/[?#].*/s, "");
    const path = decodePath(sent);
    return named(path) ?? named(sent) ?? named(`${path}/index.html`) ?? named(`${path}/index.htm`);
  };
}

/** A member's media path is its ZIP's with an ending, so whoever may read the one may read the other. */
export function memberPath(zipPath: string, position: number, name: string): string {
  const ext = /\.([a-z0-9]{1,8})$/.exec(name.toLowerCase())?.[1] ?? "bin";
  // A device keeps these two endings for its own files: its manifests, and what is still arriving.
  return `${zipPath}.${position}.${ext.replace(/^json$/, "jsn").replace(/^part$/, "bin")}`;
}

export function splitMemberPath(path: string): { zipPath: string; position: number } | undefined {
  const [, zipPath, position] = /^(.+\.zip)\.(\d{1,6})\.[a-z0-9]+$/.exec(path) ?? [];
  return zipPath ? { zipPath, position: Number(position) } : undefined;
}

/** Pictures, sound, video and most fonts are compressed already. */
export function isCompressible(mime: string): boolean {
  return !/^(image\/(png|jpeg|gif|webp|avif)|audio\/|video\/|font\/woff|application\/(pdf|zip|gzip|mp4))/.test(mime);
}
