import type { Locale } from '@gym/core/api/fields';

export interface CodeMail {
  to: string;
  code: string;
  locale: Locale;
}

// The code is the only figure in the mail, so that phones offer to fill it in.
const WORDING: Record<Locale, { subject: string; lead: string; note: string }> =
  {
    de: {
      subject: 'Dein Anmeldecode für Gym Gamification',
      lead: 'Mit diesem Code meldest du dich an:',
      note: 'Er gilt zehn Minuten und nur einmal. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    },
    en: {
      subject: 'Your sign-in code for Gym Gamification',
      lead: 'Sign in with this code:',
      note: 'It lasts ten minutes and works once. If you did not ask for it, you can ignore this email.',
    },
    fr: {
      subject: 'Ton code de connexion à Gym Gamification',
      lead: 'Connecte-toi avec ce code :',
      note: 'Il est valable dix minutes et ne sert qu’une fois. Si tu ne l’as pas demandé, tu peux ignorer cet e-mail.',
    },
    it: {
      subject: 'Il tuo codice di accesso a Gym Gamification',
      lead: 'Accedi con questo codice:',
      note: 'Vale dieci minuti e si usa una sola volta. Se non l’hai richiesto, puoi ignorare questa e-mail.',
    },
  };

export function writeCodeMail({ code, locale }: CodeMail): {
  subject: string;
  text: string;
} {
  const { subject, lead, note } = WORDING[locale];
  return { subject, text: `${lead}\n\n${code}\n\n${note}\n` };
}
