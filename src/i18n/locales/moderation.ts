const en = {
  title: 'Moderation',
  subtitle: 'Oldest first',
  tabs: {reviews: 'Reviews', stories: 'Stories'},
  keep: 'Keep',
  remove: 'Remove',
  reposted: 'Edited or posted again',
  hiddenStory: 'Hidden until you decide',
  removeTitles: {review: 'Remove this review', story: 'Remove this story'},
  commonReasons: {
    spam: 'Contains advertising',
    offensive: 'Contains insults',
    misleading: 'Misleads readers',
    privacy: 'Shares personal data',
  },
  reasonHint: 'Its author reads this, so name the rule that it broke.',
  decided: {
    review: {keep: 'Review kept', remove: 'Review removed'},
    story: {keep: 'Story kept', remove: 'Story removed'},
  },
  empty: {
    reviews: 'No reported reviews',
    stories: 'No reported stories',
    message: 'When a member reports something, it waits here for you.',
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
  commonReasons: {
    spam: 'Reklam içeriyor',
    offensive: 'Hakaret içeriyor',
    misleading: 'Yanıltıcı bilgi var',
    privacy: 'Kişisel bilgi içeriyor',
  },
  reasonHint: 'Paylaşan kişi bunu okuyacak, hangi kurala uymadığını yaz.',
  decided: {
    review: {keep: 'Yorum yayında kalıyor', remove: 'Yorum kaldırıldı'},
    story: {keep: 'Hikâye yayında kalıyor', remove: 'Hikâye kaldırıldı'},
  },
  empty: {
    reviews: 'Şikâyet edilen yorum yok',
    stories: 'Şikâyet edilen hikâye yok',
    message: 'Yeni bir şikâyet gelince burada göreceksin.',
  },
  writes: {
    review: {
      keep: '{{name}} yorumunu yayında tutma',
      remove: '{{name}} yorumunu kaldırma',
    },
    story: {
      keep: '{{name}} hikâyesini yayında tutma',
      remove: '{{name}} hikâyesini kaldırma',
    },
  },
};

export const moderation = {en, tr};
