const en = {
  title: 'Stories',
  ring: {unseen: '{{name}}, new story', seen: '{{name}}, story seen'},
  progress: 'Story {{number}} of {{total}}',
  previous: 'Previous story',
  next: 'Next story',
  pause: 'Pause',
  play: 'Play',
  openVenue: 'See the venue',
  photoFailed: 'The photo didn’t load.',
  expired: {
    title: 'This story is over',
    message: 'Stories stay up for 24 hours.',
  },
  report: {
    action: 'Report',
    title: 'Report this story',
    subtitle: 'An editor will check it. The venue won’t see who reported it.',
    done: 'Thanks. You won’t see this story again.',
    reasons: {
      offensive: 'Offensive or inappropriate',
      misleading: 'Misleading',
      spam: 'Spam',
      other: 'Something else',
    },
  },
  writes: {report: 'Report a story of {{name}}'},
  errors: {
    story_limit_reached:
      'You can have {{limit}} stories at a time. End one to post another.',
    story_moderated:
      'This story was reported or removed, so it can’t be changed or reposted.',
    story_already_decided: 'Another editor has already decided on this story.',
  },
};

const tr: typeof en = {
  title: 'Hikâyeler',
  ring: {unseen: '{{name}}, yeni hikâye', seen: '{{name}}, hikâye görüldü'},
  progress: 'Hikâye {{number}}/{{total}}',
  previous: 'Önceki hikâye',
  next: 'Sonraki hikâye',
  pause: 'Duraklat',
  play: 'Oynat',
  openVenue: 'Mekânı gör',
  photoFailed: 'Fotoğraf yüklenemedi.',
  expired: {
    title: 'Bu hikâyenin süresi doldu',
    message: 'Hikâyeler 24 saat yayında kalır.',
  },
  report: {
    action: 'Şikâyet et',
    title: 'Hikâyeyi şikâyet et',
    subtitle: 'Bir editör inceleyecek. Mekân, kimin şikâyet ettiğini görmez.',
    done: 'Teşekkürler. Bu hikâyeyi bir daha görmeyeceksin.',
    reasons: {
      offensive: 'Rahatsız edici veya uygunsuz',
      misleading: 'Yanıltıcı',
      spam: 'Spam',
      other: 'Başka bir neden',
    },
  },
  writes: {report: '{{name}} hikâyesini şikâyet et'},
  errors: {
    story_limit_reached:
      'Aynı anda en fazla {{limit}} hikâyen olabilir. Yenisi için birini bitir.',
    story_moderated:
      'Şikâyet edilen veya kaldırılan hikâye değiştirilemez, yeniden paylaşılamaz.',
    story_already_decided: 'Başka bir editör bu hikâye için karar verdi.',
  },
};

export const stories = {en, tr};
