export const privacy = {
  refusals: {},
};
