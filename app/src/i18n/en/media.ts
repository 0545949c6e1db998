export const media = {
  refusals: {},
};
