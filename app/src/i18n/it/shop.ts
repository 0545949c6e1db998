import type { shop as english } from '../en/shop';

export const shop: typeof english = {
  title: 'Shop',
  boosts: 'Potenziamenti',
  perks: 'Dal tuo studio',
  empty: {
    title: 'Gli scaffali sono vuoti',
    message:
      'Stelle e cuori restano tuoi finché il tuo studio non aggiunge qualcosa.',
  },
  currencies: {
    stars: 'Stelle',
    hearts: 'Cuori',
  },
  heartsOf: 'Cuori: %{count} su %{max}',
  kinds: {
    gateSkip: 'Salta-porta',
    streakFreeze: 'Salva-serie',
    heartRefill: 'Ricarica cuori',
    perk: 'Premio',
  },
  effects: {
    gateSkip: 'Apre subito la tua prossima porta, qualunque cosa manchi.',
    streakFreeze:
      'Copre da solo un giorno saltato, così la tua serie continua.',
    heartRefill: 'Riporta i tuoi cuori al massimo.',
    perk: 'Ricevi un buono da mostrare alla reception.',
  },
  free: 'Gratis',
  or: 'o',
  held: 'Ne hai %{count}',
  left: 'Ancora %{count}',
  full: 'Al massimo',
  soldOut: 'Esaurito',
  buyItem: 'Compra %{item}: %{price}',
  noGate: 'Al momento non c’è nessuna porta da saltare.',
  earn: {
    missing: 'Ancora %{amount}.',
    stages: {
      one: 'Completa una nuova tappa.',
      other: 'Completa %{count} nuove tappe.',
    },
    sessions: {
      one: 'Partecipa a una lezione.',
      other: 'Partecipa a %{count} lezioni.',
    },
    orSessions: {
      one: 'Oppure partecipa a una lezione.',
      other: 'Oppure partecipa a %{count} lezioni.',
    },
    ask: 'Chiedi al tuo studio come ottenerne.',
  },
  checkout: {
    chooseGate: 'Quale porta?',
    balance: 'Hai',
    price: 'Prezzo',
    after: 'Dopo',
    buy: 'Compra per %{price}',
    take: 'Prendi gratis',
    noAnswer: 'Il server non ha risposto. Riprova: non pagherai due volte.',
  },
  receipt: {
    gateSkip: 'La porta è aperta',
    streakFreeze: 'Un giorno saltato è coperto',
    heartRefill: 'I tuoi cuori sono al massimo',
    perk: 'È tuo',
    repeated: 'Il primo tentativo era riuscito: hai pagato una volta sola.',
    balance: 'Il tuo saldo',
    toMap: 'Vai alla mappa',
  },
  gate: {
    stages: 'Tutte le tappe precedenti',
    stagesMissing: 'Ancora %{count} da completare',
    xpMissing: 'Ancora %{xp} XP',
    met: 'Fatto',
    pay: 'Oppure aprila subito',
    youHave: 'Hai %{amount}',
    unlock: 'Apri per %{price}',
    unlockFree: 'Apri gratis',
    opened: 'Porta aperta. Ora hai %{amount}.',
    toShop: 'Vai allo shop',
    mustEarn: 'Questa porta non si compra. Si apre quando l’hai conquistata.',
    earlierFirst:
      'Potrai pagare questa porta quando quelle precedenti saranno aperte.',
  },
  rescue: {
    title: 'Salva la tua serie di %{count} gg',
    message: {
      one: 'Un salva-serie colma il vuoto, se lo compri prima di allenarti.',
      other:
        '%{count} salva-serie colmano il vuoto, se li compri prima di allenarti.',
    },
    buy: 'Salva: %{price}',
    confirm: 'Dopo avrai %{stars} e %{hearts}.',
    saved: 'Serie salvata. Allenati oggi per continuarla.',
    tooDear:
      'Servirebbe spendere %{price}, più di quanto hai. Allenati oggi e inizia una nuova serie.',
  },
  wallet: {
    title: 'Portafoglio',
    hint: 'Buoni e movimenti',
    waiting: {
      one: '%{count} buono da mostrare alla reception',
      other: '%{count} buoni da mostrare alla reception',
    },
    vouchers: 'Buoni',
    history: 'Movimenti',
    earlier: 'Buoni precedenti',
    none: {
      title: 'Nessun buono da mostrare',
      message:
        'Compra un premio nello shop: il buono ti aspetta qui, anche offline.',
    },
    unsent: 'I tuoi ultimi esercizi compariranno qui dopo la sincronizzazione.',
  },
  voucher: {
    show: 'Mostra questo codice alla reception',
    code: 'Codice %{code}',
    open: 'Comprato: %{date}',
    handedOver: 'Consegnato: %{date}',
    refunded: 'Rimborsato: %{date}',
  },
  ledger: {
    empty: {
      title: 'Ancora nessun guadagno',
      message:
        'Dal primo esercizio, qui compaiono tutti gli XP, le stelle e i cuori.',
    },
    reasons: {
      exercise: 'Esercizio',
      stage: 'Tappa completata',
      session: 'Lezione',
      streak: 'Bonus serie',
      purchase: 'Acquisto',
      refund: 'Rimborso',
      adjustment: 'Rettifica dello studio',
      sessionReversal: 'Assenza segnata',
      heartCap: 'Limite di cuori ridotto',
    },
  },
  refusals: {
    item_unavailable: 'Non è più disponibile.',
    already_unlocked: 'Questa porta è già aperta.',
    price_changed:
      'Il prezzo è cambiato e non hai pagato nulla. Controlla quello nuovo.',
    insufficient_stars: 'Stelle insufficienti',
    insufficient_hearts: 'Cuori insufficienti',
    gate_not_skippable: 'Questa porta ora non si può comprare.',
    hearts_full: 'I tuoi cuori sono già al massimo.',
    sold_out: 'L’ultimo è appena stato preso.',
  },
};
