const en = {
  tabs: {
    Discover: 'Discover',
    Nearby: 'Nearby',
    Scan: 'Scan',
    Events: 'Events',
    Passport: 'Passport',
  },
  notFound: {
    title: 'We couldn’t find that page',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to Discover',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved changes are safe. Try again to carry on.',
  },
  query: {
    offlineTitle: 'You’re offline',
    offlineMessage: 'This page needs a connection the first time you open it.',
    slowTitle: 'This is taking longer than usual',
    slowMessage: 'Keep waiting, or try again.',
    missingTitle: 'No longer available',
    missingMessage: 'It may have ended or been removed.',
    deniedTitle: 'You don’t have access',
    signInTitle: 'Sign in to continue',
    signInMessage: 'All it takes is your email address.',
  },
  offline: {
    message: 'You’re offline. Showing saved content.',
    pendingWrites_one:
      'You’re offline. {{count}} change is waiting to be sent.',
    pendingWrites_other:
      'You’re offline. {{count}} changes are waiting to be sent.',
  },
  requiredRoles: {
    editor: 'This page is for the city’s editors.',
    staff: 'This page is for the owners and staff of the business.',
  },
  noAppForLink: 'No app on this phone can open that.',
  writes: {updateAccount: 'Update your account details'},
  photos: {
    add: 'Add photo',
    cover: 'Cover',
    replace: 'Change photo',
    remove: 'Remove photo {{position}}',
    moveToFront: 'Move photo {{position}} to the front',
    uploading: 'Uploading photo',
    tooLarge: 'A photo can be at most {{limit}} MB. Choose a smaller one.',
    pickerFailed: 'Your photos couldn’t be opened. Try again.',
  },
  errors: {
    unknown: 'That didn’t work. Please try again.',
    network_error:
      'Damga can’t be reached. Check your connection and try again.',
    timeout: 'The answer is taking too long. Try again.',
    server_error: 'There’s a problem on our side. Try again in a moment.',
    not_authenticated: 'Sign in to continue.',
    permission_denied: 'You don’t have permission to do this.',
    not_found: 'This is no longer available.',
    validation_failed: 'Some of the details need correcting.',
    rate_limited: 'That was too many tries. Wait a little and try again.',
    version_conflict: 'This changed after you started editing.',
    id_conflict: 'This has already been saved.',
    upload_failed: 'The photo couldn’t be uploaded.',
    upload_not_found: 'The photo is missing. Add it again.',
    image_unreadable:
      'That file can’t be read. Use a JPEG, PNG, WebP or HEIC photo.',
    image_too_many_pixels: 'That photo is larger than 64 megapixels.',
    body_too_large: 'That file is too large.',
    parse_error: 'That couldn’t be sent. Update the app and try again.',
    method_not_allowed: 'That couldn’t be sent. Update the app and try again.',
    not_acceptable: 'That couldn’t be sent. Update the app and try again.',
    unsupported_media_type:
      'That couldn’t be sent. Update the app and try again.',
    invalid_cursor: 'This list has changed. Refresh it to see the rest.',
    download_expired: 'The download has expired. Start it again.',
    invalid_idempotency_key:
      'That couldn’t be sent. Update the app and try again.',
    idempotency_key_reused: 'This change couldn’t be saved. Make it again.',
    session_expired: 'Your session has ended. Sign in again.',
  },
};

const tr: typeof en = {
  tabs: {
    Discover: 'Keşfet',
    Nearby: 'Yakınımda',
    Scan: 'Tara',
    Events: 'Etkinlikler',
    Passport: 'Pasaport',
  },
  notFound: {
    title: 'Bu sayfayı bulamadık',
    message: 'Bağlantı eksik ya da eskimiş olabilir.',
    action: 'Keşfet’e git',
  },
  crash: {
    title: 'Bir şeyler ters gitti',
    message: 'Kaydettiklerin güvende. Devam etmek için tekrar dene.',
  },
  query: {
    offlineTitle: 'Çevrimdışısın',
    offlineMessage: 'Bu sayfayı ilk kez açmak için internet gerekiyor.',
    slowTitle: 'Her zamankinden uzun sürüyor',
    slowMessage: 'Biraz daha bekleyebilir ya da tekrar deneyebilirsin.',
    missingTitle: 'Artık yayında değil',
    missingMessage: 'Süresi dolmuş ya da kaldırılmış olabilir.',
    deniedTitle: 'Buraya erişimin yok',
    signInTitle: 'Devam etmek için giriş yap',
    signInMessage: 'E-posta adresin yeterli.',
  },
  offline: {
    message: 'Çevrimdışısın. Kayıtlı içerik gösteriliyor.',
    pendingWrites_one:
      'Çevrimdışısın. {{count}} değişiklik gönderilmeyi bekliyor.',
    pendingWrites_other:
      'Çevrimdışısın. {{count}} değişiklik gönderilmeyi bekliyor.',
  },
  requiredRoles: {
    editor: 'Bu sayfa şehir editörleri içindir.',
    staff: 'Bu sayfa işletmenin sahipleri ve çalışanları içindir.',
  },
  noAppForLink: 'Telefonunda bunu açabilecek bir uygulama yok.',
  writes: {updateAccount: 'Hesap bilgilerin'},
  photos: {
    add: 'Fotoğraf ekle',
    cover: 'Kapak',
    replace: 'Fotoğrafı değiştir',
    remove: '{{position}}. fotoğrafı kaldır',
    moveToFront: '{{position}}. fotoğrafı başa al',
    uploading: 'Fotoğraf yükleniyor',
    tooLarge: 'Bir fotoğraf en fazla {{limit}} MB olabilir. Daha küçüğünü seç.',
    pickerFailed: 'Fotoğrafların açılamadı. Tekrar dene.',
  },
  errors: {
    unknown: 'İşlem tamamlanamadı. Tekrar dene.',
    network_error:
      'Damga’ya ulaşılamıyor. Bağlantını kontrol edip tekrar dene.',
    timeout: 'Yanıt çok gecikti. Tekrar dene.',
    server_error: 'Bizden kaynaklı bir sorun var. Birazdan tekrar dene.',
    not_authenticated: 'Devam etmek için giriş yap.',
    permission_denied: 'Hesabının bu işlem için yetkisi yok.',
    not_found: 'Bu içerik artık yok.',
    validation_failed: 'Bazı bilgileri düzeltmen gerekiyor.',
    rate_limited: 'Çok sık denedin. Biraz bekleyip tekrar dene.',
    version_conflict: 'Sen düzenlerken bu kayıt değişti.',
    id_conflict: 'Bu zaten kaydedilmiş.',
    upload_failed: 'Fotoğraf yüklenemedi.',
    upload_not_found: 'Fotoğraf bulunamadı. Yeniden ekle.',
    image_unreadable:
      'Bu dosya okunamıyor. JPEG, PNG, WebP ya da HEIC bir fotoğraf seç.',
    image_too_many_pixels: 'Bu fotoğraf 64 megapikselden büyük.',
    body_too_large: 'Bu dosya çok büyük.',
    parse_error: 'Gönderilemedi. Uygulamayı güncelleyip tekrar dene.',
    method_not_allowed: 'Gönderilemedi. Uygulamayı güncelleyip tekrar dene.',
    not_acceptable: 'Gönderilemedi. Uygulamayı güncelleyip tekrar dene.',
    unsupported_media_type:
      'Gönderilemedi. Uygulamayı güncelleyip tekrar dene.',
    invalid_cursor: 'Bu liste değişti. Devamını görmek için yenile.',
    download_expired: 'İndirmenin süresi doldu. Yeniden başlat.',
    invalid_idempotency_key:
      'Gönderilemedi. Uygulamayı güncelleyip tekrar dene.',
    idempotency_key_reused: 'Bu değişiklik kaydedilemedi. Yeniden yap.',
    session_expired: 'Oturumun sona erdi. Yeniden giriş yap.',
  },
};

export const app = {en, tr};
