const en = {
  title: 'Passport',
  offline:
    'You’re offline. Your code still works, but the cashier needs a connection to stamp it.',
  guest: {
    title: 'All your stamp cards in one place',
    message: 'One code for the whole city, and no paper card to lose.',
    stepsTitle: 'How it works',
    showCode: 'Show your code at the till',
    collectStamps: 'Get a stamp on each visit',
    redeemReward: 'Fill the card, enjoy the reward',
  },
  code: {
    qrLabel: 'Your member QR code',
    instruction: 'Show this at the till · new code in {{seconds}} s',
    unavailable:
      'Your code needs a connection once. After that it also works offline.',
  },
  stampAdded: 'Stamp added at {{venue}}',
  cardFilled: 'Your card at {{venue}} is full.',
  rewards: {
    ready: '{{venue}} · ready',
    pending: '{{venue}} · not valid yet',
    redeem: 'Redeem',
    redeemLabel: 'Redeem {{reward}}',
    show: 'Show',
    showLabel: 'Show {{reward}}',
  },
  cards: {
    emptyTitle: 'Your first stamp is waiting',
    emptyMessage:
      'Show your code at a venue with a stamp card. The card appears here with its first stamp.',
    emptyAction: 'Find venues nearby',
    paused: 'Stamping is paused here. Your stamps are kept.',
    archived: 'This program has ended and gives no new stamps.',
  },
  interests: {
    title: 'Your interests',
    hint: 'They shape your daily picks and suggestions.',
    empty: 'Choose what you like, and your daily picks will follow.',
  },
  history: {
    title: 'Stamp history',
    emptyTitle: 'No stamps yet',
    emptyMessage: 'Every stamp and reward will be listed here.',
  },
  voucher: {
    title: 'Your reward',
    offline: 'You’re offline. Your code still works.',
    openVenue: 'Go to the venue’s page',
  },
  writes: {redeem: 'Redeem “{{reward}}”'},
  errors: {
    card_not_full: 'This card is no longer full, so it can’t be redeemed yet.',
  },
};

const tr: typeof en = {
  title: 'Pasaport',
  offline:
    'Çevrimdışısın. Kodun yine çalışır; damga basmak için kasanın internete bağlı olması gerekir.',
  guest: {
    title: 'Bütün damga kartların tek yerde',
    message: 'Her mekânda aynı kod. Kaybolan karton kartlara son.',
    stepsTitle: 'Nasıl çalışır?',
    showCode: 'Kasada kodunu göster',
    collectStamps: 'Her gelişinde damganı al',
    redeemReward: 'Kartı doldur, ödülünü kap',
  },
  code: {
    qrLabel: 'Üye QR kodun',
    instruction: 'Kasada göster · {{seconds}} sn sonra yenilenir',
    unavailable:
      'Kodun için bir kez internete bağlanman gerekiyor. Sonrasında çevrimdışı da çalışır.',
  },
  stampAdded: '{{venue}} kartına damga eklendi',
  cardFilled: '{{venue}} kartın doldu!',
  rewards: {
    ready: '{{venue}} · hazır',
    pending: '{{venue}} · henüz geçerli değil',
    redeem: 'Kullan',
    redeemLabel: 'Kullan: {{reward}}',
    show: 'Göster',
    showLabel: 'Göster: {{reward}}',
  },
  cards: {
    emptyTitle: 'İlk damgan seni bekliyor',
    emptyMessage:
      'Damga kartı olan bir mekânda kodunu göster. Kartın ilk damgayla birlikte burada görünür.',
    emptyAction: 'Mekânlara göz at',
    paused: 'Bu kart şimdilik duraklatıldı. Damgaların duruyor.',
    archived: 'Bu program sona erdi; yeni damga verilmiyor.',
  },
  interests: {
    title: 'İlgi alanların',
    hint: 'Günün önerilerini bunlara göre seçeriz.',
    empty: 'Sevdiklerini seç, günün önerileri sana göre olsun.',
  },
  history: {
    title: 'Damga geçmişi',
    emptyTitle: 'Henüz damgan yok',
    emptyMessage: 'Aldığın her damga ve ödül burada listelenir.',
  },
  voucher: {
    title: 'Ödülün',
    offline: 'Çevrimdışısın. Kodun yine de geçerli.',
    openVenue: 'Mekânı gör',
  },
  writes: {redeem: '“{{reward}}” ödülünü kullan'},
  errors: {card_not_full: 'Bu kart artık dolu değil; ödül henüz kullanılamaz.'},
};

export const passport = {en, tr};
