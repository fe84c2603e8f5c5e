export const mediaRefusals = {} as const;
