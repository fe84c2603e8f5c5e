import { useRef, type ReactElement } from "react";
import { WebView } from "react-native-webview";
import { HOST_PAGE, passOn, scriptsToShow } from "./hostPage";
import type { SimulationFrameProps } from "./types";

const SOURCE = { html: HOST_PAGE };

export function SimulationFrame({ html, title, onEnded, ...listener }: SimulationFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const shown = useRef(false);

  function show(): void {
    if (shown.current) return;
    shown.current = true;
    for (const script of scriptsToShow(html, title)) view.current?.injectJavaScript(script);
  }

  return (
    <WebView
      ref={view}
      source={SOURCE}
      onLoad={show}
      aria-label={title}
      // The library hands every address outside this list to the phone's browser, so all are listed and refused below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("about:")}
      onMessage={({ nativeEvent }) => passOn(nativeEvent.data, listener)}
      onContentProcessDidTerminate={onEnded}
      onRenderProcessGone={onEnded}
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      nestedScrollEnabled
    />
  );
}
