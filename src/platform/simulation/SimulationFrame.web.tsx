import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { hostPage, SANDBOX, saysComplete } from "./hostPage";
import type { SimulationFrameProps } from "./types";

export function SimulationFrame({ html, title, onComplete }: SimulationFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => hostPage(html, title), [html, title]);

  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow && saysComplete(data)) onComplete();
    }
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, [onComplete]);

  return <iframe ref={frame} title={title} sandbox={SANDBOX} srcDoc={page} style={{ flex: 1, border: "none" }} />;
}
