const en = {
  search: 'Search by name',
  selectedCount: '{{count}} chosen, {{limit}} at most',
  add: 'Add {{name}}',
  remove: 'Remove {{name}}',
  noText: {
    title: 'What would you like to add?',
    message: 'Type its name to find it in the city.',
  },
  noResults: {
    title: 'Nothing by that name',
    message: 'Only published content can be added. Try another word.',
  },
};

const tr: typeof en = {
  search: 'Adıyla ara',
  selectedCount: '{{count}} seçildi, en fazla {{limit}}',
  add: 'Ekle: {{name}}',
  remove: 'Çıkar: {{name}}',
  noText: {
    title: 'Ne eklemek istersin?',
    message: 'Adını yaz, şehirde bulalım.',
  },
  noResults: {
    title: 'Bu adla bir şey bulamadık',
    message: 'Yalnızca yayındaki içerikler eklenebilir. Başka bir kelime dene.',
  },
};

export const targetPicker = {en, tr};
