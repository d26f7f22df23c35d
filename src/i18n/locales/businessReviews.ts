const en = {
  unanswered: 'Unanswered',
  unansweredWithCount: 'Unanswered · {{count}}',
  hidden_one:
    '{{count}} reported review is hidden until an editor decides. It still counts in your rating.',
  hidden_other:
    '{{count}} reported reviews are hidden until an editor decides. They still count in your rating.',
  reply: 'Reply',
  editReply: 'Edit reply',
  deleteReply: 'Delete reply',
  sheet: {
    title: 'Reply to {{name}}',
    label: 'Your reply',
    hint: 'Everyone sees it under the review.',
    submit: 'Post reply',
    saved: 'Your reply is saved.',
  },
  deletion: {
    title: 'Delete your reply?',
    message: 'Your reply to {{name}} will be deleted. The review stays.',
  },
  empty: {
    title: 'No reviews yet',
    message:
      'Invite your customers to rate you on Damga. You can answer each review here.',
    answeredTitle: 'You’ve answered every review',
    answeredMessage: 'New reviews will wait for you here.',
  },
  writes: {
    saveReply: 'Your reply to {{name}}',
    deleteReply: 'Delete your reply to {{name}}',
  },
};

const tr: typeof en = {
  unanswered: 'Yanıt bekleyen',
  unansweredWithCount: 'Yanıt bekleyen · {{count}}',
  hidden_one:
    'Şikâyet edilen {{count}} yorum, editör karar verene kadar gizli. Puanına hâlâ dahil.',
  hidden_other:
    'Şikâyet edilen {{count}} yorum, editör karar verene kadar gizli. Puanına hâlâ dahil.',
  reply: 'Yanıtla',
  editReply: 'Yanıtı düzenle',
  deleteReply: 'Yanıtı sil',
  sheet: {
    title: '{{name}} için yanıtın',
    label: 'Yanıtın',
    hint: 'Yorumun altında herkese görünür.',
    submit: 'Yanıtı paylaş',
    saved: 'Yanıtın kaydedildi.',
  },
  deletion: {
    title: 'Yanıtın silinsin mi?',
    message: '{{name}} için yazdığın yanıt silinir. Yorum yerinde kalır.',
  },
  empty: {
    title: 'Henüz yorum yok',
    message:
      'Müşterilerini Damga’da puan vermeye davet et. Her yorumu buradan yanıtlayabilirsin.',
    answeredTitle: 'Bütün yorumları yanıtladın',
    answeredMessage: 'Yeni yorumlar seni burada bekleyecek.',
  },
  writes: {
    saveReply: '{{name}} için yanıtın',
    deleteReply: '{{name}} için yanıtını silme',
  },
};

export const businessReviews = {en, tr};
