export const groundPlan = {} as const;
