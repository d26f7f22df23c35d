const en = {
  title: 'Guides and collections',
  kinds: {guide: 'Guide', collection: 'Collection'},
  filters: {guide: 'Guides', collection: 'Collections'},
  itemsTitle: {guide: 'The route', collection: 'In this collection'},
  itemCount: {
    guide_one: '{{count}} stop',
    guide_other: '{{count}} stops',
    collection_one: '{{count}} pick',
    collection_other: '{{count}} picks',
  },
  showMap: 'Show on the map',
  nextStop: 'Next',
  noMap: 'There is no map for this list',
  noItems: 'Nothing on this list is available right now.',
  empty: {
    title: 'No guides here yet',
    message: 'Routes and themed lists appear as editors publish them.',
  },
  errors: {
    guide_empty: 'Add at least one item before publishing.',
    duplicate_item: 'An item appears twice. Remove one of them.',
  },
};

const tr: typeof en = {
  title: 'Rehberler ve koleksiyonlar',
  kinds: {guide: 'Rehber', collection: 'Koleksiyon'},
  filters: {guide: 'Rehberler', collection: 'Koleksiyonlar'},
  itemsTitle: {guide: 'Rota', collection: 'Bu koleksiyonda'},
  itemCount: {
    guide_one: '{{count}} durak',
    guide_other: '{{count}} durak',
    collection_one: '{{count}} öneri',
    collection_other: '{{count}} öneri',
  },
  showMap: 'Haritada göster',
  nextStop: 'Sıradaki',
  noMap: 'Bu liste için harita yok',
  noItems: 'Bu listedekilerin hiçbiri şu an yayında değil.',
  empty: {
    title: 'Burada henüz rehber yok',
    message:
      'Editörler yayınladıkça rotalar ve koleksiyonlar burada görünecek.',
  },
  errors: {
    guide_empty: 'Yayınlamadan önce en az bir öğe ekle.',
    duplicate_item: 'Bir öğe iki kez eklenmiş. Birini kaldır.',
  },
};

export const guides = {en, tr};
