export const live = {
  refusals: {},
};
