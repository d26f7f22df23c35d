const en = {
  title: 'Favourites and following',
  tabs: {favourites: 'Favourites', following: 'Following'},
  types: {
    venue: 'Venues',
    place: 'Places',
    event: 'Events',
    campaign: 'Campaigns',
    guide: 'Guides',
  },
  add: 'Add {{title}} to favourites',
  remove: 'Remove {{title}} from favourites',
  removed: 'Removed {{title}}',
  follow: 'Follow',
  following: 'Following',
  unfollow: 'Unfollow {{name}}',
  unfollowed: 'Unfollowed {{name}}',
  unavailable: 'No longer available',
  emptyFavourites: {
    title: 'No favourites here yet',
    message: 'Tap the heart on a venue, an event or a guide to keep it here.',
  },
  emptyFollowing: {
    title: 'You don’t follow any venues yet',
    message: 'Follow a venue to hear about its campaigns and events first.',
  },
  signIn: {
    title: 'Keep what you love',
    message: 'Sign in to save favourites and follow venues.',
  },
  emailOffer: {
    title: 'Get news by email too?',
    message:
      'New campaigns and events from {{name}} and other venues you follow arrive in the app. We can email them as well; you can unsubscribe with one click.',
    accept: 'Email me',
    decline: 'Only in the app',
  },
  writes: {
    add: 'Add {{title}} to favourites',
    remove: 'Remove {{title}} from favourites',
    follow: 'Follow {{name}}',
    unfollow: 'Unfollow {{name}}',
  },
};

const tr: typeof en = {
  title: 'Favoriler ve takip',
  tabs: {favourites: 'Favoriler', following: 'Takip ettiklerin'},
  types: {
    venue: 'Mekânlar',
    place: 'Yerler',
    event: 'Etkinlikler',
    campaign: 'Kampanyalar',
    guide: 'Rehberler',
  },
  add: 'Favorilere ekle: {{title}}',
  remove: 'Favorilerden çıkar: {{title}}',
  removed: '{{title}} favorilerden çıkarıldı',
  follow: 'Takip et',
  following: 'Takiptesin',
  unfollow: 'Takibi bırak: {{name}}',
  unfollowed: '{{name}} takibini bıraktın',
  unavailable: 'Artık yayında değil',
  emptyFavourites: {
    title: 'Burada henüz favorin yok',
    message:
      'Beğendiğin bir mekânı, etkinliği ya da rehberi kalp simgesiyle buraya ekle.',
  },
  emptyFollowing: {
    title: 'Henüz bir mekânı takip etmiyorsun',
    message: 'Takip ettiğin mekânların kampanya ve etkinliklerini ilk sen duy.',
  },
  signIn: {
    title: 'Sevdiklerin bir arada dursun',
    message: 'Favori eklemek ve mekânları takip etmek için giriş yap.',
  },
  emailOffer: {
    title: 'E-postayla da haber verelim mi?',
    message:
      '{{name}} ve takip ettiğin diğer mekânların kampanya ve etkinliklerini e\u2011postayla da gönderebiliriz. Tek tıkla vazgeçebilirsin.',
    accept: 'E-posta gönder',
    decline: 'Yalnızca uygulamada',
  },
  writes: {
    add: 'Favorilere ekle: {{title}}',
    remove: 'Favorilerden çıkar: {{title}}',
    follow: 'Takip et: {{name}}',
    unfollow: 'Takibi bırak: {{name}}',
  },
};

export const favourites = {en, tr};
