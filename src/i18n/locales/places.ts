const en = {
  title: 'Places to visit',
  detailTitle: 'Place to visit',
  kinds: {museum: 'Museums', park: 'Parks', historic: 'Historic sites'},
  visitInfo: 'Before you go',
  hours: 'Visiting hours',
  empty: {
    title: 'No places here yet',
    message: 'Museums, parks and historic sites appear as editors add them.',
  },
};

const tr: typeof en = {
  title: 'Gezilecek yerler',
  detailTitle: 'Gezilecek yer',
  kinds: {museum: 'Müzeler', park: 'Parklar', historic: 'Tarihî yerler'},
  visitInfo: 'Gitmeden önce',
  hours: 'Ziyaret saatleri',
  empty: {
    title: 'Burada henüz bir yer yok',
    message: 'Editörler ekledikçe müzeler, parklar ve tarihî yerler görünecek.',
  },
};

export const places = {en, tr};
