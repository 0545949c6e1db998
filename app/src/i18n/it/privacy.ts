import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  download: 'Scarica i miei dati',
  downloadHint: 'Tutto ciò che è salvato su di te, in un file JSON',
  delete: {
    title: 'Elimina i miei dati',
    what: 'Così elimini il tuo account in tutti i tuoi studi: progressi, XP, stelle, cuori, badge, record, buoni e presenze.',
    when: 'Esci subito da tutti i dispositivi e i tuoi dati vengono cancellati entro 24 ore. Se accedi di nuovo, riparti da zero.',
    soleAdmin: 'Qui non ci sono altri admin. Chi deve subentrare?',
    noSuccessor:
      'Questo studio resterà senza admin finché il gestore del server non ne nomina uno.',
    question: 'Eliminare tutti i tuoi dati?',
    final: 'L’operazione non si può annullare.',
    done: 'I tuoi dati sono in fase di eliminazione.',
  },
  studio: {
    title: 'Impostazioni studio',
    hint: 'Codice, nome, lingua e fuso orario',
    codeHint: 'I nuovi membri entrano con questo codice.',
    newCode: 'Nuovo codice',
    newCodeQuestion: 'Sostituire il codice dello studio?',
    newCodeEffect:
      'Il vecchio codice smette subito di funzionare. Chi è già iscritto resta.',
    zoneEffect:
      'I giorni della serie e i corsi settimanali seguiranno il nuovo fuso orario.',
  },
  refusals: {},
};
