const en = {
  title: 'Plan',
  current: 'Your plan',
  plans: {
    free: 'Free',
    trial: 'Pro trial',
    paid: 'Pro',
  },
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  summaries: {
    free: 'Yours for as long as you like. No commission on any sale.',
    trial: 'Everything is unlimited until {{date}}.',
    paid: 'Paid until {{date}}.',
  },
  usage: {
    campaigns: 'Active campaigns',
    stamp_programs: 'Stamp cards',
    limited: '{{used}} of {{limit}}',
    unlimited: '{{used}} (no limit)',
  },
  comparison: {
    title: 'Compare the plans',
    included: 'Included',
    unlimited: 'No limit',
    menu: 'QR menu and page',
    feed: 'Events and stories',
    reportCard: 'Report card',
    commission: 'Commission',
    none: 'None',
  },
  fallback: {
    title: 'When it ends',
    message:
      'You move to the free plan and nothing is deleted. Published campaigns run to their last day, one stamp card stays active, and earned rewards and table codes keep working.',
    action: 'Choose the card that stays',
  },
  trial: {
    start: 'Try Pro free for {{count}} days',
    title: 'Start the trial now?',
    message:
      'It needs no card, and each business can use it once. We remind you three days before it ends.',
    unlistedMessage:
      'Your page isn’t live yet, and the trial’s days count from now. Each business can use it once, with no card.',
    confirm: 'Start the trial',
    started: 'Your trial has started',
  },
  upgrade: {
    action: 'Upgrade to Pro',
    renew: 'Extend the subscription',
    edit: 'Edit the request',
    explanation:
      'The city editor emails you the fixed price and an invoice. Pro starts once it is paid.',
    note: 'Invoice details or a note',
    noteHint: 'Company name and tax number, for example. Never card details.',
    send: 'Send the request',
    sent: 'Request sent',
    pendingTitle: 'Your request is with the editor',
    declinedTitle: 'Your request was declined',
  },
  offline: 'You are offline. Changing the plan needs a connection.',
  admin: {
    title: 'Pro requests',
    statuses: {
      pending: 'Waiting',
      confirmed: 'Paid',
      declined: 'Declined',
    },
    emptyTitles: {
      pending: 'No requests waiting',
      confirmed: 'No paid requests yet',
      declined: 'No declined requests',
    },
    emptyMessage:
      'When an owner asks for Pro, you record the payment or decline the request here.',
    recordPayment: 'Record payment',
    paymentHint:
      'Record it once the invoice is paid. A period is added to any days that remain, and the owner is told.',
    changeDate: 'Change the end date',
    decline: 'Decline',
    declineTitle: 'Decline the request',
    paidUntil: 'Paid until',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    recorded: 'Payment recorded',
    declined: 'Request declined',
    declineWrite: 'Declining the upgrade for {{name}}',
    offline: 'You’re offline. Recording a payment needs a connection.',
  },
  errors: {
    plan_limit_reached:
      'The free plan allows {{limit}} at a time. End one, or have the owner start the trial or upgrade under Plan.',
    trial_unavailable: 'This business has already used its trial.',
    upgrade_already_decided: 'Another editor has already decided this request.',
    paid_until_out_of_range: 'Choose a date from today to five years ahead.',
  },
};

const tr: typeof en = {
  title: 'Paket',
  current: 'Paketin',
  plans: {
    free: 'Ücretsiz',
    trial: 'Pro deneme',
    paid: 'Pro',
  },
  daysLeft_one: '{{count}} gün kaldı',
  daysLeft_other: '{{count}} gün kaldı',
  summaries: {
    free: 'Süre sınırı yok. Hiçbir satıştan komisyon almıyoruz.',
    trial: '{{date}} tarihine kadar her şey sınırsız.',
    paid: '{{date}} tarihine kadar ödendi.',
  },
  usage: {
    campaigns: 'Aktif kampanya',
    stamp_programs: 'Damga kartı',
    limited: '{{used}}/{{limit}}',
    unlimited: '{{used}} (sınır yok)',
  },
  comparison: {
    title: 'Paketleri karşılaştır',
    included: 'Dahil',
    unlimited: 'Sınırsız',
    menu: 'QR menü ve sayfa',
    feed: 'Etkinlik ve hikâye',
    reportCard: 'Karne',
    commission: 'Komisyon',
    none: 'Yok',
  },
  fallback: {
    title: 'Süre bitince',
    message:
      'Ücretsiz pakete geçersin, hiçbir şey silinmez. Yayındaki kampanyalar son gününe kadar sürer, bir damga kartı açık kalır; kazanılmış ödüller ve masa kodları çalışmaya devam eder.',
    action: 'Açık kalacak kartı seç',
  },
  trial: {
    start: 'Pro’yu {{count}} gün ücretsiz dene',
    title: 'Deneme şimdi başlasın mı?',
    message:
      'Kart gerekmez; her işletme bir kez deneyebilir. Bitmesine üç gün kala hatırlatırız.',
    unlistedMessage:
      'Sayfan henüz yayında değil ama deneme süresi hemen işlemeye başlar. Her işletme bir kez deneyebilir; kart gerekmez.',
    confirm: 'Denemeyi başlat',
    started: 'Deneme süren başladı',
  },
  upgrade: {
    action: 'Pro’ya geç',
    renew: 'Aboneliği uzat',
    edit: 'Talebi düzenle',
    explanation:
      'Şehir editörü sabit ücreti ve faturayı e\u2011postayla iletir. Ödemen kaydedilince Pro başlar.',
    note: 'Fatura bilgisi ya da not',
    noteHint: 'Unvan ve vergi numarası gibi. Kart bilgisi yazma.',
    send: 'Talebi gönder',
    sent: 'Talebin iletildi',
    pendingTitle: 'Talebin inceleniyor',
    declinedTitle: 'Talebin onaylanmadı',
  },
  offline: 'Çevrimdışısın. Paket değişikliği için internet gerekiyor.',
  admin: {
    title: 'Pro talepleri',
    statuses: {
      pending: 'Bekleyen',
      confirmed: 'Ödenen',
      declined: 'Reddedilen',
    },
    emptyTitles: {
      pending: 'Bekleyen talep yok',
      confirmed: 'Henüz ödenen talep yok',
      declined: 'Reddedilen talep yok',
    },
    emptyMessage:
      'Bir işletme Pro istediğinde ödemesini buradan kaydeder ya da talebini reddedersin.',
    recordPayment: 'Ödemeyi kaydet',
    paymentHint:
      'Fatura ödendikten sonra kaydet. Seçtiğin süre kalan günlere eklenir, işletme sahibine haber verilir.',
    changeDate: 'Bitiş tarihini değiştir',
    decline: 'Reddet',
    declineTitle: 'Talebi reddet',
    paidUntil: 'Abonelik bitişi',
    months_one: '{{count}} ay',
    months_other: '{{count}} ay',
    recorded: 'Ödeme kaydedildi',
    declined: 'Talep reddedildi',
    declineWrite: '{{name}} paket talebini reddetme',
    offline: 'Çevrimdışısın. Ödeme kaydetmek için internet gerekiyor.',
  },
  errors: {
    plan_limit_reached:
      'Ücretsiz pakette aynı anda en fazla {{limit}} tane açık olabilir. Birini bitirebilirsin ya da işletme sahibi Paket sayfasından Pro’ya geçebilir.',
    trial_unavailable: 'Bu işletme deneme hakkını kullanmış.',
    upgrade_already_decided: 'Bu talebi başka bir editör sonuçlandırmış.',
    paid_until_out_of_range: 'Bugünle beş yıl sonrası arasında bir tarih seç.',
  },
};

export const billing = {en, tr};
