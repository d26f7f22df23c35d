const en = {
  title: 'Campaigns',
  create: 'New campaign',
  edit: 'Edit campaign',
  schedule: 'Schedule',
  duplicateHint: 'Same text and photo, new dates',
  fields: {
    title: 'Title',
    titlePlaceholder: 'A croissant with every latte',
    body: 'Details',
    bodyHint: 'Say who it is for and what the conditions are.',
    start: 'Start',
    startHint:
      'Leave it empty to start now. Followers are told when it starts.',
    lastDay: 'Last day',
    lastDayHint: 'It ends by itself at the end of this day.',
  },
  limit: {
    usage: 'Free plan: {{usedCount}} of {{limit}} campaigns in use',
    title: 'The free plan runs {{limit}} campaigns at a time',
    ownerMessage: 'End one to make room, or run as many as you like with Pro.',
    staffMessage: 'End one to make room, or ask the owner about Pro.',
    openPlan: 'See the plans',
  },
  end: {
    action: 'End campaign',
    title: 'End “{{title}}”?',
    message:
      'It leaves Discover and your page at once. You can duplicate it later from Past.',
  },
  empty: {
    current: {
      title: 'Give people a reason to drop by',
      message:
        'A campaign shows on Discover and on your page, and your followers hear about it.',
    },
    past: {
      title: 'No past campaigns',
      message: 'Campaigns that end are kept here, ready to run again.',
    },
  },
  writes: {save: 'Save campaign “{{title}}”', end: 'End campaign “{{title}}”'},
};

const tr: typeof en = {
  title: 'Kampanyalar',
  create: 'Yeni kampanya',
  edit: 'Kampanyayı düzenle',
  schedule: 'Planla',
  duplicateHint: 'Aynı metin ve fotoğraf, yeni tarihler',
  fields: {
    title: 'Başlık',
    titlePlaceholder: 'Latte alana kruvasan hediye',
    body: 'Ayrıntılar',
    bodyHint: 'Kimler yararlanabilir, koşulları neler?',
    start: 'Başlangıç',
    startHint:
      'Boş bırakırsan hemen başlar. Başladığında takipçilerine haber veririz.',
    lastDay: 'Son gün',
    lastDayHint: 'Seçtiğin günün sonunda kendiliğinden biter.',
  },
  limit: {
    usage: 'Ücretsiz paket: {{usedCount}}/{{limit}} kampanya açık',
    title: 'Ücretsiz pakette aynı anda {{limit}} kampanya açık olabilir',
    ownerMessage:
      'Yer açmak için birini bitir ya da Pro ile dilediğin kadar kampanya yayınla.',
    staffMessage:
      'Yer açmak için birini bitir ya da işletme sahibinden Pro’ya geçmesini iste.',
    openPlan: 'Paketleri gör',
  },
  end: {
    action: 'Kampanyayı bitir',
    title: '“{{title}}” bitirilsin mi?',
    message:
      'Keşfet’ten ve sayfandan hemen kalkar. Sonra Geçmiş’ten kopyasını oluşturabilirsin.',
  },
  empty: {
    current: {
      title: 'Uğramaları için bir sebep ver',
      message:
        'Kampanyan Keşfet’te ve sayfanda görünür, takipçilerine de haber gider.',
    },
    past: {
      title: 'Geçmiş kampanya yok',
      message: 'Biten kampanyalar burada durur, dilersen yeniden yayınlarsın.',
    },
  },
  writes: {
    save: '“{{title}}” kampanyası',
    end: '“{{title}}” kampanyasını bitirme',
  },
};

export const campaignManager = {en, tr};
