const en = {
  title: 'Businesses',
  detailTitle: 'Business',
  search: 'Name or address',
  add: 'Add a venue',
  publish: 'Publish the venue',
  added: 'Venue added. Open it to assign its owner.',
  appliedOn: 'applied {{date}}',
  empty: {
    pending: 'No applications waiting',
    approved: 'No venues yet',
    rejected: 'No rejected applications',
    suspended: 'No suspended businesses',
    message:
      'Owners apply from their profile. You can also add a venue yourself.',
    adverseMessage:
      'If you reject or suspend a business, you can reverse it here.',
    searchTitle: 'No match',
    searchMessage: 'Try another word or another tab.',
  },
  owners: 'Owners',
  noOwner: 'No owner yet. Editors maintain this page until one accepts.',
  assignOwner: 'Assign an owner',
  actions: {
    approve: 'Approve',
    reject: 'Reject',
    suspend: 'Suspend',
    reinstate: 'Lift the suspension',
  },
  reasonTitles: {
    rejected: 'Reject the application',
    suspended: 'Suspend the business',
  },
  commonReasons: {
    rejected: {
      address: 'The address is incomplete',
      duplicate: 'Already listed',
      outsideCity: 'Outside the city',
    },
    suspended: {
      closed: 'The business has closed',
      misleading: 'Misleading information',
    },
  },
  decided: {
    approved: '{{name}} is live',
    rejected: '{{name}} rejected',
    suspended: '{{name}} suspended',
  },
  writes: {
    add: 'New venue: {{name}}',
  },
};

const tr: typeof en = {
  title: 'İşletmeler',
  detailTitle: 'İşletme',
  search: 'Ad ya da adres',
  add: 'Mekân ekle',
  publish: 'Mekânı yayınla',
  added: 'Mekân eklendi. Sahibini sayfasından atayabilirsin.',
  appliedOn: 'Başvuru: {{date}}',
  empty: {
    pending: 'Bekleyen başvuru yok',
    approved: 'Henüz mekân yok',
    rejected: 'Reddedilen başvuru yok',
    suspended: 'Askıya alınan işletme yok',
    message:
      'İşletme sahipleri uygulamadan başvurur. İstersen sen de mekân ekleyebilirsin.',
    adverseMessage:
      'Reddettiğin ya da askıya aldığın işletmeleri buradan yayına alabilirsin.',
    searchTitle: 'Sonuç yok',
    searchMessage: 'Başka bir kelime ya da sekme dene.',
  },
  owners: 'İşletme sahipleri',
  noOwner:
    'Henüz sahibi yok. Biri daveti kabul edene kadar sayfayı editörler yönetir.',
  assignOwner: 'İşletme sahibi ata',
  actions: {
    approve: 'Onayla',
    reject: 'Reddet',
    suspend: 'Askıya al',
    reinstate: 'Yeniden yayına al',
  },
  reasonTitles: {
    rejected: 'Başvuruyu reddet',
    suspended: 'İşletmeyi askıya al',
  },
  commonReasons: {
    rejected: {
      address: 'Adres eksik',
      duplicate: 'Zaten kayıtlı',
      outsideCity: 'Şehir dışında',
    },
    suspended: {closed: 'İşletme kapanmış', misleading: 'Bilgiler yanıltıcı'},
  },
  decided: {
    approved: '{{name}} yayında',
    rejected: '{{name}} reddedildi',
    suspended: '{{name}} askıya alındı',
  },
  writes: {
    add: '“{{name}}” mekânını ekleme',
  },
};

export const adminBusinesses = {en, tr};
