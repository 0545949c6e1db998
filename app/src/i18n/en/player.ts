export const player = {
  refusals: {},
};
