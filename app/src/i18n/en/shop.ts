export const shop = {
  title: 'Shop',
  boosts: 'Boosts',
  perks: 'From your studio',
  empty: {
    title: 'The shelves are empty',
    message: 'Your stars and hearts keep until your studio adds something.',
  },
  currencies: {
    stars: 'Stars',
    hearts: 'Hearts',
  },
  heartsOf: '%{count} of %{max} hearts',
  kinds: {
    gateSkip: 'Gate skip',
    streakFreeze: 'Streak freeze',
    heartRefill: 'Heart refill',
    perk: 'Perk',
  },
  effects: {
    gateSkip: 'Opens your next gate now, whatever is still missing.',
    streakFreeze: 'Covers one missed day by itself, so your streak lives on.',
    heartRefill: 'Fills your hearts to the maximum.',
    perk: 'You get a voucher to show at the desk.',
  },
  free: 'Free',
  or: 'or',
  held: 'You have %{count}',
  left: '%{count} left',
  full: 'Full',
  soldOut: 'Sold out',
  buyItem: 'Buy %{item}: %{price}',
  noGate: 'There is no gate that you can skip right now.',
  earn: {
    missing: '%{amount} to go.',
    stages: {
      one: 'Finish a new stage.',
      other: 'Finish %{count} new stages.',
    },
    sessions: {
      one: 'Take a class.',
      other: 'Take %{count} classes.',
    },
    orSessions: {
      one: 'Or take a class.',
      other: 'Or take %{count} classes.',
    },
    ask: 'Ask your studio how to get them.',
  },
  checkout: {
    chooseGate: 'Which gate?',
    balance: 'You have',
    price: 'Price',
    after: 'Afterwards',
    buy: 'Buy for %{price}',
    take: 'Get it for free',
    noAnswer:
      'The server didn’t answer. Try again: you won’t be charged twice.',
  },
  receipt: {
    gateSkip: 'The gate is open',
    streakFreeze: 'One missed day is covered',
    heartRefill: 'Your hearts are full',
    perk: 'It’s yours',
    repeated: 'Your earlier try had gone through, so you paid only once.',
    balance: 'Your balance',
    toMap: 'Go to the map',
  },
  gate: {
    stages: 'All earlier stages',
    stagesMissing: '%{count} still to complete',
    xpMissing: '%{xp} XP to go',
    met: 'Done',
    pay: 'Or open it now',
    youHave: 'You have %{amount}',
    unlock: 'Unlock for %{price}',
    unlockFree: 'Unlock for free',
    opened: 'Gate unlocked. You have %{amount} left.',
    toShop: 'Go to Shop',
    mustEarn: 'This gate can’t be bought. It opens once you have earned it.',
    earlierFirst:
      'You can pay for this gate once the gates before it are open.',
  },
  rescue: {
    title: 'Save your %{count}-day streak',
    message: {
      one: 'One streak freeze closes the gap, if you buy it before you train again.',
      other:
        '%{count} streak freezes close the gap, if you buy them before you train again.',
    },
    buy: 'Save it: %{price}',
    confirm: 'Afterwards you have %{stars} and %{hearts}.',
    saved: 'Streak saved. Train today to keep it going.',
    tooDear:
      'That takes %{price}, more than you have. Train today to start a new streak.',
  },
  wallet: {
    title: 'Wallet',
    hint: 'Vouchers and history',
    waiting: {
      one: '%{count} voucher to show at the desk',
      other: '%{count} vouchers to show at the desk',
    },
    vouchers: 'Vouchers',
    history: 'History',
    earlier: 'Earlier vouchers',
    none: {
      title: 'No vouchers to show',
      message:
        'Buy a perk in the shop, and its voucher waits here, also offline.',
    },
    unsent: 'Your latest exercises appear here once they have synced.',
  },
  voucher: {
    show: 'Show this code at the desk',
    code: 'Code %{code}',
    open: 'Bought %{date}',
    handedOver: 'Handed over %{date}',
    refunded: 'Refunded %{date}',
  },
  ledger: {
    empty: {
      title: 'Nothing earned yet',
      message:
        'Every XP, star and heart is listed here, from the first exercise on.',
    },
    reasons: {
      exercise: 'Exercise',
      stage: 'Stage completed',
      session: 'Class',
      streak: 'Streak bonus',
      purchase: 'Purchase',
      refund: 'Refund',
      adjustment: 'Adjusted by the studio',
      sessionReversal: 'Marked absent',
      heartCap: 'Heart limit lowered',
    },
  },
  refusals: {
    item_unavailable: 'This is no longer on offer.',
    already_unlocked: 'This gate is already open.',
    price_changed:
      'The price has changed, and nothing was charged. Check the new one.',
    insufficient_stars: 'Not enough stars',
    insufficient_hearts: 'Not enough hearts',
    gate_not_skippable: 'This gate can’t be bought now.',
    hearts_full: 'Your hearts are already full.',
    sold_out: 'Someone just took the last one.',
  },
};
