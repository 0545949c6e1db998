export const LIBRARY_REFUSALS = {
  name_taken: 409,
} as const;
