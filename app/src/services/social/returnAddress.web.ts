import { maybeCompleteAuthSession } from 'expo-web-browser';

import { serverUrl } from '../api/address';

// The provider's window comes back to the sign-in screen, which loads this.
maybeCompleteAuthSession();

export function returnAddress(): string {
  return serverUrl('/app/sign-in');
}
