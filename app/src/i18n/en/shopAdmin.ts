export const shopAdmin = {
  refusals: {},
};
