const en = {
  title: 'Weekly picks',
  introduction: 'The best of {{city}} this week, chosen for your interests.',
  sections: {
    pinned: 'Editor’s picks',
    event: 'Worth going out for',
    campaign: 'Offers to catch',
    venue: 'The city’s favourites',
  },
  interestReason: 'For you: {{interest}}',
  subscribe: {
    title: 'Send me this every week',
    subtitle: 'One notification and one email',
  },
  empty: {
    title: 'No picks this week',
    message:
      'They appear as soon as the city has new events, campaigns or top-rated places.',
  },
  admin: {
    weekLabel: 'Week',
    thisWeek: 'This week',
    nextWeek: 'Next week',
    subscriberCount_one: '{{count}} subscriber',
    subscriberCount_other: '{{count}} subscribers',
    explanation:
      'Pins lead everyone’s picks, in this order. The rest is chosen by each member’s interests and goes out on Monday at 10:00.',
    pinCount: '{{count}} of {{maxCount}}',
    addPin: 'Pin something',
    removePin: 'Unpin {{name}}',
    unavailable: 'No longer available',
    unavailableHint: 'Hidden from members',
    preview: 'See this week’s picks',
    emptyTitle: 'No pins yet',
    emptyMessage:
      'Pin up to {{maxCount}} events, campaigns, venues, places or guides. The first one becomes the cover.',
  },
  writes: {savePins: 'Weekly pins'},
  errors: {
    week_not_editable: 'That week is over. You can pin for this week and next.',
  },
};

const tr: typeof en = {
  title: 'Haftanın seçkisi',
  introduction:
    '{{city}} için bu haftanın en iyilerini ilgi alanlarına göre seçtik.',
  sections: {
    pinned: 'Editörün seçtikleri',
    event: 'Evden çıkmaya değer',
    campaign: 'Kaçırılmayacak fırsatlar',
    venue: 'Şehrin gözdeleri',
  },
  interestReason: 'Sana göre: {{interest}}',
  subscribe: {
    title: 'Her hafta bana gönder',
    subtitle: 'Bir bildirim ve bir e\u2011posta',
  },
  empty: {
    title: 'Bu hafta seçki yok',
    message:
      'Şehirde yeni etkinlikler, kampanyalar ya da yüksek puanlı mekânlar olunca burada göreceksin.',
  },
  admin: {
    weekLabel: 'Hafta',
    thisWeek: 'Bu hafta',
    nextWeek: 'Gelecek hafta',
    subscriberCount_one: '{{count}} abone',
    subscriberCount_other: '{{count}} abone',
    explanation:
      'Sabitlediklerin herkesin seçkisinde bu sırayla en üstte çıkar. Gerisi üyenin ilgi alanlarına göre seçilir ve pazartesi 10.00’da gönderilir.',
    pinCount: '{{count}} / {{maxCount}}',
    addPin: 'İçerik sabitle',
    removePin: 'Sabitlemeyi kaldır: {{name}}',
    unavailable: 'Artık yayında değil',
    unavailableHint: 'Üyeler görmüyor',
    preview: 'Bu haftanın seçkisini gör',
    emptyTitle: 'Henüz bir şey sabitlemedin',
    emptyMessage:
      'En fazla {{maxCount}} etkinlik, kampanya, mekân, yer ya da rehber sabitleyebilirsin. İlki kapak olur.',
  },
  writes: {savePins: 'Haftanın seçkisi'},
  errors: {
    week_not_editable:
      'O hafta geride kaldı. Bu hafta ve gelecek hafta için sabitleyebilirsin.',
  },
};

export const weeklyPicks = {en, tr};
