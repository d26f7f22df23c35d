const en = {
  title: 'Stamp',
  subtitle: '{{program}} · {{count}} today',
  rewardsOnly: 'Rewards only',
  torchOn: 'Turn on the torch',
  torchOff: 'Turn off the torch',
  typeCode: 'Type a code',
  scanNext: 'Scan next',
  ready: {
    title: 'Ready to scan',
    message: 'Scan the code in the customer’s passport, or a reward code.',
  },
  offline: 'You’re offline. Stamps and rewards need a connection.',
  noProgram: 'No stamp card is running here. Rewards can still be collected.',
  unlisted:
    'Stamping works while your business is listed. Rewards can still be collected.',
  managePrograms: 'Stamp cards',
  programPicker: 'Card to stamp',
  lastStamp: 'Last stamp: {{name}}',
  camera: {
    allow: 'Allow the camera',
    undetermined: {
      title: 'Scan with the camera',
      message: 'Damga uses the camera only to read customers’ codes.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Type the code, or allow the camera in Settings.',
    },
    unavailable: {
      title: 'The camera isn’t available',
      message: 'Type the code instead.',
    },
  },
  entry: {
    label: 'Member or reward code',
    hint: 'It’s printed under the QR code on the customer’s phone.',
    invalid: 'A member code has 12 characters and a reward code has 10.',
    submit: 'Check the code',
  },
  checking: 'Checking the code…',
  stamped: {
    title: 'Stamp added',
    visit_ordinal_one: '{{count}}st visit',
    visit_ordinal_two: '{{count}}nd visit',
    visit_ordinal_few: '{{count}}rd visit',
    visit_ordinal_other: '{{count}}th visit',
    remaining: '{{count}} more to go',
    full: 'card full, reward ready',
  },
  undone: 'Stamp undone',
  voucher: {
    collect: 'Mark as collected',
    collected: 'Reward collected',
  },
  refusals: {
    cooldown: 'Already stamped',
    cooldownMessage:
      '{{name}} can get the next stamp on this card in {{count}} min.',
    full: 'This card is full',
    fullMessage:
      '{{name}} needs to tap Redeem in the passport first. Reward: {{reward}}',
    expired: 'This code has expired',
    invalid: 'This code isn’t valid',
    foreign: 'Not a member or reward code',
    foreignMessage: 'Ask the customer to open the Passport tab in Damga.',
    collected: 'Already collected',
    collectedMessage: 'This reward was handed over on {{time}}.',
    noConnection: 'No connection',
    noConnectionMessage:
      'Check your connection and try again. Nothing is counted twice.',
    other: 'That didn’t go through',
  },
  errors: {
    member_code_expired:
      'A code lasts 60 seconds. Ask the customer to show the one now in their passport.',
    member_code_invalid:
      'Check the characters, or ask the customer to reopen their passport while online.',
    member_code_malformed:
      'A member code is 6 letters or digits, then 6 digits.',
    member_code_used:
      'This code was used at another venue. A new one appears within 30 seconds.',
    member_code_throttled: 'Too many wrong codes. Try again in a few minutes.',
    team_member_stamp: 'Team members can’t collect stamps at their own venue.',
    program_not_running: 'This stamp card isn’t running any more.',
    stamp_business_unlisted:
      'Stamping works only while your business is listed.',
    undo_window_expired: 'A stamp can be undone for 2 minutes only.',
    undo_card_redeemed: 'The customer has already redeemed this card.',
    voucher_not_found: 'This isn’t a reward code of your venue.',
  },
};

const tr: typeof en = {
  title: 'Damga bas',
  subtitle: '{{program}} · bugün\u00a0{{count}}',
  rewardsOnly: 'Yalnızca ödül teslimi',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  typeCode: 'Kodu yaz',
  scanNext: 'Sıradaki',
  ready: {
    title: 'Okutmaya hazır',
    message: 'Müşterinin pasaportundaki kodu ya da ödül kodunu okut.',
  },
  offline: 'Çevrimdışısın. Damga ve ödül için internet bağlantısı gerekiyor.',
  noProgram: 'Yayında damga kartı yok. Ödül teslim etmeye devam edebilirsin.',
  unlisted:
    'Damga basmak için işletmenin yayında olması gerekiyor. Ödül teslim edebilirsin.',
  managePrograms: 'Damga kartları',
  programPicker: 'Damga basılacak kart',
  lastStamp: 'Son damga: {{name}}',
  camera: {
    allow: 'Kameraya izin ver',
    undetermined: {
      title: 'Kodları kamerayla okut',
      message: 'Kamera yalnızca müşteri kodlarını okumak için kullanılır.',
    },
    denied: {
      title: 'Kamera izni kapalı',
      message: 'Kodu yazabilir ya da Ayarlar’dan izin verebilirsin.',
    },
    unavailable: {
      title: 'Kamera şu an kullanılamıyor',
      message: 'Kodu yazarak devam et.',
    },
  },
  entry: {
    label: 'Üye ya da ödül kodu',
    hint: 'Müşterinin telefonunda, QR kodun hemen altında yazar.',
    invalid: 'Üye kodu 12, ödül kodu 10 karakterdir.',
    submit: 'Kodu kontrol et',
  },
  checking: 'Kod kontrol ediliyor…',
  stamped: {
    title: 'Damga basıldı',
    visit_ordinal_one: '{{count}}. ziyaret',
    visit_ordinal_two: '{{count}}. ziyaret',
    visit_ordinal_few: '{{count}}. ziyaret',
    visit_ordinal_other: '{{count}}. ziyaret',
    remaining: '{{count}} damga kaldı',
    full: 'kart doldu, ödül hazır',
  },
  undone: 'Damga geri alındı',
  voucher: {
    collect: 'Teslim ettim',
    collected: 'Ödül teslim edildi',
  },
  refusals: {
    cooldown: 'Damgası az önce basılmış',
    cooldownMessage:
      '{{name}} bu karta yeni damgayı {{count}} dk sonra alabilir.',
    full: 'Bu kart dolu',
    fullMessage:
      '{{name}} önce pasaportunda Kullan’a dokunmalı. Ödülü: {{reward}}',
    expired: 'Kodun süresi dolmuş',
    invalid: 'Bu kod geçerli değil',
    foreign: 'Üye ya da ödül kodu değil',
    foreignMessage: 'Müşteriden Damga’da Pasaport sekmesini açmasını iste.',
    collected: 'Daha önce teslim edilmiş',
    collectedMessage: 'Teslim zamanı: {{time}}',
    noConnection: 'Bağlantı yok',
    noConnectionMessage:
      'Bağlantını kontrol edip tekrar dene. İşlem iki kez sayılmaz.',
    other: 'İşlem tamamlanamadı',
  },
  errors: {
    member_code_expired:
      'Kodlar 60 saniye geçerli. Müşteriden pasaportundaki güncel kodu iste.',
    member_code_invalid:
      'Karakterleri kontrol et ya da müşteriden internete bağlanıp pasaportunu yeniden açmasını iste.',
    member_code_malformed:
      'Üye kodu 6 harf ya da rakamla başlar, 6 rakamla biter.',
    member_code_used:
      'Bu kod başka bir mekânda kullanılmış. En geç 30 saniyede yenisi gelir.',
    member_code_throttled:
      'Çok fazla yanlış kod denendi. Birkaç dakika sonra tekrar dene.',
    team_member_stamp: 'Ekip üyeleri kendi mekânında damga toplayamaz.',
    program_not_running: 'Bu damga kartı artık yayında değil.',
    stamp_business_unlisted:
      'Damga basmak için işletmenin yayında olması gerekiyor.',
    undo_window_expired: 'Damga yalnızca ilk 2 dakikada geri alınabilir.',
    undo_card_redeemed: 'Müşteri bu kartın ödülünü zaten almış.',
    voucher_not_found: 'Bu kod senin mekânının bir ödülüne ait değil.',
  },
};

export const cashier = {en, tr};
