const en = {
  title: 'Contest seasons',
  create: 'New season',
  emptyTitle: 'No seasons yet',
  emptyMessage:
    'Write five questions about the city, gather rewards from businesses and publish.',
  season: {
    title: 'Season',
    entries: 'Entries',
    winners: 'Winners',
    questions: 'Questions',
    rewards: 'Rewards',
    editDetails: 'Edit details',
  },
  checklist: {
    title: 'Before you publish',
    questions: 'Five questions ({{count}} written)',
    reward: 'At least one reward',
    dates: 'Future dates, clear of other seasons',
    done: 'Done',
    missing: 'Missing',
  },
  questions: {
    title: 'Questions',
    add: 'Add a question',
    locked: 'Questions are locked from the first entry.',
    numbered: 'Question {{number}}',
    text: 'Question',
    option: 'Option {{letter}}',
    correct: 'Correct answer',
    options: 'Options',
    optionsHint:
      'Fill in at least two, then tap the letter of the correct one.',
    markCorrect: '{{letter}} is correct',
    duplicate: 'Two options are the same.',
    blankCorrect: 'Mark a filled-in option as correct.',
  },
  rewards: {
    title: 'Rewards',
    footnote:
      'Businesses pledge rewards from their console. Add one here only if the business has agreed.',
    counts: '{{venue}} · {{issued}} issued, {{collected}} collected',
    add: 'Add a reward',
    remove: 'Remove {{reward}}',
    sponsor: 'Sponsor',
    search: 'Search businesses',
    noMatch: 'No listed business has that name.',
  },
  form: {
    title: 'Title',
    titlePlaceholder: 'How well do you know the city?',
    description: 'Description',
    rules: 'Extra rules',
    rulesHint: 'Shown below the standard rules.',
    startsAt: 'Starts',
    endsAt: 'Ends',
    endBeforeStart: 'The end must be after the start.',
  },
  publish: {
    title: 'Publish “{{title}}”?',
    nowMessage: 'It goes live now, and members who asked are notified.',
    laterMessage:
      'It goes live on {{time}}, and members who asked are notified then.',
  },
  end: {
    action: 'End the season now',
    title: 'End “{{title}}” now?',
    message:
      'Entries close and the correct answers become public. This can’t be undone.',
  },
  delete: {
    action: 'Delete the season',
    title: 'Delete “{{title}}”?',
    message: 'Its questions and pledged rewards are deleted too.',
  },
  writes: {
    save: 'Save the season “{{title}}”',
    publish: 'Publish the season “{{title}}”',
    end: 'End the season “{{title}}”',
    delete: 'Delete the season “{{title}}”',
  },
  errors: {
    season_needs_questions: 'A season needs five questions.',
    season_needs_reward: 'A season needs at least one reward.',
    season_end_in_past: 'The end date has already passed.',
    season_overlaps: 'These dates overlap “{{title}}”.',
    season_locked:
      'After the first entry, questions can’t change and the start can’t be postponed.',
    season_not_live: 'This season isn’t live.',
    season_has_entries: 'A season with entries can’t be deleted.',
  },
};

const tr: typeof en = {
  title: 'Yarışma sezonları',
  create: 'Yeni sezon',
  emptyTitle: 'Henüz sezon yok',
  emptyMessage:
    'Şehirle ilgili beş soru yaz, işletmelerden ödül topla ve yayınla.',
  season: {
    title: 'Sezon',
    entries: 'Katılım',
    winners: 'Kazanan',
    questions: 'Soru',
    rewards: 'Ödül',
    editDetails: 'Bilgileri düzenle',
  },
  checklist: {
    title: 'Yayınlamadan önce',
    questions: 'Beş soru ({{count}} tanesi yazıldı)',
    reward: 'En az bir ödül',
    dates: 'Başka sezonla çakışmayan, ileri bir tarih',
    done: 'Tamam',
    missing: 'Eksik',
  },
  questions: {
    title: 'Sorular',
    add: 'Soru ekle',
    locked: 'İlk katılımla birlikte sorular kilitlenir.',
    numbered: '{{number}}. soru',
    text: 'Soru',
    option: '{{letter}} şıkkı',
    correct: 'Doğru cevap',
    options: 'Şıklar',
    optionsHint: 'En az iki şık yaz, sonra doğru cevabın harfine dokun.',
    markCorrect: 'Doğru cevap {{letter}}',
    duplicate: 'İki şık birbirinin aynısı.',
    blankCorrect: 'Doldurduğun şıklardan doğru olanı işaretle.',
  },
  rewards: {
    title: 'Ödüller',
    footnote:
      'İşletmeler ödüllerini kendi panelinden ekler. Buradan yalnızca anlaştığın ödülleri ekle.',
    counts: '{{venue}} · {{issued}} kazanıldı, {{collected}} teslim edildi',
    add: 'Ödül ekle',
    remove: 'Kaldır: {{reward}}',
    sponsor: 'Sponsor',
    search: 'İşletme ara',
    noMatch: 'Bu adla yayında bir işletme yok.',
  },
  form: {
    title: 'Başlık',
    titlePlaceholder: 'Şehrini ne kadar tanıyorsun?',
    description: 'Açıklama',
    rules: 'Ek kurallar',
    rulesHint: 'Standart kuralların altında gösterilir.',
    startsAt: 'Başlangıç',
    endsAt: 'Bitiş',
    endBeforeStart: 'Bitiş, başlangıçtan sonra olmalı.',
  },
  publish: {
    title: '“{{title}}” yayınlansın mı?',
    nowMessage: 'Sezon hemen başlar; haber bekleyen üyelere bildirim gider.',
    laterMessage:
      'Sezon {{time}} tarihinde başlar; haber bekleyen üyelere o zaman bildirim gider.',
  },
  end: {
    action: 'Sezonu şimdi bitir',
    title: '“{{title}}” şimdi bitsin mi?',
    message:
      'Katılım kapanır ve doğru cevaplar açıklanır. Bu işlem geri alınamaz.',
  },
  delete: {
    action: 'Sezonu sil',
    title: '“{{title}}” silinsin mi?',
    message: 'Soruları ve eklenen ödülleri de silinir.',
  },
  writes: {
    save: '“{{title}}” sezonu',
    publish: '“{{title}}” sezonunu yayınlama',
    end: '“{{title}}” sezonunu bitirme',
    delete: '“{{title}}” sezonunu silme',
  },
  errors: {
    season_needs_questions: 'Bir sezonda beş soru olmalı.',
    season_needs_reward: 'Bir sezonda en az bir ödül olmalı.',
    season_end_in_past: 'Bitiş tarihi geçmiş.',
    season_overlaps: 'Bu tarihler “{{title}}” ile çakışıyor.',
    season_locked:
      'İlk katılımdan sonra sorular değiştirilemez, başlangıç ertelenemez.',
    season_not_live: 'Bu sezon yayında değil.',
    season_has_entries: 'Katılım almış bir sezon silinemez.',
  },
};

export const adminContests = {en, tr};
