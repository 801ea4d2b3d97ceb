export const championships = {} as const;
