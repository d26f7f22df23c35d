const en = {
  names: {
    gluten: 'Gluten',
    crustaceans: 'Crustaceans',
    eggs: 'Eggs',
    fish: 'Fish',
    peanuts: 'Peanuts',
    soy: 'Soy',
    milk: 'Milk',
    tree_nuts: 'Tree nuts',
    celery: 'Celery',
    mustard: 'Mustard',
    sesame: 'Sesame',
    sulphites: 'Sulphites',
    lupin: 'Lupin',
    molluscs: 'Molluscs',
  },
  nuts: 'Nuts',
};

const tr: typeof en = {
  names: {
    gluten: 'Gluten',
    crustaceans: 'Kabuklu deniz ürünleri',
    eggs: 'Yumurta',
    fish: 'Balık',
    peanuts: 'Yer fıstığı',
    soy: 'Soya',
    milk: 'Süt',
    tree_nuts: 'Sert kabuklu yemiş',
    celery: 'Kereviz',
    mustard: 'Hardal',
    sesame: 'Susam',
    sulphites: 'Sülfit',
    lupin: 'Acı bakla',
    molluscs: 'Yumuşakçalar',
  },
  nuts: 'Kuruyemiş',
};

export const allergens = {en, tr};
