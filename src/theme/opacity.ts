export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
