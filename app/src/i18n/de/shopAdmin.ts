import type { shopAdmin as english } from '../en/shopAdmin';

export const shopAdmin: typeof english = {
  items: {
    title: 'Shop-Artikel',
    hint: 'Booster und Prämien, Preise und Bestand',
    add: 'Prämie oder Booster anlegen',
    perks: 'Prämien',
    noPerks:
      'Ein Shake, ein Gästepass, ein Handtuch: Für etwas Echtes lohnt sich das Sternesammeln.',
    inactive: 'Nicht im Verkauf',
  },
  form: {
    create: 'Neuer Artikel',
    edit: 'Artikel bearbeiten',
    kind: 'Art',
    title: 'Titel',
    titleExample: 'Proteinshake',
    description: 'Beschreibung',
    priceStars: 'Preis in Sternen',
    priceHearts: 'Preis in Herzen',
    priceHint:
      'Mitglieder zahlen einen der beiden Preise. Bei 0 gilt die Währung nicht; sind beide 0, ist der Artikel gratis.',
    starsOnly: 'Auffüllen kostet nur Sterne. Bei 0 ist es gratis.',
    heartCap: 'Höchstens %{max}: Mehr Herzen kann niemand haben.',
    stock: 'Bestand',
    stockHint: 'Wie viele noch zu haben sind. Leer heißt unbegrenzt.',
    active: 'Im Verkauf',
    activeHint: 'Ausgeschaltet sehen Mitglieder den Artikel nicht.',
    delete: '„%{item}“ löschen?',
    purchasesStay: 'Was Mitglieder schon gekauft haben, bleibt ihnen.',
  },
  desk: {
    title: 'Gutscheine ausgeben',
    hint: 'Gutschein finden und Prämie ausgeben',
    search: 'Name oder Code',
    open: 'Offen',
    closed: 'Erledigt',
    none: {
      title: 'Hier sind keine Gutscheine',
      message:
        'Ein Gutschein erscheint, sobald ein Mitglied eine Prämie kauft.',
    },
    noMatch: {
      title: 'Kein Gutschein gefunden',
      message: 'Prüfe den Code oder versuch es mit einem Teil des Namens.',
    },
    handOver: 'Ausgeben',
    handOverQuestion: '„%{item}“ an %{name} ausgeben?',
    handOverMessage: 'Damit ist der Gutschein %{code} endgültig eingelöst.',
    refund: 'Erstatten',
    refundQuestion: '„%{item}“ an %{name} erstatten?',
    refundMessage: 'Der Preis (%{price}) und der Bestand gehen zurück.',
    refundHearts: 'Herzen über dem Limit verfallen.',
    done: {
      handedOver: 'An %{name} ausgegeben',
      refunded: 'An %{name} erstattet',
    },
  },
  economy: {
    title: 'Shop-Übersicht',
    hint: 'Verdient, ausgegeben und was gefragt ist',
    period: 'Die letzten %{count} Wochen, ohne erstattete Käufe',
    currency: 'Währung',
    earned: 'Verdient',
    spent: 'Ausgegeben',
    held: 'Guthaben',
    perWeek: 'Pro Woche',
    week: 'Woche ab %{date}: %{earned} verdient, %{spent} ausgegeben',
    sales: 'Was gefragt ist',
    gates: 'Tore zum eigenen Preis',
    sold: '%{count}×',
    noSales:
      'In diesen Wochen wurde nichts gekauft. Eine Prämie, die nach wenigen Trainings drin ist, ist ein guter Anfang.',
  },
  refusals: {
    heart_price_too_high:
      'Ein Preis in Herzen ist höher als das Herzlimit. Senke ihn oder erhöhe das Limit.',
    voucher_closed: 'Dieser Gutschein wurde schon ausgegeben oder erstattet.',
  },
};
