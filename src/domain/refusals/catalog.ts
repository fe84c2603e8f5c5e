export const catalogRefusals = {} as const;
