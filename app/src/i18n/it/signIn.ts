import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  lead: 'Affronta le sfide del tuo studio, tappa dopo tappa.',
  email: 'E-mail',
  sendCode: 'Inviami un codice',
  codeTitle: 'Controlla la posta',
  codeLead: 'Abbiamo inviato un codice a %{email}. È valido per 10 minuti.',
  code: 'Codice di 6 cifre',
  submit: 'Accedi',
  sendAgain: 'Invia un nuovo codice',
  sentAgain: 'Un nuovo codice è in arrivo.',
  privacy: 'Informativa sulla privacy',
  signOut: 'Esci',
  demo: {
    accounts: 'Prova un account di esempio',
    code: 'Questa demo non invia e-mail. Inserisci %{code}.',
    studioCode: 'Il codice dello studio di esempio è %{code}.',
  },
  name: {
    title: 'Come ti chiami?',
    lead: 'Il tuo studio vede questo nome nelle sessioni e in classifica.',
    label: 'Nome visualizzato',
  },
  studio: {
    title: 'Trova il tuo studio',
    lead: 'Sfide, corsi e premi arrivano dal tuo studio.',
  },
  join: {
    way: 'Entra',
    wayHint: 'Ho un codice',
    code: 'Codice dello studio',
    hint: 'Chiedilo al tuo trainer o in reception.',
    unknown: 'Nessuno studio ha questo codice. Controllalo e riprova.',
    submit: 'Entra nello studio',
  },
  create: {
    way: 'Crea',
    wayHint: 'Gestisco una palestra',
    name: 'Nome dello studio',
    language: 'Lingua predefinita',
    submit: 'Crea lo studio',
  },
  issues: {
    studio_code: 'Il codice dello studio ha 6 lettere o cifre.',
  },
  refusals: {},
};
