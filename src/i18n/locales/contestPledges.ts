const en = {
  title: 'Contest rewards',
  intro: {
    title: 'Bring the winners to your door',
    pledge: 'Pledge a reward, and your venue is shown as a sponsor.',
    win: 'Winners get the sponsors’ rewards in turn.',
    collect: 'They come to you, and you scan their code at the till.',
  },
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
  intro: {
    title: 'Kazananlar sana gelsin',
    pledge: 'Bir ödül koy, mekânın yarışmada sponsor olarak görünsün.',
    win: 'Sponsorların ödülleri kazananlara sırayla dağıtılır.',
    collect: 'Kazanan mekânına gelir, kodunu kasada okutursun.',
  },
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
    create: 'Yarışmaya “{{reward}}” ödülünü ekleme',
    withdraw: '“{{reward}}” ödülünü yarışmadan çekme',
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
