import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  download: 'Télécharger mes données',
  downloadHint: 'Tout ce qui est enregistré sur toi, en fichier JSON',
  delete: {
    title: 'Supprimer mes données',
    what: 'Cela supprime ton compte dans tous tes studios : progression, XP, étoiles, cœurs, badges, records, bons et présences.',
    when: 'La déconnexion est immédiate sur tous tes appareils, et tes données sont effacées sous 24 heures. Si tu te reconnectes, tu repars de zéro.',
    soleAdmin: 'Il n’y a pas d’autre admin ici. Qui doit prendre le relais ?',
    noSuccessor:
      'Ce studio restera sans admin jusqu’à ce que l’exploitant du serveur en nomme un.',
    question: 'Supprimer toutes tes données ?',
    final: 'Cette action est irréversible.',
    done: 'Tes données sont en cours de suppression.',
  },
  studio: {
    title: 'Réglages du studio',
    hint: 'Code, nom, langue et fuseau horaire',
    codeHint: 'Les nouveaux membres rejoignent le studio avec ce code.',
    newCode: 'Nouveau code',
    newCodeQuestion: 'Remplacer le code du studio ?',
    newCodeEffect:
      'L’ancien code cesse aussitôt de fonctionner. Les membres actuels restent.',
    zoneEffect:
      'Les jours de série et les cours hebdomadaires suivront le nouveau fuseau horaire.',
  },
  refusals: {},
};
