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
  contains: 'Contains {{lowerCaseName}}',
  undeclared: 'Allergens not declared',
  partlyDeclared: 'Some allergens not declared',
  none: 'No allergens',
  disclaimer: 'Allergens as declared by the venue. Tell the staff too.',
  exclusions: {
    title: 'My allergens',
    explanation:
      'Anything that contains them is marked on every menu. Your choices are saved on this phone only.',
  },
};

const tr: typeof en = {
  names: {
    gluten: 'Gluten',
    crustaceans: 'Kabuklular',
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
  contains: '{{name}} içerir',
  undeclared: 'Alerjen belirtilmemiş',
  partlyDeclared: 'Alerjen bilgisi eksik',
  none: 'Alerjen içermez',
  disclaimer: 'Alerjenler mekânın beyanıdır. Personele de söylemeyi unutma.',
  exclusions: {
    title: 'Alerjenlerim',
    explanation:
      'Bunları içeren ürünler her menüde işaretlenir. Seçimlerin yalnızca bu telefonda saklanır.',
  },
};

export const allergens = {en, tr};
