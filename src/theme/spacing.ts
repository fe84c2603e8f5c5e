/** The page gutter and a card's padding are `lg`; cards stand `md` apart. */
export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export type SpacingName = keyof typeof spacing;
