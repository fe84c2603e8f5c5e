import { useRef, type ReactElement } from "react";
import { WebView } from "react-native-webview";
import { CourseError, type CourseFrameProps } from "./types";

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Android gives every frame the bridge, so a course's own text can arrive here.
    return undefined;
  }
}

export function CourseFrame({ address, title, listener }: CourseFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  const { hostname, pathname } = new URL("./", address);
  const isOwn = (url: string): boolean =>
    /^(about|blob|data):/.test(url) || url.replace(/:\d+/, "").startsWith(`http://${hostname}${pathname}`);
  const ended = (): void => listener.onProblem(new CourseError("notLoaded"));

  function hear(message: unknown): void {
    if (message !== "hello") return listener.onMessage(message);
    listener.onConnected((order) => view.current?.injectJavaScript(`host.postMessage(${JSON.stringify(order)});`));
  }

  return (
    <WebView
      ref={view}
      source={{ uri: address }}
      aria-label={title}
      // The library hands every address outside this list to the phone's browser, so all are listed and refused below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => isOwn(url)}
      onMessage={({ nativeEvent }) => hear(parsed(nativeEvent.data))}
      onError={ended}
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
