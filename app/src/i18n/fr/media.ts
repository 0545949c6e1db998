import type { media as english } from '../en/media';

export const media: typeof english = {
  label: 'Vidéo',
  add: 'Ajouter une vidéo',
  replace: 'Remplacer la vidéo',
  remove: 'Retirer la vidéo',
  cancel: 'Annuler l’envoi',
  hint: 'Elle tourne en boucle, sans son : quelques répétitions propres suffisent. Jusqu’à %{minutes} minutes et %{megabytes}\u00a0Mo.',
  uploading: 'Envoi : %{percent} %',
  stay: 'Reste sur cet écran jusqu’à la fin.',
  converting: 'Préparation de la vidéo',
  convertingHint:
    'Tu peux déjà enregistrer. Les membres la verront dès qu’elle sera prête.',
  notAVideo:
    'Ce fichier n’est pas une vidéo lisible. Choisis un MP4, un MOV ou un WebM.',
  tooLarge:
    'Cette vidéo est trop volumineuse. Réduis-la à %{minutes} minutes et %{megabytes}\u00a0Mo au plus.',
  gone: 'Cette vidéo n’est plus sur le serveur. Remplace-la ou retire-la.',
  refusals: {
    video_processing: 'La vidéo est encore en préparation.',
    video_failed:
      'Cette vidéo n’a pas pu être convertie : les membres ne la voient pas. Remplace-la par une autre ou par une plus courte.',
    video_quota_reached:
      'Ton studio n’a plus de place pour cette vidéo. Choisis-en une plus courte ou retire celles d’autres exercices.',
    disk_full: 'Le serveur manque de place. Préviens la personne qui le gère.',
    ffmpeg_missing:
      'Pour les vidéos, le serveur a besoin de ffmpeg. Installe-le (apt install ffmpeg ou brew install ffmpeg), puis réessaie.',
  },
};
