import type { shopAdmin as english } from '../en/shopAdmin';

export const shopAdmin: typeof english = {
  items: {
    title: 'Articoli dello shop',
    hint: 'Potenziamenti e premi, prezzi e scorte',
    add: 'Aggiungi un articolo',
    perks: 'Premi',
    noPerks:
      'Un frullato, un ingresso ospite, un asciugamano: qualcosa di concreto invoglia a raccogliere stelle.',
    inactive: 'Non in vendita',
  },
  form: {
    create: 'Nuovo articolo',
    edit: 'Modifica articolo',
    kind: 'Tipo',
    title: 'Titolo',
    titleExample: 'Frullato proteico',
    description: 'Descrizione',
    priceStars: 'Prezzo in stelle',
    priceHearts: 'Prezzo in cuori',
    priceHint:
      'I membri pagano uno dei due prezzi. Con 0 la valuta non è accettata; con entrambi a 0 l’articolo è gratis.',
    starsOnly: 'La ricarica si paga solo in stelle. Con 0 è gratis.',
    heartCap: 'Al massimo %{max}: nessuno può avere più cuori.',
    stock: 'Scorte',
    stockHint: 'Quanti ne restano da vendere. Vuoto: senza limite.',
    active: 'In vendita',
    activeHint: 'Se è spento, i membri non lo vedono.',
    delete: 'Eliminare «%{item}»?',
    purchasesStay: 'Ciò che i membri hanno già comprato resta loro.',
  },
  desk: {
    title: 'Consegna buoni',
    hint: 'Trova un buono e consegna il premio',
    search: 'Nome o codice',
    open: 'In attesa',
    closed: 'Conclusi',
    none: {
      title: 'Nessun buono qui',
      message: 'Un buono compare appena un membro compra un premio.',
    },
    noMatch: {
      title: 'Nessun buono trovato',
      message: 'Controlla il codice o prova con una parte del nome.',
    },
    handOver: 'Consegna',
    handOverQuestion: 'Consegnare «%{item}» a %{name}?',
    handOverMessage: 'Il buono %{code} sarà usato definitivamente.',
    refund: 'Rimborsa',
    refundQuestion: 'Rimborsare «%{item}» a %{name}?',
    refundMessage: 'Il prezzo (%{price}) e le scorte vengono ripristinati.',
    refundHearts: 'I cuori oltre il limite vanno persi.',
    done: {
      handedOver: 'Consegnato a %{name}',
      refunded: 'Rimborsato a %{name}',
    },
  },
  economy: {
    title: 'Panoramica dello shop',
    hint: 'Guadagni, spese e più venduti',
    period: 'Le ultime %{count} settimane, senza gli acquisti rimborsati',
    currency: 'Valuta',
    earned: 'Entrate',
    spent: 'Uscite',
    held: 'Saldo',
    perWeek: 'Per settimana',
    week: 'Settimana del %{date}: entrate %{earned}, uscite %{spent}',
    sales: 'I più venduti',
    gates: 'Porte al proprio prezzo',
    sold: '%{count}×',
    noSales:
      'Nessuna vendita in queste settimane. Un premio raggiungibile in pochi allenamenti è un buon inizio.',
  },
  refusals: {
    heart_price_too_high:
      'Un prezzo in cuori supera quanti un membro può averne. Abbassalo o alza il limite di cuori.',
    voucher_closed: 'Questo buono è già stato consegnato o rimborsato.',
  },
};
