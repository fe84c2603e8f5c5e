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
  areaNameChars: 80,
  addressChars: 1_000,
  allowedDomains: 500,
  logoBytes: 5 * MB,
  descriptionChars: 5_000,
  outcomes: 20,
  outcomeChars: 300,
  programModules: 1_000,
  programAssignments: 500,
  lessonBodyChars: 200_000,
  lessonAttachments: 20,
  lessonCaptions: 30,
  quizQuestions: 200,
  quizAttempts: 100,
  questionChars: 2_000,
  questionOptions: 12,
  optionChars: 500,
  explanationChars: 2_000,
  reflectionMinChars: 50,
  reflectionChars: 10_000,
  postChars: 5_000,
  uploadItems: 500,
  uploadBytes: 256_000,
  packageLessons: 1_000,
  packageBytes: 20 * GB,
  manifestBytes: 32 * MB,
  videoBytes: 4 * GB,
  captionBytes: 2 * MB,
  simulationBytes: 20 * MB,
  caseStudyAttachmentBytes: 100 * MB,
  forumAttachmentBytes: 10 * MB,
  freeSpaceMarginBytes: 200 * MB,
} as const;
