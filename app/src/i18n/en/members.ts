export const members = {
  refusals: {},
};
