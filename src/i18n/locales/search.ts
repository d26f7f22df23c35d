const en = {
  placeholder: 'Venues, dishes, events',
  shortPlaceholder: 'Search',
  offline: 'Search needs a connection.',
  typo: 'No exact match for “{{text}}”. These are the closest.',
  tabs: {
    venues: 'Venues',
    products: 'Products',
    events: 'Events',
    campaigns: 'Campaigns',
    guides: 'Guides',
  },
  filters: {
    price: 'Lowest price',
    distance: 'Nearest',
    allergens: 'Allergens',
    needsLocation: 'Turn on location to sort by distance.',
    allergenExplanation:
      'We’ll hide products that contain what you choose. Your choices are saved on this phone only.',
    excluded: 'Without: {{names}}',
    allergenNotice:
      'As declared by the venues; undeclared products are hidden. Tell the staff too.',
  },
  recent: {title: 'Recent searches', remove: 'Remove {{query}}'},
  suggestions: {
    title: 'Not sure where to start?',
    hint: 'Type a dish to compare its price on every menu in the city.',
    coffee: 'Coffee',
    restaurant: 'Restaurant',
    bakery: 'Bakery',
    concert: 'Concert',
    workshop: 'Workshop',
    museum: 'Museum',
  },
  empty: {
    title: 'Nothing for “{{text}}”',
    message: 'Check the spelling, or try a shorter word.',
    tabTitle: 'Nothing in this tab',
    tabMessage: 'There are results for “{{text}}” in another tab.',
    openTab: {
      venues: 'See venues',
      products: 'See products',
      events: 'See events',
      campaigns: 'See campaigns',
      guides: 'See guides',
    },
    filteredTitle: 'No product fits your filters',
    filteredMessage: 'Try another word, or search without the filters.',
  },
};

const tr: typeof en = {
  placeholder: 'Mekân, lezzet, etkinlik',
  shortPlaceholder: 'Şehirde ara',
  offline: 'Arama için internet bağlantısı gerekiyor.',
  typo: '“{{text}}” bulunamadı. Benzer sonuçları gösteriyoruz.',
  tabs: {
    venues: 'Mekânlar',
    products: 'Ürünler',
    events: 'Etkinlikler',
    campaigns: 'Kampanyalar',
    guides: 'Rehberler',
  },
  filters: {
    price: 'En ucuz',
    distance: 'En yakın',
    allergens: 'Alerjenler',
    needsLocation: 'Uzaklığa göre sıralamak için konumunu aç.',
    allergenExplanation:
      'Seçtiklerini içeren ürünleri gizleriz. Seçimlerin yalnızca bu telefonda saklanır.',
    excluded: '{{names}} içermeyenler',
    allergenNotice:
      'Alerjenler mekânların beyanıdır; bilgisi olmayan ürünleri gizledik. Sipariş verirken alerjini mutlaka söyle.',
  },
  recent: {title: 'Son aramalar', remove: 'Kaldır: {{query}}'},
  suggestions: {
    title: 'Nereden başlasak?',
    hint: 'Bir lezzet yaz, şehirdeki bütün menülerde fiyatını karşılaştır.',
    coffee: 'Kahve',
    restaurant: 'Restoran',
    bakery: 'Pastane',
    concert: 'Konser',
    workshop: 'Atölye',
    museum: 'Müze',
  },
  empty: {
    title: '“{{text}}” için sonuç yok',
    message: 'Yazımı kontrol et ya da daha kısa bir kelime dene.',
    tabTitle: 'Bu sekmede sonuç yok',
    tabMessage: '“{{text}}” için başka bir sekmede sonuç var.',
    openTab: {
      venues: 'Mekânları gör',
      products: 'Ürünleri gör',
      events: 'Etkinlikleri gör',
      campaigns: 'Kampanyaları gör',
      guides: 'Rehberleri gör',
    },
    filteredTitle: 'Filtrelerine uyan ürün yok',
    filteredMessage: 'Başka bir kelime dene ya da filtresiz ara.',
  },
};

export const search = {en, tr};
