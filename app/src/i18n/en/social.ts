export const social = {
  refusals: {},
};
