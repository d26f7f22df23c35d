const en = {
  offline:
    'You’re offline. Exporting your data and deleting your account need a connection.',
  title: 'Your data',
  signIn: {
    title: 'Sign in to manage your data',
    message: 'You can download everything in your account, or delete it.',
  },
  guarantees: {
    title: 'What stays private',
    allergens: 'Your allergens are stored on this phone only.',
    location: 'Our server never saves your location.',
    email: 'Businesses never see your email address.',
  },
  export: {
    title: 'Get a copy',
    message:
      'One file with your profile, stamps, rewards, reviews, favourites and notifications.',
    action: 'Download my data',
  },
  deletion: {
    title: 'Delete your account',
    message:
      'Everything in it is deleted for good. Venues keep only their stamp totals, without your name.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'You will lose your stamp cards, unused rewards, reviews, favourites and follows. This can’t be undone.',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
    openTeam: 'Open the team',
  },
  errors: {
    sole_owner:
      'You are the only owner of {{business_names}}. First make someone else an owner, or ask the city editor to unlist it.',
  },
};

const tr: typeof en = {
  offline:
    'Çevrimdışısın. Verilerini indirmek ve hesabını silmek için internet gerekiyor.',
  title: 'Verilerin',
  signIn: {
    title: 'Verilerini yönetmek için giriş yap',
    message: 'Hesabındaki her şeyi indirebilir ya da silebilirsin.',
  },
  guarantees: {
    title: 'Sana özel kalanlar',
    allergens: 'Alerjenlerin yalnızca bu telefonda saklanır.',
    location: 'Konumunu sunucumuza kaydetmeyiz.',
    email: 'İşletmeler e\u2011posta adresini görmez.',
  },
  export: {
    title: 'Bir kopyasını al',
    message:
      'Profilin, damgaların, ödüllerin, yorumların, favorilerin ve bildirimlerin tek dosyada.',
    action: 'Verilerimi indir',
  },
  deletion: {
    title: 'Hesabını sil',
    message:
      'İçindeki her şey kalıcı olarak silinir. Mekânlarda yalnızca isimsiz damga toplamları kalır.',
    action: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    confirmMessage:
      'Damga kartlarını, kullanmadığın ödülleri, yorumlarını, favorilerini ve takip ettiklerini kaybedersin. Bu işlem geri alınamaz.',
    confirm: 'Kalıcı olarak sil',
    done: 'Hesabın silindi',
    openTeam: 'Ekibi aç',
  },
  errors: {
    sole_owner:
      'Şu işletmenin tek sahibi sensin: {{business_names}}. Önce başka birini sahip yap ya da şehir editöründen yayından kaldırmasını iste.',
  },
};

export const privacy = {en, tr};
