export const SESSION_REFUSALS = {
  session_full: 409,
  session_not_open: 409,
} as const;
