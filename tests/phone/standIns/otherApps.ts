import { readFileSync } from "node:fs";
import { CONTENT_PROVIDER, pathOf } from "./fileSystem";

const GRANT_READ_URI_PERMISSION = 1;

const received = (uri, mimeType) => ({ uri, mimeType, bytes: readFileSync(pathOf(uri)) });

/** The files that the user got to see. Android's share sheet shows none: it only sends them. */
export const opened = () => (phone.android ? phone.viewed : phone.shared);

/** The native halves of expo-sharing and expo-intent-launcher, and the apps behind them. */
export const otherAppModules = {
  ExpoSharing: (phone) => ({
    shareAsync: async (uri, { mimeType }) => void phone.shared.push(received(uri, mimeType)),
  }),

  ExpoIntentLauncher(phone) {
    let pending = false;
    return {
      async startActivity(action, { data, type, flags }) {
        if (pending) throw new Error("IntentLauncher activity is already started.");
        if (!data.startsWith(CONTENT_PROVIDER)) throw new Error(`android.os.FileUriExposedException: ${data}`);
        if (action !== "android.intent.action.VIEW" || !phone.viewerTypes.includes(type)) {
          throw new Error("android.content.ActivityNotFoundException: No Activity found to handle Intent");
        }
        // Without the grant the viewer starts, and cannot read the file.
        if (flags & GRANT_READ_URI_PERMISSION)
          phone.viewed.push(received(data.replace(CONTENT_PROVIDER, "file://"), type));
        pending = true;
        await phone.backFromViewer;
        pending = false;
        return { resultCode: 0 };
      },
    };
  },
};

/** A phone with a PDF viewer, from which the user comes back at once. */
export function resetOtherApps(phone) {
  Object.assign(phone, { viewed: [], viewerTypes: ["application/pdf"], backFromViewer: undefined });
}
