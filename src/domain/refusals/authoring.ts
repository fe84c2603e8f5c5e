export const authoringRefusals = {} as const;
