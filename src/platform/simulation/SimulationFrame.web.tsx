import { useEffect, useRef, type ReactElement } from "react";
import { HOST_PAGE, passOn, scriptsToShow } from "./hostPage";
import type { SimulationFrameProps } from "./types";

/**
 * An empty page that the server sends without the app's script policy, which the simulation would otherwise inherit.
 * This outer frame holds only the app's own code. It has no sandbox, because that would bypass the service worker.
 */
const EMPTY_PAGE = "/simulation.html";

export function SimulationFrame({ html, title, ...listener }: SimulationFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const shown = useRef(false);

  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) passOn(data, listener);
    }
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  });

  function show(): void {
    const page = frame.current?.contentDocument;
    if (!page || shown.current) return;
    shown.current = true;
    page.open();
    page.write(HOST_PAGE);
    page.close();
    for (const text of scriptsToShow(html, title)) {
      page.head.appendChild(Object.assign(page.createElement("script"), { text })).remove();
    }
  }

  return <iframe ref={frame} title={title} src={EMPTY_PAGE} onLoad={show} style={{ flex: 1, border: "none" }} />;
}
