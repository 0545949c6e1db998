// In the texts, the key `one` is taken by plurals.
export const SCOPE_TEXTS = { one: 'single', following: 'following' } as const;
