/** The names under which the two bundled weights of Inter are loaded. */
export const fonts = { regular: "Inter-Regular", semiBold: "Inter-SemiBold" } as const;
