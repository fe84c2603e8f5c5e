import type { FromHost } from "@/domain/coursePlayer";

type Page = Window & typeof globalThis;

function isComplete(message: unknown): boolean {
  try {
    return (typeof message === "string" ? JSON.parse(message) : message).type === "complete";
  } catch {
    // A course's frames send each other all sorts of things.
    return false;
  }
}

/** The address of a tapped link that the sandbox or the policy would refuse. */
function refusedLink(event: Event): string | undefined {
  const link = event.composedPath().find((node) => (node as Element).matches?.("a[href], area[href]"));
  const { href, origin, protocol, target } = (link ?? {}) as Partial<HTMLAnchorElement>;
  if (!href || event.defaultPrevented || protocol === "javascript:") return undefined;
  return origin !== location.origin || target === "_blank" ? href : undefined;
}

/**
 * Gives each page of the course, in frames of any depth, its ways to say "complete" and to close, and keeps a link to
 * elsewhere from replacing it with an error page. This is for courses that mean well. The policy is what confines them.
 */
export function watchPages(first: HTMLIFrameElement, tell: (message: FromHost) => void): void {
  const hear = (message: unknown): void => void (isComplete(message) && tell({ type: "complete" }));
  const onMessage = ({ data }: MessageEvent): void => hear(data);
  const onLoad = ({ target }: Event): void => watch((target as HTMLIFrameElement).contentWindow);

  function onClick(event: Event): void {
    const address = refusedLink(event);
    if (address === undefined) return;
    event.preventDefault();
    tell({ type: "link", address });
  }

  /** Doing this twice to a page changes nothing. */
  function watch(window: Window | null | undefined): void {
    // A frame that the policy refused holds an error page, which has another origin.
    if (!window || Object.getPrototypeOf(window) === null) return;
    const page = window as Page;
    Object.assign(page, { ReactNativeWebView: { postMessage: hear }, close: () => tell({ type: "exit" }) });
    // Common templates unregister whatever worker they find, and no policy covers WebRTC.
    if (page.ServiceWorkerRegistration) page.ServiceWorkerRegistration.prototype.unregister = async () => false;
    for (const name of ["RTCPeerConnection", "webkitRTCPeerConnection"]) Reflect.deleteProperty(page, name);
    page.addEventListener("message", onMessage);
    page.addEventListener("click", onClick);
    page.document.addEventListener("load", onLoad, true);
    for (let index = 0; index < page.length; index += 1) watch(page[index]);
  }

  // A new frame's window is kept for its first page, so that page finds all this before its own scripts run.
  watch(window);
  first.addEventListener("load", () => first.contentDocument ?? tell({ type: "left" }));
}
