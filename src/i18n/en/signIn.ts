export const signIn = {
  title: "Sign in",
  promise: "Training for public service, at your desk or on the train.",
  email: "E-mail",
  emailHint: "We send you a one-time code. New here? This creates your profile.",
  sendCode: "Send code",
  sentTo: "Enter the 6 digits we sent to {{email}}. They work for 10 minutes.",
  code: "Code",
  sixDigits: "Enter the 6 digits of the code.",
  submit: "Sign in",
  resend: "Resend",
  resent: "A new one is on its way.",
  otherAddress: "Change address",
} as const;
