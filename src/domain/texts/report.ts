export const report = {
  name: "Name",
} as const;
