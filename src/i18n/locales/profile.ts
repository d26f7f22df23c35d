const en = {
  title: 'Profile',
  addName: 'Add your name',
  editorBadge: 'City editor',
  totals: {
    stamps_one: 'Stamp',
    stamps_other: 'Stamps',
    cards_one: 'Card',
    cards_other: 'Cards',
    rewards_one: 'Reward',
    rewards_other: 'Rewards',
    hint: 'Opens your passport',
  },
  guest: {
    title: 'You’re browsing as a guest',
    message:
      'Sign in to collect stamps, follow venues and save your favourites.',
  },
  favourites: 'Favourites and following',
  notifications: 'Notifications',
  pendingWrites: 'Pending changes',
  failedCount: '{{count}} not sent',
  business: {
    title: 'For businesses',
    register: 'Register your business',
    registerHint: 'QR menu, stamp cards and campaigns. No commission.',
    loadFailed: 'Your businesses didn’t load',
  },
  roles: {owner: 'Owner', staff: 'Staff', cashier: 'Cashier'},
  statuses: {
    pending: 'In review',
    rejected: 'Not approved',
    suspended: 'Suspended',
  },
  invitation: {
    title: '{{name}} invited you to their team',
    role: 'Your role: {{role}}',
    accept: 'Join',
    decline: 'Decline',
    joined: 'You joined {{name}}',
    writes: {
      accept: 'Joining {{name}}',
      decline: 'Declining the invitation from {{name}}',
    },
  },
  editorConsole: 'Editor console',
  editorConsoleHint: 'Approvals, places, guides and moderation',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your stamps and favourites stay in your account.',
    pendingMessage_one:
      '{{count}} change hasn’t been sent. It stays on this phone until you sign in here again.',
    pendingMessage_other:
      '{{count}} changes haven’t been sent. They stay on this phone until you sign in here again.',
    done: 'You’re signed out',
  },
  settings: {
    title: 'Settings',
    account: 'Account',
    name: 'Name',
    nameTitle: 'Your name',
    privacy: 'Your data and account',
    blockedMembers: 'Blocked members',
    language: 'Language',
    theme: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
    allergens: 'Allergens you avoid',
    allergensHint:
      'Menus mark the items that contain them. This choice is stored only on your phone.',
    about: 'About',
    contact: 'Contact us',
    version: 'Version',
  },
};

const tr: typeof en = {
  title: 'Profil',
  addName: 'Adını ekle',
  editorBadge: 'Şehir editörü',
  totals: {
    stamps_one: 'Damga',
    stamps_other: 'Damga',
    cards_one: 'Kart',
    cards_other: 'Kart',
    rewards_one: 'Ödül',
    rewards_other: 'Ödül',
    hint: 'Pasaportunu açar',
  },
  guest: {
    title: 'Misafir olarak geziyorsun',
    message:
      'Damga toplamak, mekânları takip etmek ve favorilerini saklamak için giriş yap.',
  },
  favourites: 'Favoriler ve takip',
  notifications: 'Bildirimler',
  pendingWrites: 'Bekleyen değişiklikler',
  failedCount: '{{count}} tanesi gönderilemedi',
  business: {
    title: 'İşletmeler için',
    register: 'İşletmeni ekle',
    registerHint: 'QR menü, damga kartı ve kampanyalar. Komisyon yok.',
    loadFailed: 'İşletmelerin yüklenemedi',
  },
  roles: {owner: 'İşletme sahibi', staff: 'Çalışan', cashier: 'Kasiyer'},
  statuses: {
    pending: 'İncelemede',
    rejected: 'Onaylanmadı',
    suspended: 'Askıda',
  },
  invitation: {
    title: '{{name}} seni ekibine davet etti',
    role: 'Rolün: {{role}}',
    accept: 'Katıl',
    decline: 'Reddet',
    joined: '{{name}} ekibine katıldın',
    writes: {
      accept: '{{name}} ekibine katılma',
      decline: '{{name}} davetini reddetme',
    },
  },
  editorConsole: 'Editör paneli',
  editorConsoleHint: 'Onaylar, gezilecek yerler, rehberler ve denetim',
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Damgaların ve favorilerin hesabında kalır.',
    pendingMessage_one:
      '{{count}} değişiklik henüz gönderilmedi. Yeniden giriş yapana kadar bu telefonda bekler.',
    pendingMessage_other:
      '{{count}} değişiklik henüz gönderilmedi. Yeniden giriş yapana kadar bu telefonda bekler.',
    done: 'Çıkış yaptın',
  },
  settings: {
    title: 'Ayarlar',
    account: 'Hesap',
    name: 'Ad soyad',
    nameTitle: 'Adını düzenle',
    privacy: 'Verilerin ve hesabın',
    blockedMembers: 'Engellediğin üyeler',
    language: 'Dil',
    theme: 'Görünüm',
    system: 'Otomatik',
    light: 'Açık',
    dark: 'Koyu',
    allergens: 'Kaçındığın alerjenler',
    allergensHint:
      'Bunları içeren ürünler menülerde işaretlenir. Seçimin yalnızca telefonunda saklanır.',
    about: 'Hakkında',
    contact: 'Bize ulaş',
    version: 'Sürüm',
  },
};

export const profile = {en, tr};
