import type { social as english } from '../en/social';

export const social: typeof english = {
  continueWith: 'Weiter mit %{name}',
  failed:
    'Die Anmeldung mit %{name} hat nicht geklappt. Versuch es noch mal oder nimm deine E-Mail-Adresse.',
  refusals: {},
};
