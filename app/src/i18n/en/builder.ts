export const builder = {
  refusals: {},
};
