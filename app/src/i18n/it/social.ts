import type { social as english } from '../en/social';

export const social: typeof english = {
  continueWith: 'Continua con %{name}',
  failed:
    'L’accesso con %{name} non è riuscito. Riprova o usa il tuo indirizzo email.',
  refusals: {},
};
