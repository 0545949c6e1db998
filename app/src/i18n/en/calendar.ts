export const calendar = {
  refusals: {},
};
