export const language = {
  title: "Language",
  automatic: "Automatic",
} as const;
