import type { media as english } from '../en/media';

export const media: typeof english = {
  label: 'Video',
  add: 'Aggiungi un video',
  replace: 'Sostituisci il video',
  remove: 'Rimuovi il video',
  cancel: 'Annulla il caricamento',
  hint: 'Si ripete senza audio: bastano poche ripetizioni pulite. Fino a %{minutes} minuti e %{megabytes}\u00a0MB.',
  uploading: 'Caricamento: %{percent}%',
  stay: 'Resta su questa schermata fino alla fine.',
  converting: 'Preparazione del video',
  convertingHint: 'Puoi già salvare. I membri lo vedranno appena è pronto.',
  notAVideo:
    'Questo file non è un video leggibile. Scegli un MP4, un MOV o un WebM.',
  tooLarge:
    'Il video è troppo grande. Riducilo a un massimo di %{minutes} minuti e %{megabytes}\u00a0MB.',
  gone: 'Questo video non è più sul server. Sostituiscilo o rimuovilo.',
  refusals: {
    video_processing: 'Il video è ancora in preparazione.',
    video_failed:
      'Non è stato possibile convertire il video, quindi i membri non lo vedono. Sostituiscilo con un altro o con uno più breve.',
    video_quota_reached:
      'Il tuo studio non ha spazio per questo video. Scegline uno più breve o rimuovi i video di altri esercizi.',
    disk_full: 'Il server sta finendo lo spazio. Avvisa chi lo gestisce.',
    ffmpeg_missing:
      'Per i video serve ffmpeg sul server. Installalo (apt install ffmpeg oppure brew install ffmpeg) e riprova.',
  },
};
