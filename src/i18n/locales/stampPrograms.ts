const en = {
  title: 'Stamp cards',
  create: 'New stamp card',
  emptyTitle: 'Bring your customers back',
  emptyMessage:
    'Choose a reward and how many stamps earn it. Customers collect them in their passport.',
  limit:
    'The free plan runs one stamp card at a time. Pause it to start another, or change your plan.',
  seePlans: 'See plans',
  openCards_one: 'Customer',
  openCards_other: 'Customers',
  redeemedCards_one: 'Reward earned',
  redeemedCards_other: 'Rewards earned',
  summary: '{{count}} stamps: {{reward}}',
  primary: 'Main card',
  archivedTitle: 'Archive',
  actions: {
    pause: 'Pause',
    pauseHint: 'No new stamps. Customers keep the ones they have.',
    resume: 'Resume',
    resumeHint: 'Customers carry on where they left off.',
    resumeBlocked: 'The free plan runs one card at a time.',
    makePrimary: 'Make it the main card',
    makePrimaryHint: 'It keeps running if you return to the free plan.',
    takeOverHint: 'It starts running and the other card is paused.',
    archive: 'Archive',
  },
  archive: {
    title: 'Archive “{{name}}”?',
    message_one:
      '{{count}} customer’s card stops getting stamps. Earned rewards stay valid.',
    message_other:
      '{{count}} customers’ cards stop getting stamps. Earned rewards stay valid.',
  },
  form: {
    editTitle: 'Edit stamp card',
    preview: 'How customers see it',
    name: 'Card name',
    namePlaceholder: 'Coffee card',
    reward: 'Reward',
    rewardPlaceholder: 'A free coffee',
    stampsNeeded: 'Stamps needed',
    stampsHint: 'From 3 to 20',
    stamp: 'stamp',
    termsNote:
      'Changes apply to new cards. Customers finish the card they’ve started on its own terms.',
  },
  history: {
    title: 'Stamp history',
    totalsTitle: 'By cashier · last {{count}} days',
    everyone: 'Whole team',
    stamps_one: '{{count}} stamp',
    stamps_other: '{{count}} stamps',
    undos: '{{count}} undone',
    formerMember: 'Former member',
    emptyTitle: 'No stamps yet',
    emptyMessage:
      'Each stamp will be listed here with the cashier who gave it.',
  },
  writes: {save: 'Update the stamp card “{{name}}”'},
  errors: {
    too_many_programs:
      'A business can have at most {{limit}} stamp cards. Reuse an archived one.',
  },
};

const tr: typeof en = {
  title: 'Damga kartları',
  create: 'Yeni damga kartı',
  emptyTitle: 'Müşterin yine gelsin',
  emptyMessage:
    'Ödülü ve kaç damgada verileceğini seç. Müşterilerin damgaları pasaportunda biriktirsin.',
  limit:
    'Ücretsiz pakette aynı anda tek kart yayında olur. Yenisi için bu kartı duraklat ya da paketini değiştir.',
  seePlans: 'Paketleri gör',
  openCards_one: 'Müşteri',
  openCards_other: 'Müşteri',
  redeemedCards_one: 'Kazanılan ödül',
  redeemedCards_other: 'Kazanılan ödül',
  summary: '{{count}} damga: {{reward}}',
  primary: 'Ana kart',
  archivedTitle: 'Arşiv',
  actions: {
    pause: 'Duraklat',
    pauseHint: 'Yeni damga basılmaz. Biriken damgalar silinmez.',
    resume: 'Yayına al',
    resumeHint: 'Müşteriler kaldığı yerden devam eder.',
    resumeBlocked: 'Ücretsiz pakette aynı anda tek kart yayında olur.',
    makePrimary: 'Ana kart yap',
    makePrimaryHint: 'Ücretsiz pakete dönersen bu kart yayında kalır.',
    takeOverHint: 'Bu kart yayına girer, diğeri duraklatılır.',
    archive: 'Arşivle',
  },
  archive: {
    title: '“{{name}}” arşivlensin mi?',
    message_one:
      '{{count}} müşterinin kartına artık damga basılmaz. Kazanılan ödüller geçerli kalır.',
    message_other:
      '{{count}} müşterinin kartına artık damga basılmaz. Kazanılan ödüller geçerli kalır.',
  },
  form: {
    editTitle: 'Kartı düzenle',
    preview: 'Müşterin böyle görecek',
    name: 'Kartın adı',
    namePlaceholder: 'Kahve kartı',
    reward: 'Ödül',
    rewardPlaceholder: 'Bir kahve bizden',
    stampsNeeded: 'Gereken damga',
    stampsHint: '3 ile 20 arasında',
    stamp: 'damga',
    termsNote:
      'Değişiklikler yeni kartlarda geçerli olur. Başlamış kartlar eski koşullarıyla tamamlanır.',
  },
  history: {
    title: 'Damga geçmişi',
    totalsTitle: 'Kasiyere göre · son {{count}} gün',
    everyone: 'Bütün ekip',
    stamps_one: '{{count}} damga',
    stamps_other: '{{count}} damga',
    undos: '{{count}} geri alma',
    formerMember: 'Eski üye',
    emptyTitle: 'Henüz damga basılmadı',
    emptyMessage: 'Her damga, basan kasiyerin adıyla burada listelenir.',
  },
  writes: {save: '“{{name}}” damga kartı'},
  errors: {
    too_many_programs:
      'Bir işletmenin en fazla {{limit}} damga kartı olabilir. Arşivdekilerden birini kullan.',
  },
};

export const stampPrograms = {en, tr};
