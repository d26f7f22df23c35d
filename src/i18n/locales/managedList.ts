const en = {
  periods: {current: 'Current', past: 'Past'},
  actionsOf: 'Options for {{name}}',
  unsent: 'Waiting to be sent',
  duplicate: 'Duplicate',
  openPage: 'See its page',
  photo: 'Photo',
  preview: 'Preview',
  previewStep: 'This is how it will look',
  unlisted:
    'Your business isn’t listed right now. What you prepare here shows once an editor approves it.',
  missing: {
    title: 'This is no longer on the list',
    message:
      'It may have ended or been removed. Go back to see the current list.',
  },
};

const tr: typeof en = {
  periods: {current: 'Güncel', past: 'Geçmiş'},
  actionsOf: 'Seçenekler: {{name}}',
  unsent: 'Gönderilmeyi bekliyor',
  duplicate: 'Kopyasını oluştur',
  openPage: 'Sayfasını gör',
  photo: 'Fotoğraf',
  preview: 'Önizleme',
  previewStep: 'Böyle görünecek',
  unlisted:
    'İşletmen şu an yayında değil. Burada hazırladıkların editör onayından sonra görünür.',
  missing: {
    title: 'Bu kayıt artık listede yok',
    message:
      'Süresi dolmuş ya da kaldırılmış olabilir. Güncel liste için geri dön.',
  },
};

export const managedList = {en, tr};
