export const cueList = {} as const;
