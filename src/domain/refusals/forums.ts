export const forumRefusals = {} as const;
