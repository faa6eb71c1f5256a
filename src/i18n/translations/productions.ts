export const productions = {} as const;
