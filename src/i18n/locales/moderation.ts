const en = {
  title: 'Moderation',
  subtitle: 'Oldest first',
  tabs: {reviews: 'Reviews', stories: 'Stories'},
  keep: 'Keep',
  remove: 'Remove',
  reposted: 'Edited or posted again',
  hiddenStory: 'Hidden until you decide',
  removeTitles: {review: 'Remove this review', story: 'Remove this story'},
  reasonHint: 'Its author reads this, so name the rule that it broke.',
  decided: {
    review: {keep: 'Review kept', remove: 'Review removed'},
    story: {keep: 'Story kept', remove: 'Story removed'},
  },
  empty: {
    reviews: 'No reported reviews',
    stories: 'No reported stories',
    message: 'What members report waits here for your decision.',
  },
  writes: {
    review: {
      keep: 'Keep a review of {{name}}',
      remove: 'Remove a review of {{name}}',
    },
    story: {
      keep: 'Keep a story of {{name}}',
      remove: 'Remove a story of {{name}}',
    },
  },
};

const tr: typeof en = {
  title: 'Şikâyetler',
  subtitle: 'En eski en üstte',
  tabs: {reviews: 'Yorumlar', stories: 'Hikâyeler'},
  keep: 'Yayında kalsın',
  remove: 'Kaldır',
  reposted: 'Düzenlendi ya da yeniden yazıldı',
  hiddenStory: 'Sen karar verene kadar gizli',
  removeTitles: {review: 'Yorumu kaldır', story: 'Hikâyeyi kaldır'},
  reasonHint: 'Paylaşan kişi bunu okuyacak, hangi kurala uymadığını yaz.',
  decided: {
    review: {keep: 'Yorum yayında kalıyor', remove: 'Yorum kaldırıldı'},
    story: {keep: 'Hikâye yayında kalıyor', remove: 'Hikâye kaldırıldı'},
  },
  empty: {
    reviews: 'Şikâyet edilen yorum yok',
    stories: 'Şikâyet edilen hikâye yok',
    message: 'Üyelerin şikâyet ettikleri burada kararını bekler.',
  },
  writes: {
    review: {
      keep: '{{name}} yorumunu yayında tut',
      remove: '{{name}} yorumunu kaldır',
    },
    story: {
      keep: '{{name}} hikâyesini yayında tut',
      remove: '{{name}} hikâyesini kaldır',
    },
  },
};

export const moderation = {en, tr};
