import { observable } from "@/offline/observable";
import { reportAs } from "@/offline/reportError";
import type { InstallOffer } from "./install.types";

// Only iPhones and iPads have both `standalone` and touch. It is true once the app runs from the Home Screen.
const onAppleBrowser = (navigator as { standalone?: boolean }).standalone === false && navigator.maxTouchPoints > 0;

export const installOffer = observable<InstallOffer | undefined>(onAppleBrowser ? {} : undefined);

window.addEventListener("beforeinstallprompt", (event) => {
  event.preventDefault();
  installOffer.set({
    prompt() {
      // The browser's offer works once.
      installOffer.set(undefined);
      (event as Event & { prompt(): Promise<unknown> }).prompt().catch(reportAs("installing the web app"));
    },
  });
});
window.addEventListener("appinstalled", () => installOffer.set(undefined));
