import type { social as english } from '../en/social';

export const social: typeof english = {
  continueWith: 'Continuer avec %{name}',
  failed:
    'La connexion avec %{name} n’a pas fonctionné. Réessaie ou utilise ton adresse e-mail.',
  refusals: {},
};
