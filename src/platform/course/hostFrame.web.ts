import { FRAME_ATTRIBUTES } from "@/domain/coursePlayer";
import { framePage, SILENT_MS } from "./framePage";

/** The server sends it without the app's policy, which allows no frame from another origin. */
const EMPTY_PAGE = "/course.html";

/** A frame that loads the host once it is in the document. `connected` resolves with null if the host does not start. */
export function createHostFrame(
  hostUrl: string,
  title: string,
): { frame: HTMLIFrameElement; connected: Promise<MessagePort | null> } {
  const frame = Object.assign(document.createElement("iframe"), { src: EMPTY_PAGE, title });
  frame.setAttribute("allow", FRAME_ATTRIBUTES.allow);
  const connected = new Promise<MessagePort | null>((resolve) => {
    function show(): void {
      const page = frame.contentDocument;
      if (!page) return resolve(null);
      page.open();
      page.write(framePage(hostUrl));
      page.close();
      const host = page.querySelector("iframe");
      host?.setAttribute("title", title);
      host?.addEventListener("load", () => setTimeout(resolve, SILENT_MS, null));
      frame.contentWindow?.addEventListener("message", ({ source, ports: [port] }) => {
        if (port && source === host?.contentWindow) resolve(port);
      });
    }
    frame.addEventListener("load", show, { once: true });
  });
  return { frame, connected };
}
