const en = {
  create: 'New guide',
  edit: 'Edit guide',
  saveDraft: 'Save as draft',
  unpublish: 'Unpublish',
  published: 'Published',
  draft: 'Draft',
  draftHint: 'A draft has no page yet.',
  sections: {details: 'Details', items: 'Items'},
  fields: {
    kind: 'Type',
    title: 'Title',
    subtitle: 'Short summary',
    body: 'Introduction',
    cover: 'Cover photo',
  },
  kindHints: {
    guide: 'A route with numbered stops.',
    collection: 'A list on one theme.',
  },
  items: {
    add: 'Add items',
    remove: 'Take out {{name}}',
    note: 'Your note',
    emptyTitle: 'Nothing on the list yet',
    emptyMessage:
      'Add venues, places, events and campaigns, then put them in order.',
    unavailable: 'No longer available',
    unavailableHint: 'Readers don’t see this item.',
  },
  delete: {
    title: 'Delete “{{title}}”?',
    message:
      'Its text and notes are lost. To hide it for a while, unpublish it instead.',
  },
  empty: {
    title: 'Write the city’s first guide',
    message:
      'Plan a day’s route or gather favourites on a theme. It stays a draft until you publish it.',
  },
  writes: {save: 'Save guide “{{title}}”', delete: 'Delete guide “{{title}}”'},
};

const tr: typeof en = {
  create: 'Yeni rehber',
  edit: 'Rehberi düzenle',
  saveDraft: 'Taslağı kaydet',
  unpublish: 'Taslağa al',
  published: 'Yayında',
  draft: 'Taslak',
  draftHint: 'Taslakların henüz sayfası olmaz.',
  sections: {details: 'Bilgiler', items: 'İçerik'},
  fields: {
    kind: 'Tür',
    title: 'Başlık',
    subtitle: 'Kısa özet',
    body: 'Giriş yazısı',
    cover: 'Kapak fotoğrafı',
  },
  kindHints: {
    guide: 'Durakları sırayla gezilen bir rota.',
    collection: 'Tek bir tema etrafında bir liste.',
  },
  items: {
    add: 'İçerik ekle',
    remove: 'Listeden çıkar: {{name}}',
    note: 'Notun',
    emptyTitle: 'Liste henüz boş',
    emptyMessage: 'Mekân, yer, etkinlik ve kampanya ekle, sonra sıraya koy.',
    unavailable: 'Artık yayında değil',
    unavailableHint: 'Okurlar bu içeriği görmüyor.',
  },
  delete: {
    title: '“{{title}}” silinsin mi?',
    message:
      'Yazısı ve notları kaybolur. Bir süre gizlemek istiyorsan taslağa alabilirsin.',
  },
  empty: {
    title: 'Şehrin ilk rehberini yaz',
    message:
      'Bir günlük rota çiz ya da bir temanın en iyilerini topla. Sen yayınlayana kadar taslak kalır.',
  },
  writes: {
    save: '“{{title}}” rehberi',
    delete: '“{{title}}” rehberini silme',
  },
};

export const adminGuides = {en, tr};
