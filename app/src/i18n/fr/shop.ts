import type { shop as english } from '../en/shop';

export const shop: typeof english = {
  title: 'Boutique',
  boosts: 'Coups de pouce',
  perks: 'De ton studio',
  empty: {
    title: 'Les rayons sont vides',
    message:
      'Tu gardes tes étoiles et tes cœurs en attendant que ton studio ajoute un article.',
  },
  currencies: {
    stars: 'Étoiles',
    hearts: 'Cœurs',
  },
  heartsOf: 'Cœurs : %{count} sur %{max}',
  kinds: {
    gateSkip: 'Passe-porte',
    streakFreeze: 'Gel de série',
    heartRefill: 'Recharge de cœurs',
    perk: 'Avantage',
  },
  effects: {
    gateSkip: 'Ouvre ta prochaine porte tout de suite, quoi qu’il te manque.',
    streakFreeze: 'Couvre automatiquement un jour manqué pour garder ta série.',
    heartRefill: 'Remplit tes cœurs au maximum.',
    perk: 'Tu reçois un bon à montrer à l’accueil.',
  },
  free: 'Gratuit',
  or: 'ou',
  held: 'Tu en as %{count}',
  left: 'Plus que %{count}',
  full: 'Au maximum',
  soldOut: 'Épuisé',
  buyItem: 'Acheter %{item} : %{price}',
  noGate: 'Aucune porte ne peut être passée pour l’instant.',
  earn: {
    missing: 'Encore %{amount}.',
    stages: {
      one: 'Termine une nouvelle étape.',
      other: 'Termine %{count} nouvelles étapes.',
    },
    sessions: {
      one: 'Suis un cours.',
      other: 'Suis %{count} cours.',
    },
    orSessions: {
      one: 'Ou suis un cours.',
      other: 'Ou suis %{count} cours.',
    },
    ask: 'Demande à ton studio comment en obtenir.',
  },
  checkout: {
    chooseGate: 'Quelle porte ?',
    balance: 'Tu as',
    price: 'Prix',
    after: 'Ensuite',
    buy: 'Acheter pour %{price}',
    take: 'Obtenir gratuitement',
    noAnswer:
      'Le serveur n’a pas répondu. Réessaie : tu ne paieras pas deux fois.',
  },
  receipt: {
    gateSkip: 'La porte est ouverte',
    streakFreeze: 'Un jour manqué est couvert',
    heartRefill: 'Tes cœurs sont au maximum',
    perk: 'C’est à toi',
    repeated: 'Ton premier essai avait abouti : tu n’as payé qu’une fois.',
    balance: 'Ton solde',
    toMap: 'Voir la carte',
  },
  gate: {
    stages: 'Toutes les étapes précédentes',
    stagesMissing: 'Encore %{count} à terminer',
    xpMissing: 'Encore %{xp} XP',
    met: 'C’est fait',
    pay: 'Ou ouvre-la maintenant',
    youHave: 'Tu as %{amount}',
    unlock: 'Ouvrir pour %{price}',
    unlockFree: 'Ouvrir gratuitement',
    opened: 'Porte ouverte. Il te reste %{amount}.',
    toShop: 'Aller à la boutique',
    mustEarn:
      'Cette porte ne s’achète pas. Elle s’ouvre quand tu l’as méritée.',
    earlierFirst:
      'Tu pourras payer cette porte quand les précédentes seront ouvertes.',
  },
  rescue: {
    title: 'Sauve ta série de %{count} j',
    message: {
      one: 'Un gel de série comble le trou, si tu l’achètes avant de t’entraîner.',
      other:
        '%{count} gels de série comblent le trou, si tu les achètes avant de t’entraîner.',
    },
    buy: 'Sauver : %{price}',
    confirm: 'Il te restera %{stars} et %{hearts}.',
    saved: 'Série sauvée. Entraîne-toi aujourd’hui pour la prolonger.',
    tooDear:
      'Il faudrait %{price}, plus que tu n’as. Entraîne-toi aujourd’hui pour lancer une nouvelle série.',
  },
  wallet: {
    title: 'Portefeuille',
    hint: 'Bons et historique',
    waiting: {
      one: '%{count} bon à montrer à l’accueil',
      other: '%{count} bons à montrer à l’accueil',
    },
    vouchers: 'Bons',
    history: 'Historique',
    earlier: 'Anciens bons',
    none: {
      title: 'Aucun bon à montrer',
      message:
        'Achète un avantage dans la boutique : son bon t’attendra ici, même hors ligne.',
    },
    unsent: 'Tes derniers exercices apparaîtront ici après la synchronisation.',
  },
  voucher: {
    show: 'Montre ce code à l’accueil',
    code: 'Code %{code}',
    open: 'Acheté : %{date}',
    handedOver: 'Remis : %{date}',
    refunded: 'Remboursé : %{date}',
  },
  ledger: {
    empty: {
      title: 'Rien de gagné pour l’instant',
      message: 'Dès le premier exercice, chaque XP, étoile et cœur figure ici.',
    },
    reasons: {
      exercise: 'Exercice',
      stage: 'Étape terminée',
      session: 'Cours',
      streak: 'Bonus de série',
      purchase: 'Achat',
      refund: 'Remboursement',
      adjustment: 'Ajusté par le studio',
      sessionReversal: 'Absence notée',
      heartCap: 'Limite de cœurs abaissée',
    },
  },
  refusals: {
    item_unavailable: 'Ce n’est plus proposé.',
    already_unlocked: 'Cette porte est déjà ouverte.',
    price_changed:
      'Le prix a changé et rien n’a été débité. Regarde le nouveau.',
    insufficient_stars: 'Pas assez d’étoiles',
    insufficient_hearts: 'Pas assez de cœurs',
    gate_not_skippable: 'Cette porte ne peut pas être achetée maintenant.',
    hearts_full: 'Tes cœurs sont déjà au maximum.',
    sold_out: 'Le dernier vient de partir.',
  },
};
