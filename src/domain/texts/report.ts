/** The headings and words of the CSV reports. */
export const report = {
  program: "Program",
  name: "Name",
  email: "Email",
  organisation: "Organisation",
  status: "Status",
  percent: "Percent complete",
  bestScore: "Best score: {{lesson}}",
  bestScores: "Best scores",
  score: "{{lesson}}: {{percent}} %",
  enrolled: "Enrollment date",
  completed: "Completion date",
  hours: "Hours",
  serial: "Certificate serial",
  statuses: { active: "In progress", completed: "Completed", revoked: "Certificate revoked" },
} as const;
