const en = {
  title: 'Pending changes',
  emptyTitle: 'Everything is sent',
  emptyMessage:
    'Changes you make without a connection wait here and go out by themselves.',
  statuses: {
    waiting: 'Waiting',
    sending: 'Sending',
    uploading: 'Uploading photo',
    blocked: 'On hold',
    failed: 'Not sent',
    conflict: 'Conflict',
  },
  blockedHint: 'It follows an earlier change that hasn’t gone through.',
  yourInput: 'What you entered',
  resend: 'Send again',
  keepMine: 'Keep mine',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardMessage:
    '“{{description}}” won’t be sent, and what you entered will be lost.',
  overwriteTitle: 'Replace the newer edit?',
  overwriteMessage:
    'Your version will overwrite what was saved in the meantime.',
  failureToast: 'Not sent: {{description}}',
  review: 'Review',
};

const tr: typeof en = {
  title: 'Bekleyen değişiklikler',
  emptyTitle: 'Her şey gönderildi',
  emptyMessage:
    'İnternet yokken yaptığın değişiklikler burada bekler, bağlantı gelince kendiliğinden gider.',
  statuses: {
    waiting: 'Sırada',
    sending: 'Gönderiliyor',
    uploading: 'Fotoğraf yükleniyor',
    blocked: 'Beklemede',
    failed: 'Gönderilemedi',
    conflict: 'Çakışma',
  },
  blockedHint: 'Önce, bağlı olduğu değişikliğin gönderilmesi gerekiyor.',
  yourInput: 'Yazdıkların',
  resend: 'Tekrar gönder',
  keepMine: 'Benimkini kullan',
  discard: 'Sil',
  discardTitle: 'Bu değişiklik silinsin mi?',
  discardMessage:
    '“{{description}}” gönderilmeyecek ve girdiğin bilgiler kaybolacak.',
  overwriteTitle: 'Yeni düzenlemenin üzerine yazılsın mı?',
  overwriteMessage:
    'Bu arada kaydedilen bilgilerin yerini senin girdiklerin alacak.',
  failureToast: 'Gönderilemedi: {{description}}',
  review: 'İncele',
};

export const pendingWrites = {en, tr};
