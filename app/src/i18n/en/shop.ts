export const shop = {
  refusals: {},
};
