export const account = {
  title: "Account",
  roles: { learner: "Learner", admin: "Administrator" },
  name: {
    change: "Change name",
    hint: "Shown in forums and on new certificates. Those already issued keep the old name.",
  },
  device: "On this device",
  downloads: "Downloads",
  downloadsHint: "Saved programs, space and sync",
  passkeys: {
    title: "Passkeys",
    support: {
      available: "Sign in with your fingerprint, face or screen lock instead of a code.",
      numericAddress:
        "Browsers allow no passkeys at a numeric address. Open the school by its name, or as localhost if it runs on this computer.",
      none: "This device cannot use passkeys here. You sign in with a code.",
    },
    signIn: "Sign in with a passkey",
    add: "Add a passkey",
    added: "Added {{date}}",
    used: "Last used {{date}}",
    unused: "Not used yet",
    remove: "Remove passkey",
    removeTitle: "Remove this passkey?",
    removeMessage: "It will no longer sign you in. You can always sign in with a code.",
    declined: {
      adding: "No passkey was added.",
      signingIn: "No passkey was used. If you have none yet, sign in with a code and add one under Account.",
    },
    duplicate: "This device already has a passkey for your account.",
    wrongAddress: "This school's passkeys work only at {{host}}. Open it there, or use a code.",
    failed: "The device could not use a passkey. Check that it has a screen lock, or use a code.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out now?",
    unsent_one:
      "{{count}} item of your work has not reached the school yet. It stays on this device, and waits until you sign in here again.",
    unsent_other:
      "{{count}} items of your work have not reached the school yet. They stay on this device, and wait until you sign in here again.",
    unknown: "Some of your work may not have reached the school yet. It stays on this device.",
    unsent_zero: "All your work has now reached the school.",
    anyway: "Sign out anyway",
    stay: "Stay signed in",
  },
  deletion: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "This removes your profile, progress, quiz results, reflections, certificates, inbox and downloads. Your forum posts stay, as “Former user”.",
    warning: "This cannot be undone",
    advice: "Save any certificate that you need outside the app first.",
    confirm: "Delete for good",
  },
  certificates: {
    title: "Certificates",
    none: "No certificates yet",
    noneHint: "Complete a program to earn one.",
    issued: "Issued {{date}}",
    serial: "Serial {{serial}}",
    download: "Download PDF",
    open: "Open PDF",
    stored: "On this device",
    notKept: "No copy could be kept for offline use. Free some space and download it again.",
    more: "Show more",
    fileName: "Certificate - {{programTitle}}",
  },
} as const;
