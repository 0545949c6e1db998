export const social = {
  continueWith: 'Continue with %{name}',
  failed:
    'Signing in with %{name} didn’t work. Try again, or use your email address.',
  refusals: {},
};
