const en = {
  title: 'What should I eat?',
  needsConnection: 'Meal ideas need a connection.',
  form: {
    budget: 'Total budget',
    budgetHint: 'For everyone at the table',
    budgetRequired: 'Enter your budget, such as 400.',
    partySize: 'How many of you?',
    person: 'a person',
    craving: 'What do you feel like?',
    diets: 'Diet',
    exclusions: 'Allergens to avoid',
    exclusionsHint: 'Saved on this phone only.',
    submit: 'Show ideas',
    signInAndSubmit: 'Sign in and show ideas',
  },
  cravings: {
    anything: 'Anything',
    filling: 'Filling',
    light: 'Light',
    sweet: 'Sweet',
  },
  diets: {vegetarian: 'Vegetarian', vegan: 'Vegan', pork_free: 'No pork'},
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  without: 'No {{lowerCaseName}}',
  perPerson: '{{amount}} each',
  kinds: {
    best_match: 'Best match',
    low_price: 'Budget pick',
    house_combo: 'House combo',
    alternative: 'Another idea',
  },
  reasons: {
    under_budget: '{{amount}} under budget',
    on_budget: 'Right on budget',
    avoids_allergens: 'Avoids {{lowerCaseName}}',
    matches_interest: 'You like {{lowerCaseName}}',
    combo_savings: 'Saves {{amount}}',
    shareable: 'Made for sharing',
  },
  addToList: 'Add to my list',
  added: 'Added to your list',
  changeChoices: 'Change my choices',
  raiseBudget: 'Try {{amount}}',
  drinksOnly: 'Only drinks fit this budget. Food starts at {{amount}}.',
  drinksOnlyMenu: 'Only drinks on this menu fit your choices.',
  outcomes: {
    budget_too_low: {
      title: 'Nothing fits this budget',
      message: 'Raise your budget to at least {{amount}} to get an idea.',
    },
    everything_excluded: {
      title: 'Nothing here fits your needs',
      message:
        'Your allergens and diet rule out the whole menu at any budget. Items with undeclared allergens are left out too, so ask the staff.',
    },
    menu_empty: {
      title: 'Nothing to suggest right now',
      message: 'No food or drink on this menu is available at the moment.',
    },
  },
  errors: {
    meal_helper_off: 'This venue doesn’t offer meal ideas at the moment.',
  },
};

const tr: typeof en = {
  title: 'Ne yesem?',
  needsConnection: 'Öneri almak için internet gerekiyor.',
  form: {
    budget: 'Toplam bütçe',
    budgetHint: 'Masadaki herkes için',
    budgetRequired: '400 gibi bir bütçe yaz.',
    partySize: 'Kaç kişisiniz?',
    person: 'Kişi',
    craving: 'Canın ne çekiyor?',
    diets: 'Beslenme',
    exclusions: 'Kaçındığın alerjenler',
    exclusionsHint: 'Yalnızca bu telefonda saklanır.',
    submit: 'Önerileri göster',
    signInAndSubmit: 'Giriş yap, önerileri gör',
  },
  cravings: {
    anything: 'Fark etmez',
    filling: 'Doyurucu',
    light: 'Hafif',
    sweet: 'Tatlı',
  },
  diets: {
    vegetarian: 'Vejetaryen',
    vegan: 'Vegan',
    pork_free: 'Domuz ürünü yok',
  },
  people_one: '{{count}} kişi',
  people_other: '{{count}} kişi',
  without: '{{name}} yok',
  perPerson: 'Kişi başı {{amount}}',
  kinds: {
    best_match: 'Sana en uygunu',
    low_price: 'Hesaplı seçim',
    house_combo: 'Mekânın set menüsü',
    alternative: 'Başka bir fikir',
  },
  reasons: {
    under_budget: '{{amount}} cebinde kalır',
    on_budget: 'Tam bütçene göre',
    avoids_allergens: '{{name}} içermez',
    matches_interest: 'İlgi alanın: {{name}}',
    combo_savings: '{{amount}} avantaj',
    shareable: 'Paylaşmalık',
  },
  addToList: 'Listeme ekle',
  added: 'Listene eklendi',
  changeChoices: 'Seçimlerimi değiştir',
  raiseBudget: '{{amount}} ile dene',
  drinksOnly:
    'Bu bütçeye yalnızca içecekler uyuyor. Yiyecek için en az {{amount}} gerekiyor.',
  drinksOnlyMenu: 'Bu menüde seçimlerine yalnızca içecekler uyuyor.',
  outcomes: {
    budget_too_low: {
      title: 'Bu bütçeye uyan bir şey yok',
      message: 'Öneri sunabilmemiz için en az {{amount}} gerekiyor.',
    },
    everything_excluded: {
      title: 'Bu menüde sana uyan bir şey yok',
      message:
        'Alerjenlerin ve beslenme tercihin, bütçe ne olursa olsun tüm menüyü eliyor. Alerjen bilgisi olmayan ürünleri de önermiyoruz; personele danışabilirsin.',
    },
    menu_empty: {
      title: 'Şu an önerecek bir şey yok',
      message: 'Bu menüde şu anda sunulan bir yiyecek ya da içecek yok.',
    },
  },
  errors: {
    meal_helper_off: 'Bu mekân şu anda yemek önerisi sunmuyor.',
  },
};

export const mealHelper = {en, tr};
