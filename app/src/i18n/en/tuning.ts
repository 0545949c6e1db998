export const tuning = {
  refusals: {},
};
