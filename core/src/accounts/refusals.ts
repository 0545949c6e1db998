export const ACCOUNT_REFUSALS = {
  membership_removed: 409,
  last_admin: 409,
} as const;
