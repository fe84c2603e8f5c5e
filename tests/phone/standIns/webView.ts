import { createContext, runInContext } from "node:vm";

/** Android turns a page given as text into a base64 address, and shows nothing above this length. */
const LONGEST_ADDRESS = 20 * 1024 * 1024;

/** Loads the page of a mounted web view, runs its scripts and those injected, and returns the frames that they add. */
export function loadWebView(phone, webView) {
  const { html } = webView.props.source;
  const frames = [];
  if (phone.android && btoa(unescape(encodeURIComponent(html))).length > LONGEST_ADDRESS) return frames;

  const page = createContext({
    addEventListener() {},
    document: {
      createElement: () => ({
        setAttribute(name, value) {
          this[name] = value;
        },
      }),
      body: { appendChild: (frame) => frames.push(frame) },
    },
  });
  for (const [, script] of html.matchAll(/<script>(.*?)<\/script>/gs)) runInContext(script, page);
  const { Commands } = jest.requireActual("react-native-webview/lib/RNCWebViewNativeComponent");
  Commands.injectJavaScript = (_view, script) => runInContext(script, page);
  webView.props.onLoadingFinish({ nativeEvent: { url: "about:blank" } });
  return frames;
}
