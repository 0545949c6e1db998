export const motion = { slideMs: 250, fadeMs: 280, countMs: 600 } as const;
