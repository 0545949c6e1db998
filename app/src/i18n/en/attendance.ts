export const attendance = {
  refusals: {},
};
