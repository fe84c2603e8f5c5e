export const accountRefusals = {
  unauthorized: "Sign in to go on.",
  account_deleted: "This account was deleted.",
  wrong_code: "That code is not right. Check it and try again.",
  code_expired: "This code no longer works. Ask for a new one.",
  mail_failed: "The code could not be sent. Check the address, or try again later.",
  "mail_failed.address": "The school's mail server refuses this address. Check its spelling, or use another.",
  passkey_refused: "The passkey could not be verified. Try again, or sign in with a code.",
  too_many_passkeys: "An account holds {{max}} passkeys. Remove one first.",
  passkey_exists: "This passkey has been added already.",
  unknown_passkey: "This passkey is no longer on an account here. Sign in with a code.",
  passkeys_unavailable: "Passkeys need the school's address to be a name, not a number. Sign in with a code.",
  "invalid_input.moderator": "isModerator: Only an administrator can be a moderator.",
  listed_administrator:
    "The server's ADMIN_EMAILS setting gives this person their role. Remove the address there first.",
  last_administrator: "This is the school's only administrator. Appoint another one first.",
} as const;
