import type { shopAdmin as english } from '../en/shopAdmin';

export const shopAdmin: typeof english = {
  items: {
    title: 'Articles de la boutique',
    hint: 'Coups de pouce, avantages, prix et stock',
    add: 'Ajouter un article',
    perks: 'Avantages',
    noPerks:
      'Un shake, un pass invité, une serviette : du concret donne envie de collectionner les étoiles.',
    inactive: 'Hors vente',
  },
  form: {
    create: 'Nouvel article',
    edit: 'Modifier l’article',
    kind: 'Type',
    title: 'Titre',
    titleExample: 'Shake protéiné',
    description: 'Description',
    priceStars: 'Prix en étoiles',
    priceHearts: 'Prix en cœurs',
    priceHint:
      'Les membres paient l’un ou l’autre prix. À 0, la monnaie n’est pas acceptée ; avec les deux à 0, l’article est gratuit.',
    starsOnly:
      'Une recharge se paie uniquement en étoiles. À 0, elle est gratuite.',
    heartCap: '%{max} au plus : personne ne peut avoir plus de cœurs.',
    stock: 'Stock',
    stockHint: 'Combien il en reste à vendre. Vide : sans limite.',
    active: 'En vente',
    activeHint: 'Désactivé, l’article est masqué aux membres.',
    delete: 'Supprimer « %{item} » ?',
    purchasesStay: 'Les membres gardent ce qu’ils ont déjà acheté.',
  },
  desk: {
    title: 'Bons à remettre',
    hint: 'Trouver un bon et le remettre',
    search: 'Nom ou code',
    open: 'En attente',
    closed: 'Traités',
    none: {
      title: 'Aucun bon ici',
      message: 'Un bon apparaît dès qu’un membre achète un avantage.',
    },
    noMatch: {
      title: 'Aucun bon trouvé',
      message: 'Vérifie le code, ou essaie une partie du nom.',
    },
    handOver: 'Remettre',
    handOverQuestion: 'Remettre « %{item} » à %{name} ?',
    handOverMessage: 'Le bon %{code} sera définitivement utilisé.',
    refund: 'Rembourser',
    refundQuestion: 'Rembourser « %{item} » à %{name} ?',
    refundMessage: 'Le prix (%{price}) et le stock sont rétablis.',
    refundHearts: 'Les cœurs au-delà de la limite sont perdus.',
    done: {
      handedOver: 'Remis à %{name}',
      refunded: 'Remboursé à %{name}',
    },
  },
  economy: {
    title: 'Bilan de la boutique',
    hint: 'Gains, dépenses et meilleures ventes',
    period: 'Les %{count} dernières semaines, hors achats remboursés',
    currency: 'Monnaie',
    earned: 'Gains',
    spent: 'Dépenses',
    held: 'En réserve',
    perWeek: 'Par semaine',
    week: 'Semaine du %{date} : gains %{earned}, dépenses %{spent}',
    sales: 'Meilleures ventes',
    gates: 'Portes à leur propre prix',
    sold: '%{count}×',
    noSales:
      'Aucune vente ces dernières semaines. Un avantage accessible en quelques séances est un bon début.',
  },
  refusals: {
    heart_price_too_high:
      'Un prix en cœurs dépasse ce qu’un membre peut avoir. Baisse-le, ou relève la limite de cœurs.',
    voucher_closed: 'Ce bon a déjà été remis ou remboursé.',
  },
};
