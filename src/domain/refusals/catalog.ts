export const catalogRefusals = {
  not_published: "This program is not open for enrollment.",
  has_progress: "You can unenroll only while your progress is 0 %.",
  "too_large.progress": "These lessons hold too much work for one request. Send fewer at a time.",
} as const;
