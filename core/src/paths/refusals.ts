export const PATH_REFUSALS = {
  stale_revision: 409,
  stage_locked: 409,
} as const;
