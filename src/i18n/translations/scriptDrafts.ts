export const scriptDrafts = {} as const;
