export const errors = {
  offlineBanner: "Offline – showing saved content",
  noAnswer: "This needs a connection. Try again when you are back online.",
  notAllowed: "Not allowed",
  unexpected: "Something went wrong on this device. Try again.",
  unreadable: "Your saved data could not be read",
  unreadableHint: "Nothing has been removed. Unlock the device or free some space, then try again.",
  insecure: "This address cannot keep your work",
  insecureHint:
    "Browsers save downloads and progress only for addresses that begin with https://. Ask the school for its secure address.",
  appNotStored: "The app itself is not saved in this browser yet",
  appNotStoredHint: "Keep this page open and connected until this note goes, or it will not reopen offline.",
  crashed: "This screen could not be shown",
  crashedHint: "Your saved work is safe.",
  notFound: "There is no such page",
  goHome: "Go to Home",
  log: {
    share: "Share the error log",
    hint: "For the school's IT staff. It holds nothing that you wrote.",
    empty: "Nothing has gone wrong on this device.",
    failed: "The log could not be shared. Try again.",
  },
  tryAgain: "Try again",
} as const;
