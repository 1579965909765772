export const playerPage = {} as const;
