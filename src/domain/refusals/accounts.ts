export const accountRefusals = {
  unauthorized: "Sign in to go on.",
  account_deleted: "This account was deleted.",
  not_admitted: "This address has no account at this school. Try your work address, or ask the school to add you.",
  "not_admitted.contact":
    "This address has no account at this school. Try your work address, or ask to be added: {{contact}}",
  account_suspended: "This account is suspended. Ask the school to let you back in.",
  "account_suspended.contact": "This account is suspended. Ask to be let back in: {{contact}}",
  address_taken: "Another account has this address. Correct or delete that one first.",
  program_completed: "This learner has completed the program, so the enrollment stays.",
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
