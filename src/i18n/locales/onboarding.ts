const en = {
  interests: {
    overline: 'Welcome to Damga',
    title: 'What are you into?',
    message: 'Pick a few, and we’ll choose ten things for you every day.',
    next: 'Continue · {{count}} selected',
    skip: 'Skip for now',
  },
  location: {
    title: 'See what’s around you',
    message:
      'With your location, the map opens where you are. Without it, we start from the city centre.',
    distances: 'The nearest venues and dishes come first',
    privacy: 'Used only while the app is open, and never shown to businesses',
    allow: 'Use my location',
    skip: 'Not now',
  },
  account: {
    sampleCard: 'One more for a free coffee',
    title: 'Make every visit count',
    message:
      'Sign in with a code that we email to you. There’s no password to remember.',
    signIn: 'Sign in with email',
    guest: 'Continue as a guest',
  },
};

const tr: typeof en = {
  interests: {
    overline: 'Damga’ya hoş geldin',
    title: 'Nelerden hoşlanırsın?',
    message: 'Birkaçını seç, her gün sana göre on öneri hazırlayalım.',
    next: 'Devam · {{count}} seçim',
    skip: 'Şimdilik atla',
  },
  location: {
    title: 'Çevrende neler var?',
    message:
      'Konumunu paylaşırsan harita bulunduğun yerde açılır. Paylaşmazsan şehir merkezinden başlarız.',
    distances: 'En yakın mekânlar ve lezzetler önce gelir',
    privacy: 'Yalnızca uygulama açıkken kullanılır, işletmelere gösterilmez',
    allow: 'Konumumu kullan',
    skip: 'Şimdi değil',
  },
  account: {
    sampleCard: 'Bedava kahveye bir damga kaldı',
    title: 'Her ziyarette bir damga',
    message: 'E-postana gelen kodla giriş yap. Şifre ezberlemene gerek yok.',
    signIn: 'E-postayla giriş yap',
    guest: 'Misafir olarak devam et',
  },
};

export const onboarding = {en, tr};
