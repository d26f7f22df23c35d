const en = {
  openNow: 'Open now',
  showList: 'List',
  showListWithCount: 'List · {{count}}',
  showMap: 'Map',
  recenter: 'Go to my location',
  directionsTo: 'Directions to {{name}}',
  order: {distance: 'Nearest first', name: 'City centre · A to Z'},
  radius: {
    title: 'How far would you go?',
    value: '{{radiusKm}} km',
    hints: {
      walk: 'Within a short walk',
      tram: 'A few stops away',
      car: 'Across the city',
    },
  },
  categories: {
    cafe: 'Cafés',
    restaurant: 'Restaurants',
    bakery: 'Bakeries',
    fast_food: 'Fast food',
    bar: 'Bars',
    shop: 'Shops',
    beauty: 'Beauty',
    culture: 'Culture',
    sport: 'Sport',
    services: 'Services',
    museum: 'Museums',
    park: 'Parks',
    historic: 'Historic sites',
  },
  map: {
    label: 'Map of nearby venues',
    cluster: '{{count}} places, zoom in',
    sameAddress: 'At this address',
  },
  card: {
    menu: 'Menu',
    details: 'Details',
    stamps: '{{stampCount}} of {{stampsNeeded}} stamps · {{reward}}',
  },
  location: {
    undetermined: {
      message:
        'Showing the city centre. Share your location to see what’s near you.',
      action: 'Use my location',
    },
    denied: {
      message: 'Location is off, so we’re showing the city centre.',
      action: 'Open settings',
    },
    unavailable: {
      message: 'We couldn’t find you, so we’re showing the city centre.',
      action: 'Try again',
    },
  },
  empty: {
    title: 'Nothing within {{radiusKm}} km',
    filtered: 'Nothing around here matches your filters.',
    clearFilters: 'Clear filters',
    narrow: 'There may be more a little further out.',
    widen: 'Look within {{radiusKm}} km',
    unlisted: 'No venue in this area has joined Damga yet.',
    farTitle: 'You’re out of town',
    farMessage:
      'Damga covers {{city}}. You can still look around before you go.',
    showCenter: 'Show the city centre',
  },
};

const tr: typeof en = {
  openNow: 'Şu an açık',
  showList: 'Liste',
  showListWithCount: 'Liste · {{count}}',
  showMap: 'Harita',
  recenter: 'Konumuma git',
  directionsTo: 'Yol tarifi: {{name}}',
  order: {distance: 'Yakından uzağa', name: 'Merkez · A’dan Z’ye'},
  radius: {
    title: 'Ne kadar uzağa gidersin?',
    value: '{{radiusKm}} km',
    hints: {
      walk: 'Yürüme mesafesinde',
      tram: 'Birkaç durak ötede',
      car: 'Şehrin dört bir yanı',
    },
  },
  categories: {
    cafe: 'Kafeler',
    restaurant: 'Restoranlar',
    bakery: 'Fırın ve pastaneler',
    fast_food: 'Büfe ve fast food',
    bar: 'Barlar',
    shop: 'Mağazalar',
    beauty: 'Güzellik ve bakım',
    culture: 'Kültür ve sanat',
    sport: 'Spor',
    services: 'Hizmetler',
    museum: 'Müzeler',
    park: 'Parklar',
    historic: 'Tarihî yerler',
  },
  map: {
    label: 'Yakındaki mekânların haritası',
    cluster: '{{count}} yer, yakınlaştır',
    sameAddress: 'Bu adrestekiler',
  },
  card: {
    menu: 'Menü',
    details: 'Ayrıntılar',
    stamps: '{{stampCount}}/{{stampsNeeded}} damga · {{reward}}',
  },
  location: {
    undetermined: {
      message:
        'Şehir merkezini gösteriyoruz. Yakınındakiler için konumunu paylaş.',
      action: 'Konumumu kullan',
    },
    denied: {
      message: 'Konum izni kapalı, şehir merkezini gösteriyoruz.',
      action: 'Ayarları aç',
    },
    unavailable: {
      message: 'Konumunu bulamadık, şehir merkezini gösteriyoruz.',
      action: 'Tekrar dene',
    },
  },
  empty: {
    title: '{{radiusKm}} km içinde bir yer yok',
    filtered: 'Buralarda filtrelerine uyan bir yer bulamadık.',
    clearFilters: 'Filtreleri temizle',
    narrow: 'Biraz daha uzağa bakarsan bir şeyler çıkabilir.',
    widen: '{{radiusKm}} km içinde ara',
    unlisted: 'Bu bölgeden henüz Damga’ya katılan bir mekân yok.',
    farTitle: 'Şehir dışındasın',
    farMessage: 'Damga bir {{city}} rehberi. Gelmeden önce de göz atabilirsin.',
    showCenter: 'Şehir merkezini göster',
  },
};

export const nearby = {en, tr};
