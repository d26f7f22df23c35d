const en = {
  create: 'New place',
  edit: 'Edit place',
  search: 'Name or district',
  sections: {details: 'Details', location: 'Location', visit: 'Visiting'},
  fields: {
    name: 'Name',
    kind: 'Type',
    description: 'Description',
    photos: 'Photos',
    photosHint: 'The first one is the cover.',
    visitInfoHint: 'Tickets, access and how to get there.',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message:
      'Its reviews are deleted too, and it drops out of guides. This can’t be undone.',
  },
  empty: {
    title: 'Add the city’s first place',
    message:
      'Museums, parks and historic sites appear on the map and on Discover at once.',
  },
  noResults: {
    title: 'No such place',
    message: 'Try another word, or add it as a new place.',
  },
  writes: {save: 'Save place “{{name}}”', delete: 'Delete place “{{name}}”'},
};

const tr: typeof en = {
  create: 'Yeni yer',
  edit: 'Yeri düzenle',
  search: 'Yer ya da semt ara',
  sections: {details: 'Bilgiler', location: 'Konum', visit: 'Ziyaret'},
  fields: {
    name: 'Adı',
    kind: 'Tür',
    description: 'Tanıtım',
    photos: 'Fotoğraflar',
    photosHint: 'İlk fotoğraf kapak olur.',
    visitInfoHint: 'Bilet, erişim ve ulaşım bilgileri.',
  },
  delete: {
    title: '“{{name}}” silinsin mi?',
    message:
      'Yorumlarıyla birlikte silinir ve rehberlerden çıkarılır. Bu işlem geri alınamaz.',
  },
  empty: {
    title: 'İlk gezilecek yeri ekle',
    message:
      'Müzeler, parklar ve tarihî yerler haritada ve Keşfet’te hemen görünür.',
  },
  noResults: {
    title: 'Böyle bir yer bulamadık',
    message: 'Başka bir kelime dene ya da yeni yer olarak ekle.',
  },
  writes: {save: '“{{name}}” bilgileri', delete: '“{{name}}” kaydını silme'},
};

export const adminPlaces = {en, tr};
