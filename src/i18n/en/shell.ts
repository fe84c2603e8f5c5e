export const shell = {
  newRelease: "A new version of the app is ready",
  reload: "Reload",
  stalled: "The app has not finished loading",
  stalledHint: "You are signed in. It keeps trying, and opens as soon as the connection allows.",
  install: {
    title: "Keep this app on your device",
    why: "It opens from your home screen, and the browser is less likely to clear your downloads.",
    appleSteps:
      "Safari may clear your downloads after a week without a visit. To keep them, tap Share, then “Add to Home Screen”. Sign in again there, and download there.",
    action: "Install",
    dismiss: "Not now",
  },
} as const;
