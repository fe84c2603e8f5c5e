export type Flag = 0 | 1;
export type Json = string;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();
