import { makeRedirectUri } from 'expo-auth-session';

/** Where the provider sends the person back to. Operators register it there. */
export function returnAddress(): string {
  return makeRedirectUri({ path: 'sign-in' });
}
