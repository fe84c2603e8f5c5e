export const certificate = {
  heading: "Certificate of attendance",
} as const;
