const en = {
  title: 'Contest rewards',
  intro:
    'Pledge a reward and your venue is shown as a sponsor. Winners get the sponsors’ rewards in turn and come to you to collect them.',
  emptyTitle: 'No season to sponsor yet',
  emptyMessage:
    'When the city editors plan the next contest season, you can pledge a reward here.',
  upcoming: 'In preparation',
  issued: 'Issued',
  collected: 'Collected',
  withdrawn: 'Withdrawn',
  pledge: 'Pledge a reward',
  scan: 'Scan a reward code',
  form: {
    reward: 'Reward',
    placeholder: 'Coffee for two',
    hint: 'There’s no cap on winners, but you can withdraw while another sponsor remains.',
    submit: 'Pledge it',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw “{{reward}}”?',
    message:
      'New winners won’t get it. Codes that were already issued stay valid.',
  },
  writes: {
    create: 'Pledge “{{reward}}” to the contest',
    withdraw: 'Withdraw “{{reward}}” from the contest',
  },
  errors: {
    already_pledged: 'This business already has a reward in this season.',
    pledge_business_unlisted:
      'A business can pledge a reward once it’s listed.',
    last_pledge:
      'This is the season’s only reward. It can be withdrawn once there is another.',
  },
};

const tr: typeof en = {
  title: 'Yarışma ödülleri',
  intro:
    'Yarışmaya bir ödül koy, mekânın sponsor olarak görünsün. Ödüller kazananlara sırayla dağıtılır; kazananlar ödülünü almaya sana gelir.',
  emptyTitle: 'Henüz sponsor olabileceğin bir sezon yok',
  emptyMessage:
    'Şehir editörleri yeni sezonu planladığında buradan sponsor olabilirsin.',
  upcoming: 'Hazırlanıyor',
  issued: 'Kazanılan',
  collected: 'Teslim edilen',
  withdrawn: 'Geri çekildi',
  pledge: 'Sponsor ol',
  scan: 'Ödül kodu okut',
  form: {
    reward: 'Ödül',
    placeholder: 'İki kişilik kahve',
    hint: 'Kazanan sayısı sınırsızdır; başka bir sponsor olduğu sürece ödülünü geri çekebilirsin.',
    submit: 'Ödülü ekle',
  },
  withdraw: {
    action: 'Geri çek',
    title: '“{{reward}}” geri çekilsin mi?',
    message:
      'Yeni kazananlara verilmez. Daha önce verilen kodlar geçerli kalır.',
  },
  writes: {
    create: 'Yarışmaya “{{reward}}” ödülünü ekle',
    withdraw: '“{{reward}}” ödülünü yarışmadan çek',
  },
  errors: {
    already_pledged: 'Bu işletmenin bu sezonda zaten bir ödülü var.',
    pledge_business_unlisted:
      'Sponsor olmak için işletmenin yayında olması gerekiyor.',
    last_pledge:
      'Bu, sezonun tek ödülü. Başka bir ödül eklenince geri çekilebilir.',
  },
};

export const contestPledges = {en, tr};
