import { getSignInOptions } from '@gym/core/accounts/api';
import { lazy, type ReactElement, Suspense } from 'react';

import { useCall } from '../../services/api/useCall';
import { loadSharedCode } from '../../services/launch/sharedCode';

// Most servers have no provider, and so never load the OpenID client.
const ProviderButton = lazy(async () => {
  await loadSharedCode();
  return { default: (await import('./social/ProviderButton')).ProviderButton };
});

export function SocialButtons(): ReactElement {
  const providers = useCall(getSignInOptions, {}).data?.providers;
  return (
    <Suspense>
      {providers?.map((provider) => (
        <ProviderButton key={provider.id} {...provider} />
      ))}
    </Suspense>
  );
}
