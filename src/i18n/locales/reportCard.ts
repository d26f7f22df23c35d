const en = {
  title: 'Report card',
  export: 'Export as CSV',
  period: '{{count}} days',
  previousTotal: '{{total}} in the {{count}} days before',
  todayCount: 'Today: {{total}}',
  busiestDay: 'Busiest day: {{date}} ({{total}})',
  noTaps:
    'Nothing in this period yet. A campaign or a story brings people to your page.',
  metrics: {
    profile_view: 'Page views',
    menu_open: 'Menu opens',
    directions: 'Directions',
    call: 'Calls',
    ask: 'Questions',
  },
  visits: {
    title: 'How often people come',
    once: 'Once',
    range: '{{min}}–{{max}} times',
    atLeast: '{{min}} times or more',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    new: 'First-timers',
    returning: 'Returning',
    interval: 'Days between visits',
    empty: 'Visits are counted from stamps, and none was given in this period.',
    openPrograms: 'Stamp cards',
  },
  loyalty: {
    stamps: 'Stamps',
    collected_rewards: 'Rewards given',
    new_followers: 'New followers',
    followers: 'All followers',
  },
  footnote:
    'The period ends yesterday. Percentages compare it with the {{count}} days before. Each phone counts once a day per action, and your team isn’t counted.',
};

const tr: typeof en = {
  title: 'Karne',
  export: 'CSV olarak dışa aktar',
  period: '{{count}} gün',
  previousTotal: 'Önceki {{count}} günde {{total}}',
  todayCount: 'Bugün: {{total}}',
  busiestDay: 'En yoğun gün: {{date}} ({{total}})',
  noTaps:
    'Bu dönemde henüz hareket yok. Bir kampanya ya da hikâye, sayfana ziyaretçi getirir.',
  metrics: {
    profile_view: 'Sayfa ziyareti',
    menu_open: 'Menü ziyareti',
    directions: 'Yol tarifi',
    call: 'Telefon',
    ask: 'Soru',
  },
  visits: {
    title: 'Müşteriler ne sıklıkla geliyor?',
    once: 'Bir kez',
    range: '{{min}}–{{max}} kez',
    atLeast: '{{min}} kez ve üzeri',
    people_one: '{{count}} kişi',
    people_other: '{{count}} kişi',
    new: 'İlk kez gelen',
    returning: 'Tekrar gelen',
    interval: 'Ziyaret aralığı (gün)',
    empty: 'Ziyaretler damgalardan sayılır. Bu dönemde hiç damga verilmedi.',
    openPrograms: 'Damga kartları',
  },
  loyalty: {
    stamps: 'Damga',
    collected_rewards: 'Verilen ödül',
    new_followers: 'Yeni takipçi',
    followers: 'Tüm takipçiler',
  },
  footnote:
    'Bugün henüz bitmediği için döneme katılmaz. Yüzdeler önceki {{count}} güne göre değişimi gösterir. Aynı telefondan gelen dokunuşlar günde bir kez sayılır; ekibinin hareketleri sayılmaz.',
};

export const reportCard = {en, tr};
