export const reward = {
  refusals: {},
};
