export const sync = {
  refusals: {},
};
