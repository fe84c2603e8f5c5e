export const radius = { mark: 8, field: 12, control: 16, card: 24, round: 999 } as const;
