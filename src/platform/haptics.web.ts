export const haptics = { select: (): void => {}, succeed: (): void => {} };
