const en = {
  title: 'Team',
  members: 'Members',
  invitations: 'Waiting for an answer',
  you: '{{name}} (you)',
  unnamed: 'Unnamed member',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
    cashier: 'Cashier',
  },
  roleDescriptions: {
    owner: 'Everything, with plan and team',
    staff: 'Everything but plan and team',
    cashier: 'Stamps and rewards only',
  },
  aloneTitle: 'Share the work',
  aloneMessage:
    'Invite your cashiers, and they stamp cards from their own phones.',
  invite: 'Invite someone',
  inviteHint: 'They sign in with this address and accept from their profile.',
  email: 'Email address',
  role: 'Role',
  sendInvitation: 'Send the invitation',
  invited: 'Invitation on its way',
  validUntil: '{{role}} · valid until {{date}}',
  queued: '{{role}} · waiting to be sent',
  revoke: {
    label: 'Cancel the invitation to {{email}}',
    title: 'Cancel this invitation?',
    message: '{{email}} will no longer be able to join.',
    confirm: 'Cancel the invitation',
    cancel: 'Keep it',
  },
  remove: {
    action: 'Remove from the team',
    title: 'Remove {{name}}?',
    message:
      'They lose access to the console and the scanner at once. Their stamps stay in the history.',
  },
  roleChanged: 'Role changed',
  writes: {
    invite: 'Invitation to {{email}}',
    revoke: 'Cancelling the invitation to {{email}}',
    changeRole: 'Role of {{name}}',
    remove: 'Removing {{name}} from the team',
  },
  errors: {
    already_team_member: 'That person is already in the team.',
    last_owner: 'A business needs an owner. Make someone else an owner first.',
    invitation_expired: 'This invitation has expired. Ask for a new one.',
    invitation_limit:
      'You have sent many invitations today. Try again tomorrow.',
  },
};

const tr: typeof en = {
  title: 'Ekip',
  members: 'Ekiptekiler',
  invitations: 'Bekleyen davetler',
  you: '{{name}} (sen)',
  unnamed: 'İsimsiz üye',
  roles: {
    owner: 'İşletme sahibi',
    staff: 'Çalışan',
    cashier: 'Kasiyer',
  },
  roleDescriptions: {
    owner: 'Paket ve ekip dahil her şey',
    staff: 'Paket ve ekip dışında her şey',
    cashier: 'Yalnızca damga basar ve ödül verir',
  },
  aloneTitle: 'İşi paylaş',
  aloneMessage:
    'Kasiyerlerini davet et, damgayı kendi telefonlarından bassınlar.',
  invite: 'Ekibe davet et',
  inviteHint: 'Bu adresle giriş yapıp daveti profilinden kabul eder.',
  email: 'E-posta adresi',
  role: 'Rol',
  sendInvitation: 'Daveti gönder',
  invited: 'Davet yolda',
  validUntil: '{{role}} · son gün {{date}}',
  queued: '{{role}} · gönderilmeyi bekliyor',
  revoke: {
    label: '{{email}} davetini geri çek',
    title: 'Davet geri çekilsin mi?',
    message: '{{email}} artık ekibe katılamayacak.',
    confirm: 'Daveti geri çek',
    cancel: 'Vazgeç',
  },
  remove: {
    action: 'Ekipten çıkar',
    title: '{{name}} ekipten çıkarılsın mı?',
    message:
      'Panele erişimi hemen kapanır, artık damga basamaz. Bastığı damgalar silinmez.',
  },
  roleChanged: 'Rol değişti',
  writes: {
    invite: '{{email}} daveti',
    revoke: '{{email}} davetini geri çekme',
    changeRole: '{{name}} için rol değişikliği',
    remove: '{{name}} adlı üyeyi ekipten çıkarma',
  },
  errors: {
    already_team_member: 'Bu kişi zaten ekipte.',
    last_owner:
      'İşletme sahipsiz kalamaz. Önce başka birini işletme sahibi yap.',
    invitation_expired: 'Bu davetin süresi dolmuş. Yeni bir davet iste.',
    invitation_limit: 'Bugün çok fazla davet gönderdin. Yarın tekrar dene.',
  },
};

export const team = {en, tr};
