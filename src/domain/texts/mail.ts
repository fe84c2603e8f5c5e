export const mail = {
  codeSubject: "Your sign-in code",
  codeIntro: "Your sign-in code for {{school}} is:",
  codeValidity_one: "It works once, within {{count}} minute. If you did not ask for it, ignore this message.",
  codeValidity_other: "It works once, within {{count}} minutes. If you did not ask for it, ignore this message.",
} as const;
