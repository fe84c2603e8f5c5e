/** A tap this soon after another, and this near it in points, is the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 550, reach: 24 } as const;
