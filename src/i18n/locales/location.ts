const en = {
  fields: {
    location: 'Location on the map',
    address: 'Address',
    district: 'Neighbourhood',
  },
  searchPlaceholder: 'Street or venue',
  noMatches: 'No saved address matches. Tap the map to place the pin.',
  searchFailed: 'Address search needs a connection.',
  map: 'Map for choosing the location',
  pin: 'Chosen location',
  placeHint: 'Tap the map to place the pin.',
  dragHint: 'Drag the pin or tap the map to move it to the entrance.',
  withoutMapHint:
    'Search a nearby address, or use your location while you are there.',
  chosen: 'Location set',
  useMyLocation: 'Use my location',
  unavailable:
    'Your location isn’t available. Check the permission or search an address.',
  required: 'Choose a location.',
};

const tr: typeof en = {
  fields: {
    location: 'Haritadaki yeri',
    address: 'Açık adres',
    district: 'Semt',
  },
  searchPlaceholder: 'Sokak ya da mekân',
  noMatches:
    'Kayıtlı adreslerde bulamadık. Konumu işaretlemek için haritaya dokun.',
  searchFailed: 'Adres aramak için internet gerekiyor.',
  map: 'Konum seçme haritası',
  pin: 'Seçilen konum',
  placeHint: 'Konumu işaretlemek için haritaya dokun.',
  dragHint:
    'İşareti sürükleyerek ya da haritaya dokunarak girişin önüne getir.',
  withoutMapHint: 'Yakındaki bir adresi ara ya da oradayken konumunu kullan.',
  chosen: 'Konum seçildi',
  useMyLocation: 'Konumumu kullan',
  unavailable: 'Konumun alınamadı. İzni kontrol et ya da bir adres ara.',
  required: 'Bir konum seç.',
};

export const location = {en, tr};
