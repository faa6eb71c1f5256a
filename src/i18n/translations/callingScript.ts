export const callingScript = {} as const;
