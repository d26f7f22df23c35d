const en = {
  editorTitle: 'Profile',
  registrationTitle: 'Add your business',
  signInMessage:
    'List your business on Damga. The free plan needs no card and takes no commission.',
  sections: {
    details: 'Details',
    location: 'Location',
    hours: 'Hours',
    photos: 'Photos',
  },
  steps: {
    details: {
      title: 'Introduce your business',
      description:
        'This is what the city sees first. You can change all of it later.',
    },
    location: {
      title: 'Where are you?',
      description: 'Directions lead to this pin.',
    },
    hours: {
      title: 'When are you open?',
      description: 'Visitors see at a glance whether you are open.',
    },
    photos: {
      title: 'Show the place',
      description:
        'A bright photo of the room or your best seller makes a good cover.',
    },
  },
  approvalNotice:
    'A city editor checks the details before your page goes live.',
  fields: {
    name: 'Business name',
    category: 'Category',
    description: 'Description',
    descriptionHint: 'A few sentences on what makes the place worth the trip.',
    phone: 'Phone',
    messagingNumber: 'WhatsApp number',
    messagingHint: 'Visitors’ questions about your services go to this number.',
    hours: 'Opening hours',
    photos: 'Gallery',
    photosHint: 'The first photo is the cover.',
  },
  saved: 'Profile saved',
  submit: 'Send for approval',
  submitted: {
    title: 'We have your application',
    openConsole: 'Start setting up',
    sendingTitle: 'Sending your application',
    sendingMessage:
      'It is saved on this phone. If you are offline, it goes out as soon as you reconnect.',
    failedTitle: 'Your application wasn’t sent',
    failedMessage: '{{cause}} What you typed is kept under Pending changes.',
    openPendingWrites: 'Open pending changes',
  },
  stages: {
    title: 'What happens next',
    review: {
      title: 'A city editor reviews it',
      message: 'We’ll email you the result.',
    },
    setup: {
      title: 'You get ready meanwhile',
      message: 'Add your menu, stamp card and team.',
    },
    listing: {
      title: 'Your page goes live',
      message: 'Once approved, it shows on the map and in search.',
    },
  },
  writes: {
    register: 'Application of {{name}}',
    save: 'Profile of {{name}}',
  },
  errors: {
    invalid_phone: 'Enter a number such as 0532 123 45 67.',
    too_many_pending_businesses:
      'You already have {{limit}} applications waiting. Try again once one is decided.',
    business_status_conflict: 'This business’s status has already changed.',
  },
};

const tr: typeof en = {
  editorTitle: 'İşletme profili',
  registrationTitle: 'İşletmeni ekle',
  signInMessage:
    'İşletmen Damga’da yerini alsın. Ücretsiz pakette kart da komisyon da yok.',
  sections: {
    details: 'Bilgiler',
    location: 'Konum',
    hours: 'Saatler',
    photos: 'Fotoğraflar',
  },
  steps: {
    details: {
      title: 'İşletmeni tanıt',
      description:
        'Şehirde ilk bunlar görünecek. Hepsini sonra değiştirebilirsin.',
    },
    location: {
      title: 'Neredesin?',
      description: 'Yol tarifi alanlar, haritada işaretlediğin noktaya gelir.',
    },
    hours: {
      title: 'Hangi saatlerde açıksın?',
      description: 'Ziyaretçiler açık olup olmadığını bir bakışta görür.',
    },
    photos: {
      title: 'Mekânını göster',
      description:
        'Mekânın ya da en sevilen ürününün aydınlık bir fotoğrafı iyi bir kapak olur.',
    },
  },
  approvalNotice:
    'Sayfan yayına girmeden önce şehir editörü bilgileri kontrol eder.',
  fields: {
    name: 'İşletme adı',
    category: 'Kategori',
    description: 'Tanıtım yazısı',
    descriptionHint: 'Mekânı özel kılan şeyi birkaç cümleyle anlat.',
    phone: 'Telefon',
    messagingNumber: 'WhatsApp numarası',
    messagingHint: 'Hizmetlerinle ilgili sorular bu numaraya gelir.',
    hours: 'Çalışma saatleri',
    photos: 'Galeri',
    photosHint: 'İlk fotoğraf kapak olur.',
  },
  saved: 'Profil kaydedildi',
  submit: 'Onaya gönder',
  submitted: {
    title: 'Başvurunu aldık',
    openConsole: 'Kuruluma başla',
    sendingTitle: 'Başvurun gönderiliyor',
    sendingMessage:
      'Başvurun telefonuna kaydedildi. Çevrimdışıysan bağlantı gelir gelmez gönderilecek.',
    failedTitle: 'Başvurun gönderilemedi',
    failedMessage: '{{cause}} Yazdıkların bekleyen değişikliklerde duruyor.',
    openPendingWrites: 'Bekleyen değişiklikleri aç',
  },
  stages: {
    title: 'Sırada ne var?',
    review: {
      title: 'Şehir editörü inceler',
      message: 'Sonucu e\u2011postayla bildiririz.',
    },
    setup: {
      title: 'Bu arada sen hazırlan',
      message: 'Menünü, damga kartını ve ekibini ekle.',
    },
    listing: {
      title: 'Sayfan yayına girer',
      message: 'Onaylanınca haritada ve aramada çıkarsın.',
    },
  },
  writes: {
    register: '{{name}} başvurusu',
    save: '{{name}} profili',
  },
  errors: {
    invalid_phone: '0532 123 45 67 gibi bir numara yaz.',
    too_many_pending_businesses:
      'Onay bekleyen {{limit}} başvurun var. Biri sonuçlanınca tekrar dene.',
    business_status_conflict: 'Bu işletmenin durumu bu arada değişmiş.',
  },
};

export const businessProfile = {en, tr};
