export const collaborators = {} as const;
