import { useMemo, type ReactElement } from "react";
import { WebView } from "react-native-webview";
import { hostPage, saysComplete } from "./hostPage";
import type { SimulationFrameProps } from "./types";

export function SimulationFrame({ html, title, onComplete, onEnded }: SimulationFrameProps): ReactElement {
  const source = useMemo(() => ({ html: hostPage(html, title) }), [html, title]);
  return (
    <WebView
      source={source}
      aria-label={title}
      // The library hands every address outside this list to the phone's browser, so all are listed and refused below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("about:")}
      onMessage={({ nativeEvent }) => saysComplete(nativeEvent.data) && onComplete()}
      onContentProcessDidTerminate={onEnded}
      onRenderProcessGone={onEnded}
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      nestedScrollEnabled
    />
  );
}
