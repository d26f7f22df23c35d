const en = {
  photo: 'Photo {{position}} of {{count}}',
  open: 'Open photo {{position}} of {{count}}',
  previous: 'Previous photo',
  next: 'Next photo',
};

const tr: typeof en = {
  photo: 'Fotoğraf {{position}}/{{count}}',
  open: 'Fotoğrafı aç, {{position}}/{{count}}',
  previous: 'Önceki fotoğraf',
  next: 'Sonraki fotoğraf',
};

export const gallery = {en, tr};
