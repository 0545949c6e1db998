import type { shop as english } from '../en/shop';

export const shop: typeof english = {
  title: 'Shop',
  boosts: 'Booster',
  perks: 'Von deinem Studio',
  empty: {
    title: 'Die Regale sind leer',
    message:
      'Deine Sterne und Herzen bleiben dir, bis dein Studio etwas anbietet.',
  },
  currencies: {
    stars: 'Sterne',
    hearts: 'Herzen',
  },
  heartsOf: '%{count} von %{max} Herzen',
  kinds: {
    gateSkip: 'Tor-Abkürzung',
    streakFreeze: 'Serienschutz',
    heartRefill: 'Herzen auffüllen',
    perk: 'Prämie',
  },
  effects: {
    gateSkip: 'Öffnet dein nächstes Tor sofort, egal was noch fehlt.',
    streakFreeze:
      'Deckt automatisch einen verpassten Tag, damit deine Serie hält.',
    heartRefill: 'Füllt deine Herzen bis zum Maximum auf.',
    perk: 'Du bekommst einen Gutschein für die Theke.',
  },
  free: 'Gratis',
  or: 'oder',
  held: 'Du hast %{count}',
  left: 'Noch %{count}',
  full: 'Voll',
  soldOut: 'Ausverkauft',
  buyItem: '%{item} kaufen: %{price}',
  noGate: 'Gerade gibt es kein Tor, das du abkürzen kannst.',
  earn: {
    missing: 'Noch %{amount}.',
    stages: {
      one: 'Schaffe eine neue Etappe.',
      other: 'Schaffe %{count} neue Etappen.',
    },
    sessions: {
      one: 'Besuche einen Kurs.',
      other: 'Besuche %{count} Kurse.',
    },
    orSessions: {
      one: 'Oder besuche einen Kurs.',
      other: 'Oder besuche %{count} Kurse.',
    },
    ask: 'Frag dein Studio, wie du sie bekommst.',
  },
  checkout: {
    chooseGate: 'Welches Tor?',
    balance: 'Du hast',
    price: 'Preis',
    after: 'Danach',
    buy: 'Für %{price} kaufen',
    take: 'Gratis holen',
    noAnswer:
      'Der Server hat nicht geantwortet. Versuch es noch einmal: Du zahlst nicht doppelt.',
  },
  receipt: {
    gateSkip: 'Das Tor ist offen',
    streakFreeze: 'Ein verpasster Tag ist gedeckt',
    heartRefill: 'Deine Herzen sind voll',
    perk: 'Gehört dir',
    repeated: 'Dein erster Versuch hatte geklappt. Du hast nur einmal bezahlt.',
    balance: 'Dein Guthaben',
    toMap: 'Zur Karte',
  },
  gate: {
    stages: 'Alle Etappen davor',
    stagesMissing: 'Noch %{count} zu schaffen',
    xpMissing: 'Noch %{xp} XP',
    met: 'Erfüllt',
    pay: 'Oder öffne es jetzt',
    youHave: 'Du hast %{amount}',
    unlock: 'Für %{price} öffnen',
    unlockFree: 'Gratis öffnen',
    opened: 'Tor geöffnet. Du hast noch %{amount}.',
    toShop: 'Zum Shop',
    mustEarn:
      'Dieses Tor ist nicht käuflich. Es öffnet sich, sobald du es dir verdient hast.',
    earlierFirst:
      'Dieses Tor kannst du bezahlen, sobald die Tore davor offen sind.',
  },
  rescue: {
    title: 'Rette deine %{count}-Tage-Serie',
    message: {
      one: 'Ein Serienschutz schließt die Lücke, wenn du ihn vor dem nächsten Training kaufst.',
      other:
        '%{count}× Serienschutz schließt die Lücke, wenn du ihn vor dem nächsten Training kaufst.',
    },
    buy: 'Retten: %{price}',
    confirm: 'Danach hast du %{stars} und %{hearts}.',
    saved: 'Serie gerettet. Trainiere heute, damit sie weitergeht.',
    tooDear:
      'Das kostet %{price}, mehr als du hast. Trainiere heute und starte eine neue Serie.',
  },
  wallet: {
    title: 'Wallet',
    hint: 'Gutscheine und Verlauf',
    waiting: {
      one: '%{count} Gutschein für die Theke',
      other: '%{count} Gutscheine für die Theke',
    },
    vouchers: 'Gutscheine',
    history: 'Verlauf',
    earlier: 'Frühere Gutscheine',
    none: {
      title: 'Keine offenen Gutscheine',
      message:
        'Kauf im Shop eine Prämie. Der Gutschein wartet dann hier, auch offline.',
    },
    unsent:
      'Deine letzten Übungen erscheinen hier, sobald sie übertragen sind.',
  },
  voucher: {
    show: 'Zeig diesen Code an der Theke',
    code: 'Code %{code}',
    open: 'Gekauft: %{date}',
    handedOver: 'Ausgegeben: %{date}',
    refunded: 'Erstattet: %{date}',
  },
  ledger: {
    empty: {
      title: 'Noch nichts verdient',
      message: 'Ab der ersten Übung stehen hier alle XP, Sterne und Herzen.',
    },
    reasons: {
      exercise: 'Übung',
      stage: 'Etappe geschafft',
      session: 'Kurs',
      streak: 'Serienbonus',
      purchase: 'Kauf',
      refund: 'Erstattung',
      adjustment: 'Vom Studio angepasst',
      sessionReversal: 'Als abwesend markiert',
      heartCap: 'Herzlimit gesenkt',
    },
  },
  refusals: {
    item_unavailable: 'Das gibt es nicht mehr im Angebot.',
    already_unlocked: 'Dieses Tor ist schon offen.',
    price_changed:
      'Der Preis hat sich geändert, abgebucht wurde nichts. Sieh dir den neuen an.',
    insufficient_stars: 'Nicht genug Sterne',
    insufficient_hearts: 'Nicht genug Herzen',
    gate_not_skippable: 'Dieses Tor ist gerade nicht käuflich.',
    hearts_full: 'Deine Herzen sind schon voll.',
    sold_out: 'Das letzte Stück ist gerade weg.',
  },
};
