const en = {
  inbox: {
    title: 'Notifications',
    unread: 'New',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'Nothing new yet',
    emptyMessage:
      'Follow the places you love. Their new campaigns and events land here.',
    emptyAction: 'Find places to follow',
  },
  guest: {
    title: 'Hear it first',
    message:
      'Sign in and follow the places you love to get their campaigns and events here.',
  },
  permission: {
    title: 'Don’t miss a campaign',
    message:
      'Hear when a place you follow starts a campaign, or an event you saved changes.',
    allow: 'Turn on notifications',
  },
  emailOffer: {
    title: 'Notifications are off. Email instead?',
    message:
      'We can send new campaigns and events from the places you follow to {{email}}. You can stop them in one click.',
    accept: 'Email me',
    accepted: 'We’ll email you from now on.',
  },
  settings: {
    title: 'Notification settings',
    phone: 'On this phone',
    phoneOn: 'Notifications on',
    phoneOff: 'Notifications off',
    openSettings: 'Change in your phone’s settings',
    phoneFootnote:
      'They arrive while Damga is open. Turn on email to hear from us at other times too.',
    topics: 'What we send you',
    topicsFootnote:
      'Emails go to {{email}}. Sign-in codes, invitations, account notices and changes to your favourite events are always sent.',
  },
  topics: {
    notify_email: {
      title: 'Emails from places you follow',
      subtitle: 'New campaigns, events and replies to your reviews',
    },
    weekly_digest: {
      title: 'Weekly picks',
      subtitle: 'One notification and one email a week',
    },
    contest_notify: {
      title: 'City contest',
      subtitle: 'A notification and an email when a season starts',
    },
  },
  writes: {
    markRead: 'Mark a notification as read',
    markAllRead: 'Mark all notifications as read',
  },
};

const tr: typeof en = {
  inbox: {
    title: 'Bildirimler',
    unread: 'Yeni',
    unreadCount_one: '{{count}} okunmamış',
    unreadCount_other: '{{count}} okunmamış',
    markAllRead: 'Tümünü okundu işaretle',
    emptyTitle: 'Henüz bildirim yok',
    emptyMessage:
      'Sevdiğin mekânları takip et, yeni kampanya ve etkinlikleri buraya düşsün.',
    emptyAction: 'Mekânlara göz at',
  },
  guest: {
    title: 'İlk senin haberin olsun',
    message:
      'Giriş yapıp sevdiğin mekânları takip et, kampanya ve etkinlikleri buraya düşsün.',
  },
  permission: {
    title: 'Kampanyaları kaçırma',
    message:
      'Takip ettiğin mekânda kampanya başlayınca ya da favori etkinliğin değişince haber verelim.',
    allow: 'Bildirimleri aç',
  },
  emailOffer: {
    title: 'E-postayla haber verelim mi?',
    message:
      'Bildirimlerin kapalı. Takip ettiğin mekânların kampanya ve etkinliklerini {{email}} adresine gönderebiliriz. Tek tıkla vazgeçebilirsin.',
    accept: 'E-posta gönder',
    accepted: 'Artık e\u2011postayla haber vereceğiz.',
  },
  settings: {
    title: 'Bildirim ayarları',
    phone: 'Bu telefonda',
    phoneOn: 'Bildirimler açık',
    phoneOff: 'Bildirimler kapalı',
    openSettings: 'Telefonunun ayarlarından değiştir',
    phoneFootnote:
      'Bildirimler Damga açıkken gelir. Kapalıyken de haberin olsun istersen e\u2011postayı aç.',
    topics: 'Neleri gönderelim?',
    topicsFootnote:
      'E-postalar {{email}} adresine gider. Giriş kodlarını, davetleri, hesap bilgilendirmelerini ve favori etkinliklerindeki değişiklikleri her zaman göndeririz.',
  },
  topics: {
    notify_email: {
      title: 'E-posta haberleri',
      subtitle:
        'Takip ettiğin mekânların kampanya ve etkinlikleri, yorumlarına gelen yanıtlar',
    },
    weekly_digest: {
      title: 'Haftanın seçkisi',
      subtitle: 'Haftada bir bildirim ve bir e\u2011posta',
    },
    contest_notify: {
      title: 'Şehir yarışması',
      subtitle: 'Yeni sezon başlayınca bildirim ve e\u2011posta',
    },
  },
  writes: {
    markRead: 'Bildirimi okundu işaretle',
    markAllRead: 'Tüm bildirimleri okundu işaretle',
  },
};

export const notifications = {en, tr};
