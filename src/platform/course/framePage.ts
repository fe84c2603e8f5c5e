import { FRAME_ATTRIBUTES, FRAME_PAGE_HEAD } from "@/domain/coursePlayer";

/**
 * The page around the host. A course can script the host, whose own policy cannot stop it from navigating away, but
 * the policy of the page around it can. The app's own page cannot be that: a browser keeps it with its old headers.
 */
export function framePage(hostUrl: string, script = ""): string {
  const { href, origin } = new URL(hostUrl);
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="frame-src ${origin}">
${FRAME_PAGE_HEAD}
<body>${script}<iframe src="${href}" sandbox="${FRAME_ATTRIBUTES.sandbox}" allow="${FRAME_ATTRIBUTES.allow}"></iframe>`;
}
