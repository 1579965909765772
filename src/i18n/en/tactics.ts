export const tactics = {} as const;
