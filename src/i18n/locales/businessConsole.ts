const en = {
  title: 'Business console',
  statuses: {
    pending: 'In review',
    approved: 'Live',
    rejected: 'Not approved',
    suspended: 'Suspended',
  },
  notices: {
    pending: {
      title: 'An editor is reviewing your application',
      message:
        'Visitors can’t see you yet. Set everything up now; it goes live with the approval.',
    },
    rejected: {
      title: 'Your application wasn’t approved',
      message: 'Correct the details, then send it again.',
    },
    suspended: {
      title: 'Your page is not listed',
      message: 'Nothing was deleted. Contact the city editor to go live again.',
    },
  },
  editorNote: 'Editor’s note',
  editProfile: 'Edit the profile',
  resubmit: 'Send again',
  contactEditor: 'Email the editor',
  viewVenue: 'View your page',
  scanner: {
    title: 'Stamp a card',
    subtitle: 'Scan a member’s code or a reward',
    rewardsTitle: 'Hand over a reward',
    rewardsSubtitle: 'Rewards already earned stay valid',
  },
  cashierGuide: {
    title: 'At the till',
    stamp: {
      title: 'Ask for their passport',
      message:
        'Scan the code on the customer’s Passport tab. The first scan opens their card.',
    },
    reward: {
      title: 'Rewards use the same scanner',
      message: 'A full card gives a code that works once.',
    },
    undo: {
      title: 'Stamped by mistake?',
      message: 'You have two minutes to undo it.',
    },
  },
  today: {
    title: 'Today',
    profileViews: 'Page views',
    stamps: 'Stamps',
    rewards: 'Rewards given',
    followers: 'New followers',
  },
  checklist: {
    title: 'Finish setting up',
    progress: '{{done}} of {{total}}',
    has_photos: 'Add a cover photo',
    has_hours: 'Set your opening hours',
    has_menu: 'Build your menu or price list',
    has_table_codes: 'Print your QR codes',
    has_stamp_program: 'Start a stamp card',
    has_campaign: 'Publish a first campaign',
    has_team: 'Invite your team',
  },
  groups: {
    page: 'Your page',
    publish: 'City feed',
    customers: 'Customers',
    manage: 'Management',
  },
  links: {
    BusinessProfileEditor: 'Profile and hours',
    MenuEditor: 'Menu and prices',
    TableCodes: 'Table QR codes',
    CampaignManager: 'Campaigns',
    EventManager: 'Events',
    StoryManager: 'Stories',
    StampPrograms: 'Stamp cards',
    BusinessReviews: 'Reviews',
    ReportCard: 'Report card',
    ContestPledges: 'Contest rewards',
    Team: 'Team',
    Plan: 'Plan',
  },
  switcher: {
    title: 'Your businesses',
    open: 'Switch business',
    add: 'Add another business',
  },
  leave: {
    action: 'Leave the team',
    title: 'Leave {{name}}?',
    message: 'You lose access to its console until an owner invites you again.',
    done: 'You left the team',
    write: 'Leaving the team of {{name}}',
  },
  withdraw: {
    action: 'Withdraw the application',
    title: 'Withdraw {{name}}?',
    message:
      'Its profile, menu, QR codes and team are deleted. This can’t be undone.',
    done: 'Application withdrawn',
    write: 'Withdrawing the application for {{name}}',
  },
  unansweredCount: '{{count}} waiting for a reply',
  deniedTitle: 'This console isn’t yours',
  errors: {
    not_team_member:
      'You aren’t in this business’s team. Ask its owner for an invitation.',
  },
};

const tr: typeof en = {
  title: 'İşletme paneli',
  statuses: {
    pending: 'İncelemede',
    approved: 'Yayında',
    rejected: 'Onaylanmadı',
    suspended: 'Askıda',
  },
  notices: {
    pending: {
      title: 'Başvurun inceleniyor',
      message:
        'Ziyaretçiler seni henüz göremiyor. Şimdiden her şeyi hazırla, onayla birlikte yayına girsin.',
    },
    rejected: {
      title: 'Başvurun onaylanmadı',
      message: 'Bilgileri düzeltip yeniden gönderebilirsin.',
    },
    suspended: {
      title: 'Sayfan yayından kaldırıldı',
      message:
        'Hiçbir şey silinmedi. Yeniden yayına girmek için şehir editörüne ulaş.',
    },
  },
  editorNote: 'Editörün notu',
  editProfile: 'Profili düzenle',
  resubmit: 'Yeniden gönder',
  contactEditor: 'Editöre yaz',
  viewVenue: 'Sayfanı gör',
  scanner: {
    title: 'Damga bas',
    subtitle: 'Üye ya da ödül kodunu okut',
    rewardsTitle: 'Ödül teslim et',
    rewardsSubtitle: 'Kazanılmış ödüller hâlâ geçerli',
  },
  cashierGuide: {
    title: 'Kasada',
    stamp: {
      title: 'Pasaportunu iste',
      message:
        'Müşterinin Pasaport sekmesindeki kodu okut. Kartı ilk damgayla açılır.',
    },
    reward: {
      title: 'Ödülleri de buradan okut',
      message: 'Dolan kart, tek kullanımlık bir ödül kodu verir.',
    },
    undo: {
      title: 'Yanlışlıkla mı bastın?',
      message: 'İki dakika içinde geri alabilirsin.',
    },
  },
  today: {
    title: 'Bugün',
    profileViews: 'Sayfa ziyareti',
    stamps: 'Damga',
    rewards: 'Verilen ödül',
    followers: 'Yeni takipçi',
  },
  checklist: {
    title: 'Kurulumu tamamla',
    progress: '{{done}}/{{total}}',
    has_photos: 'Kapak fotoğrafı ekle',
    has_hours: 'Çalışma saatlerini gir',
    has_menu: 'Menünü ya da fiyat listeni oluştur',
    has_table_codes: 'QR kodlarını yazdır',
    has_stamp_program: 'Damga kartı oluştur',
    has_campaign: 'İlk kampanyanı yayınla',
    has_team: 'Ekibini davet et',
  },
  groups: {
    page: 'Sayfan',
    publish: 'Şehir akışı',
    customers: 'Müşteriler',
    manage: 'Yönetim',
  },
  links: {
    BusinessProfileEditor: 'Profil ve saatler',
    MenuEditor: 'Menü ve fiyatlar',
    TableCodes: 'Masa QR kodları',
    CampaignManager: 'Kampanyalar',
    EventManager: 'Etkinlikler',
    StoryManager: 'Hikâyeler',
    StampPrograms: 'Damga kartları',
    BusinessReviews: 'Yorumlar',
    ReportCard: 'Karne',
    ContestPledges: 'Yarışma ödülleri',
    Team: 'Ekip',
    Plan: 'Paket',
  },
  switcher: {
    title: 'İşletmelerin',
    open: 'İşletme değiştir',
    add: 'Başka bir işletme ekle',
  },
  leave: {
    action: 'Ekipten ayrıl',
    title: '{{name}} ekibinden ayrılıyor musun?',
    message: 'Yeniden davet edilene kadar bu panele giremezsin.',
    done: 'Ekipten ayrıldın',
    write: '{{name}} ekibinden ayrılma',
  },
  withdraw: {
    action: 'Başvuruyu geri çek',
    title: '{{name}} başvurusu geri çekilsin mi?',
    message:
      'Profil, menü, QR kodları ve ekip silinir. Bu işlem geri alınamaz.',
    done: 'Başvurunu geri çektin',
    write: '{{name}} başvurusunu geri çekme',
  },
  unansweredCount: '{{count}} yorum yanıt bekliyor',
  deniedTitle: 'Bu panele erişimin yok',
  errors: {
    not_team_member:
      'Bu işletmenin ekibinde değilsin. İşletme sahibinden davet iste.',
  },
};

export const businessConsole = {en, tr};
