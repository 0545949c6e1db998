import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  lead: 'Relève les défis de ton studio, étape par étape.',
  email: 'E-mail',
  sendCode: 'Recevoir un code',
  codeTitle: 'Regarde tes e-mails',
  codeLead: 'Nous avons envoyé un code à %{email}. Il est valable 10 minutes.',
  code: 'Code à 6 chiffres',
  submit: 'Se connecter',
  sendAgain: 'Recevoir un nouveau code',
  sentAgain: 'Un nouveau code est en route.',
  privacy: 'Politique de confidentialité',
  signOut: 'Se déconnecter',
  demo: {
    accounts: 'Essaie un compte d’exemple',
    code: 'Cette démo n’envoie pas d’e-mail. Saisis %{code}.',
    studioCode: 'Le code du studio d’exemple est %{code}.',
  },
  name: {
    title: 'Comment t’appelles-tu ?',
    lead: 'Ton studio voit ce nom dans les séances et le classement.',
    label: 'Nom affiché',
  },
  studio: {
    title: 'Trouve ton studio',
    lead: 'Défis, cours et récompenses viennent de ton studio.',
  },
  join: {
    way: 'Rejoindre',
    wayHint: 'J’ai un code',
    code: 'Code du studio',
    hint: 'Demande-le à ton coach ou à l’accueil.',
    unknown: 'Aucun studio n’a ce code. Vérifie-le et réessaie.',
    submit: 'Rejoindre le studio',
  },
  create: {
    way: 'Créer',
    wayHint: 'Je gère une salle',
    name: 'Nom du studio',
    language: 'Langue par défaut',
    submit: 'Créer le studio',
  },
  issues: {
    studio_code: 'Un code de studio compte 6 lettres ou chiffres.',
  },
  refusals: {},
};
