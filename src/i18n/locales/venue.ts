const en = {
  title: 'Venue',
  ask: 'Ask',
  review: 'Review',
  message: 'Hello {{name}}, I found you on Damga and have a question.',
  getDirections: 'Get directions',
  openMenu: {
    product: 'See the menu',
    service: 'See the services',
    catalog: 'See the catalog',
  },
  itemCount_one: '{{count}} item with its price',
  itemCount_other: '{{count}} items with prices',
  mealHelper: {
    title: 'What should I eat?',
    subtitle: 'Three ideas for your budget',
  },
  campaigns: 'Offers',
  events: 'Upcoming events',
  hours: 'Opening hours',
  contact: 'Address and contact',
  phone: 'Phone',
  messaging: 'WhatsApp or SMS',
};

const tr: typeof en = {
  title: 'Mekân',
  ask: 'Sor',
  review: 'Puan ver',
  message: 'Merhaba {{name}}, sizi Damga’da gördüm, bir sorum olacak.',
  getDirections: 'Yol tarifi al',
  openMenu: {
    product: 'Menüyü gör',
    service: 'Hizmetleri gör',
    catalog: 'Kataloğu gör',
  },
  itemCount_one: 'Fiyatıyla birlikte {{count}} seçenek',
  itemCount_other: 'Fiyatlarıyla birlikte {{count}} seçenek',
  mealHelper: {
    title: 'Ne yesem?',
    subtitle: 'Bütçene göre üç öneri',
  },
  campaigns: 'Kampanyalar',
  events: 'Yaklaşan etkinlikler',
  hours: 'Çalışma saatleri',
  contact: 'Adres ve iletişim',
  phone: 'Telefon',
  messaging: 'WhatsApp veya SMS',
};

export const venue = {en, tr};
