const en = {
  title: 'Table codes',
  tableCount_one: '{{count}} table',
  tableCount_other: '{{count}} tables',
  offline:
    'You’re offline. Changes are sent when you’re back; printing needs a connection.',
  pending: 'Code pending',
  permanentNote:
    'Codes never change. Update your prices any time without printing again.',
  archivedNote: 'An archived table’s printed code still opens your menu.',
  tabs: {active: 'In use', archived: 'Archived'},
  empty: {
    title: 'Put your menu on every table',
    message:
      'Add your tables and print their cards. Guests scan to see your menu, with or without the app.',
  },
  print: {
    title: 'Print or share',
    cards: 'Table cards',
    cardsDetail_one: 'PDF · {{count}} A4 page, 4 cards a page',
    cardsDetail_other: 'PDF · {{count}} A4 pages, 4 cards a page',
    cardsPending: 'Ready once your changes are sent',
    priceList: 'Price list',
    priceListDetail: 'PDF with allergens, to hand to guests',
    unprintable: {
      title: 'Some characters can’t be printed',
      message:
        'The PDF covers Latin, Greek and Cyrillic letters. Other letters and emoji are left out of texts such as these:',
      action: 'Print without them',
    },
  },
  add: {
    title: 'Add tables',
    prefix: 'Name',
    prefixHint: 'Such as Table, Garden or Terrace. We add the numbers.',
    defaultPrefix: 'Table',
    count: 'How many?',
    submit: 'Create codes',
  },
  table: {
    qrLabel: 'QR code of {{label}}',
    print: 'Print this card',
    shareLink: 'Share the link',
    rename: 'Rename',
    label: 'Table name',
    labelHint: 'The code stays the same.',
    labelTaken: 'Another table has this name.',
    archive: 'Archive',
    restore: 'Restore',
    archived: '{{label}} archived',
    restored: '{{label}} is in use again',
  },
  writes: {
    create_one: 'Add {{count}} table',
    create_other: 'Add {{count}} tables',
    update: 'Update {{label}}',
  },
  errors: {
    table_label_taken:
      'You already have a table named {{table_label}}. Rename one of them.',
    table_limit_reached:
      'You can have up to {{max_count}} tables. Archive the ones you don’t use.',
    no_tables_to_print: 'Add a table first, then print its card.',
    no_prices_to_print: 'Your menu is empty. Add an item first.',
  },
};

const tr: typeof en = {
  title: 'Masa kodları',
  tableCount_one: '{{count}} masa',
  tableCount_other: '{{count}} masa',
  offline:
    'Çevrimdışısın. Değişiklikler bağlanınca gönderilir; yazdırmak için internet gerekir.',
  pending: 'Kod bekleniyor',
  permanentNote:
    'Kodlar hiç değişmez. Fiyatlarını güncellediğinde yeniden yazdırman gerekmez.',
  archivedNote: 'Arşivlenen masanın basılı kodu menünü açmaya devam eder.',
  tabs: {active: 'Kullanımda', archived: 'Arşiv'},
  empty: {
    title: 'Menün her masada olsun',
    message:
      'Masalarını ekle, kartlarını yazdır. Müşterilerin, uygulaması olmasa da kodu okutup menünü görür.',
  },
  print: {
    title: 'Yazdır ya da paylaş',
    cards: 'Masa kartları',
    cardsDetail_one: 'PDF · {{count}} sayfa A4, sayfada 4 kart',
    cardsDetail_other: 'PDF · {{count}} sayfa A4, sayfada 4 kart',
    cardsPending: 'Değişikliklerin gönderilince hazır',
    priceList: 'Fiyat listesi',
    priceListDetail: 'PDF · fiyatlar ve alerjenler',
    unprintable: {
      title: 'Bazı karakterler yazdırılamıyor',
      message:
        'PDF’te Latin, Yunan ve Kiril harfleri kullanılabilir. Şunlar gibi metinlerdeki diğer harfler ve emojiler çıkmaz:',
      action: 'Yine de yazdır',
    },
  },
  add: {
    title: 'Masa ekle',
    prefix: 'Ad',
    prefixHint: 'Masa, Bahçe ya da Teras gibi. Numaraları biz ekleriz.',
    defaultPrefix: 'Masa',
    count: 'Kaç tane?',
    submit: 'Kodları oluştur',
  },
  table: {
    qrLabel: '{{label}} için QR kod',
    print: 'Bu kartı yazdır',
    shareLink: 'Bağlantıyı paylaş',
    rename: 'Adını değiştir',
    label: 'Masa adı',
    labelHint: 'Kod aynı kalır.',
    labelTaken: 'Bu adda başka bir masa var.',
    archive: 'Arşivle',
    restore: 'Arşivden çıkar',
    archived: '{{label}} arşivlendi',
    restored: '{{label}} yeniden kullanımda',
  },
  writes: {
    create_one: '{{count}} masa ekleme',
    create_other: '{{count}} masa ekleme',
    update: '“{{label}}” değişikliği',
  },
  errors: {
    table_label_taken:
      '{{table_label}} adında bir masan zaten var. Birinin adını değiştir.',
    table_limit_reached:
      'En fazla {{max_count}} masan olabilir. Kullanmadıklarını arşivle.',
    no_tables_to_print: 'Önce bir masa ekle, sonra kartını yazdır.',
    no_prices_to_print: 'Menün boş. Önce bir ürün ekle.',
  },
};

export const tableCodes = {en, tr};
