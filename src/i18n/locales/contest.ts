const en = {
  title: 'City contest',
  offline: 'You’re offline. Sending your answers needs a connection.',
  timeLeft: {
    days_one: '{{count}} day left',
    days_other: '{{count}} days left',
    hours_one: '{{count}} hour left',
    hours_other: '{{count}} hours left',
    minutes_one: '{{count}} minute left',
    minutes_other: '{{count}} minutes left',
  },
  phases: {
    draft: 'Draft',
    scheduled: 'Scheduled',
    live: 'Live',
    ended: 'Ended',
  },
  banner: {
    invite: 'Five right answers win a reward',
    entered: 'You’re in. See your result',
  },
  facts: {questions: '5 questions', entry: 'One entry'},
  start: 'Start the quiz',
  editorNote: 'Editors prepare the questions, so they can’t enter.',
  rewardsTitle: 'Rewards and sponsors',
  rules: {
    title: 'Rules',
    entry:
      'You can enter once a season. Answers can’t be changed after you send them.',
    reward:
      'Five correct answers win a reward. Winners get the sponsors’ rewards in turn.',
    voucher: 'A reward works once, at its sponsor only. Entering is free.',
    end: 'Entries close on {{time}}. The correct answers are shown after that.',
    editors: 'City editors can’t enter.',
  },
  quiz: {
    questionProgress: 'Question {{number}} of {{count}}',
    lastStep: 'Last step',
    reviewTitle: 'Check your answers',
    reviewDescription:
      'Tap an answer to change it. You can send them only once.',
    submit: 'Send my answers',
    chooseAnswer: 'Choose an answer to continue.',
    backToContest: 'Back to the contest',
    closedTitle: 'Your answers weren’t entered',
  },
  result: {
    wonTitle: 'Five out of five!',
    wonMessage: 'Here is your reward. It’s in your passport too.',
    lostTitle: 'Not this time',
    lostMessage:
      'At least one answer wasn’t right. The correct answers are shown on {{time}}.',
    answersTitle: 'Your answers',
  },
  idle: {
    title: 'No season is running right now',
    message:
      'Each season asks five questions about the city. Get them all right and a local venue treats you.',
    nextSeason: '“{{title}}” starts on {{time}}.',
    notify: 'Notify me',
    notifyHint: 'A notification and an email when a new season starts.',
    previousTitle: 'Last season’s answers',
    yourAnswer: 'You answered: {{answer}}',
    correctAnswer: 'You got this one right',
  },
  errors: {
    season_ended: 'This season has ended.',
    already_entered:
      'This account or email address has already entered this season.',
    editor_cannot_enter: 'Editors can’t enter the contest.',
    questions_changed:
      'The questions changed while you were answering. Start again to see the new ones.',
    invalid_answer: 'One of the answers isn’t among the options.',
  },
};

const tr: typeof en = {
  title: 'Şehir yarışması',
  offline: 'Çevrimdışısın. Cevaplarını göndermek için internet gerekiyor.',
  timeLeft: {
    days_one: '{{count}} gün kaldı',
    days_other: '{{count}} gün kaldı',
    hours_one: '{{count}} saat kaldı',
    hours_other: '{{count}} saat kaldı',
    minutes_one: '{{count}} dakika kaldı',
    minutes_other: '{{count}} dakika kaldı',
  },
  phases: {
    draft: 'Taslak',
    scheduled: 'Planlandı',
    live: 'Yayında',
    ended: 'Sona erdi',
  },
  banner: {
    invite: 'Beş soruyu bil, ödülü kap',
    entered: 'Katıldın. Sonucuna bak',
  },
  facts: {questions: '5 soru', entry: 'Tek hak'},
  start: 'Yarışmaya başla',
  editorNote:
    'Soruları editörler hazırlıyor; bu yüzden yarışmaya katılamazsın.',
  rewardsTitle: 'Ödüller ve sponsorlar',
  rules: {
    title: 'Kurallar',
    entry:
      'Her sezona bir kez katılabilirsin. Gönderdiğin cevaplar değiştirilemez.',
    reward:
      'Beş soruyu da bilen ödül kazanır. Sponsorların ödülleri kazananlara sırayla verilir.',
    voucher:
      'Ödül tek kullanımlıktır ve yalnızca sponsorunda geçer. Katılım ücretsizdir.',
    end: 'Son katılım: {{time}}. Doğru cevaplar ardından açıklanır.',
    editors: 'Şehir editörleri katılamaz.',
  },
  quiz: {
    questionProgress: 'Soru {{number}} / {{count}}',
    lastStep: 'Son adım',
    reviewTitle: 'Cevaplarına son kez bak',
    reviewDescription: 'Tek gönderme hakkın var. Değiştirmek istediğine dokun.',
    submit: 'Gönder',
    chooseAnswer: 'Devam etmek için bir cevap seç.',
    backToContest: 'Yarışmaya dön',
    closedTitle: 'Cevapların kaydedilmedi',
  },
  result: {
    wonTitle: 'Beşte beş!',
    wonMessage: 'İşte ödülün. Pasaportuna da ekledik.',
    lostTitle: 'Bu sefer olmadı',
    lostMessage:
      'En az bir cevabın yanlış. Doğru cevaplar sezon bitince açıklanacak: {{time}}',
    answersTitle: 'Cevapların',
  },
  idle: {
    title: 'Şu an açık bir yarışma yok',
    message:
      'Her sezon şehirle ilgili beş soru soruyoruz. Hepsini bil, şehrin mekânlarından ödül kazan.',
    nextSeason: 'Sıradaki sezon “{{title}}”. Başlangıç: {{time}}',
    notify: 'Bana haber ver',
    notifyHint: 'Yeni sezon başlayınca bildirim ve e\u2011posta gönderelim.',
    previousTitle: 'Geçen sezonun cevapları',
    yourAnswer: 'Senin cevabın: {{answer}}',
    correctAnswer: 'Bunu doğru bildin',
  },
  errors: {
    season_ended: 'Bu sezon sona erdi.',
    already_entered: 'Bu sezona bu e\u2011posta adresiyle zaten katıldın.',
    editor_cannot_enter: 'Editörler yarışmaya katılamaz.',
    questions_changed:
      'Sen cevaplarken sorular değişti. Yenilerini görmek için baştan başla.',
    invalid_answer: 'Cevaplardan biri seçenekler arasında yok.',
  },
};

export const contest = {en, tr};
