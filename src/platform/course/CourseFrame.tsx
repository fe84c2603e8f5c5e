import { useMemo, useRef, type ReactElement } from "react";
import { WebView } from "react-native-webview";
import { framePage } from "./framePage";
import { CourseError, type CourseFrameProps } from "./types";

/** The same site as the course, so that it may keep cookies, but another origin. It is never requested. */
const BASE_URL = "http://127.0.0.1/";
const SILENT_MS = 1_500;

/** Carries the messages between the host's port and the app, as JSON. */
const RELAY = `<script>
var host;
function tell(message) { ReactNativeWebView.postMessage(JSON.stringify(message)); }
addEventListener("message", function (event) {
  if (host || event.source !== frames[0] || !event.ports[0]) return;
  host = event.ports[0];
  host.onmessage = function (event) { tell(event.data); };
  tell("hello");
});
addEventListener("load", function () { setTimeout(function () { if (!host) tell({ type: "failed" }); }, ${SILENT_MS}); });
</script>`;

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Android gives every frame the bridge, so a course's own text can arrive here.
    return undefined;
  }
}

export function CourseFrame({ hostUrl, title, listener }: CourseFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const source = useMemo(() => ({ html: framePage(hostUrl, RELAY), baseUrl: BASE_URL }), [hostUrl]);
  const allowed = [BASE_URL, `${new URL(hostUrl).origin}/`, "about:", "blob:", "data:"];
  const ended = (): void => listener.onProblem(new CourseError("notLoaded"));

  function hear(message: unknown): void {
    if (message !== "hello") return listener.onMessage(message);
    listener.onConnected((order) => view.current?.injectJavaScript(`host.postMessage(${JSON.stringify(order)});`));
  }

  return (
    <WebView
      ref={view}
      source={source}
      aria-label={title}
      // The library hands every address outside this list to the phone's browser, so all are listed and refused below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => allowed.some((start) => url.startsWith(start))}
      onMessage={({ nativeEvent }) => hear(parsed(nativeEvent.data))}
      onContentProcessDidTerminate={ended}
      onRenderProcessGone={ended}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
    />
  );
}
