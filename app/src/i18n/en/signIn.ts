export const signIn = {
  refusals: {},
};
