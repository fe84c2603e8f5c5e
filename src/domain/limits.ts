/** Sizes that users read are decimal. */
export const MB = 1_000_000;
export const GB = 1_000_000_000;

/** Files are hashed, and checked on arrival, in blocks of this many bytes. */
export const BLOCK_BYTES = 1_048_576;

export const limits = {
  goals: 5,
  goalChars: 120,
  titleChars: 200,
  nameChars: 120,
  reflectionMinChars: 50,
  reflectionChars: 10_000,
  postChars: 5_000,
  uploadItems: 500,
  uploadBytes: 256_000,
  packageLessons: 1_000,
  packageBytes: 20 * GB,
  videoBytes: 4 * GB,
  simulationBytes: 20 * MB,
  caseStudyAttachmentBytes: 100 * MB,
  forumAttachmentBytes: 10 * MB,
  freeSpaceMarginBytes: 200 * MB,
} as const;
