const en = {
  email: {
    title: 'Sign in to Damga',
    intro:
      'No password. We email you a code, and your first sign-in creates your account.',
    label: 'Email address',
    placeholder: 'name@example.com',
    submit: 'Send code',
    continueAsGuest: 'Continue as guest',
    offline: 'Signing in needs a connection. You can keep browsing as a guest.',
    legalNotice: 'By continuing you accept our terms.',
  },
  benefits: {
    stamps: 'Collect stamps and earn rewards',
    follow: 'Follow venues and save favourites',
    contest: 'Write reviews and join the city contest',
  },
  code: {
    title: 'Check your email',
    intro: 'We sent a 6-digit code to {{email}}. It’s valid for 10 minutes.',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another address',
  },
  expired: {
    title: 'Your session has ended',
    message:
      'Sign in again to carry on where you left off. What you typed is still there.',
  },
  welcome: {
    title: 'Welcome!',
    intro:
      'What should we call you? Your name appears on your passport and, shortened, on your reviews.',
    nameLabel: 'Your name',
    consentTitle: 'Email me offers and events',
    consentSubtitle:
      'From the venues you follow. You can turn this off at any time.',
    submit: 'Get started',
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
  },
  errors: {
    code_incorrect:
      'That code is wrong. Tries left: {{remaining_attempt_count}}.',
    code_expired: 'That code has expired. Ask for a new one.',
    too_many_attempts: 'Too many wrong tries. Ask for a new code.',
    too_many_codes:
      'You’ve asked for too many codes. Wait up to an hour and try again.',
  },
};

const tr: typeof en = {
  email: {
    title: 'Damga’ya giriş yap',
    intro:
      'Şifre yok. E\u2011postana bir kod göndeririz; ilk girişinde hesabın açılır.',
    label: 'E-posta adresi',
    placeholder: 'ad@ornek.com',
    submit: 'Kod gönder',
    continueAsGuest: 'Misafir olarak devam et',
    offline:
      'Giriş için internet gerekiyor. Misafir olarak gezmeye devam edebilirsin.',
    legalNotice: 'Devam ederek koşullarımızı kabul etmiş olursun.',
  },
  benefits: {
    stamps: 'Damga topla, ödül kazan',
    follow: 'Mekânları takip et, favorilerini sakla',
    contest: 'Yorum yaz, şehir yarışmasına katıl',
  },
  code: {
    title: 'E-postana bak',
    intro:
      '{{email}} adresine 6 haneli bir kod gönderdik. Kod 10 dakika geçerli.',
    label: 'Giriş kodu',
    resend: 'Yeni kod gönder',
    resendIn: 'Yeni kod için {{seconds}} sn',
    resent: 'Yeni kodun yolda',
    changeEmail: 'Başka adres kullan',
  },
  expired: {
    title: 'Oturumun sona erdi',
    message:
      'Yeniden giriş yap, kaldığın yerden devam et. Yazdıkların duruyor.',
  },
  welcome: {
    title: 'Hoş geldin!',
    intro:
      'Sana nasıl seslenelim? Adın pasaportunda, kısaltılmış hâli de yorumlarında görünür.',
    nameLabel: 'Adın soyadın',
    consentTitle: 'E-postayla haber ver',
    consentSubtitle:
      'Takip ettiğin mekânların kampanya ve etkinlikleri. İstediğin zaman kapatabilirsin.',
    submit: 'Başlayalım',
  },
  legal: {
    terms: 'Kullanım koşulları',
    privacy: 'Aydınlatma metni',
  },
  errors: {
    code_incorrect:
      'Kod hatalı. {{remaining_attempt_count}} deneme hakkın kaldı.',
    code_expired: 'Bu kodun süresi dolmuş. Yeni bir kod iste.',
    too_many_attempts: 'Çok fazla hatalı deneme yaptın. Yeni bir kod iste.',
    too_many_codes:
      'Çok fazla kod istedin. En geç bir saat sonra tekrar deneyebilirsin.',
  },
};

export const auth = {en, tr};
