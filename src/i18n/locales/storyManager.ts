const en = {
  title: 'Stories',
  create: 'New story',
  edit: 'Edit caption',
  repost: 'Post again',
  repostHint: 'Same photo, for another 24 hours',
  photoExpired: 'The photo was deleted a week after the story ended.',
  photoHint: 'An upright photo fills the screen best.',
  photoRequired: 'Choose a photo for your story.',
  caption: 'Caption',
  captionHint: 'A story stays on Discover for 24 hours.',
  untitled: 'Story without a caption',
  endsAt: 'Ends: {{time}}',
  postedAt: 'Posted: {{time}}',
  statuses: {
    current: 'Live',
    ended: 'Ended',
    reported: 'Reported, under review',
    hidden: 'Hidden for review',
    removed: 'Removed by an editor',
  },
  end: {
    action: 'End story',
    title: 'End this story?',
    message: 'It leaves Discover at once and moves to Past.',
  },
  empty: {
    current: {
      title: 'Show what’s happening today',
      message: 'One photo puts you at the top of Discover for 24 hours.',
    },
    past: {
      title: 'No past stories',
      message:
        'A story that has ended can be posted again from here for a week.',
    },
  },
  writes: {save: 'Save a story', end: 'End a story'},
};

const tr: typeof en = {
  title: 'Hikâyeler',
  create: 'Yeni hikâye',
  edit: 'Yazıyı düzenle',
  repost: 'Yeniden paylaş',
  repostHint: 'Aynı fotoğrafla 24 saat daha',
  photoExpired: 'Fotoğraf, hikâye bittikten bir hafta sonra silindi.',
  photoHint: 'Dikey fotoğraflar ekranı daha iyi doldurur.',
  photoRequired: 'Hikâyen için bir fotoğraf seç.',
  caption: 'Yazı',
  captionHint: 'Hikâyeler 24 saat boyunca Keşfet’te kalır.',
  untitled: 'Yazısız hikâye',
  endsAt: 'Bitiş: {{time}}',
  postedAt: 'Paylaşım: {{time}}',
  statuses: {
    current: 'Yayında',
    ended: 'Sona erdi',
    reported: 'Şikâyet inceleniyor',
    hidden: 'İnceleme için gizlendi',
    removed: 'Editör kaldırdı',
  },
  end: {
    action: 'Hikâyeyi bitir',
    title: 'Hikâye bitirilsin mi?',
    message: 'Keşfet’ten hemen kalkar, Geçmiş’e taşınır.',
  },
  empty: {
    current: {
      title: 'Bugün neler olduğunu paylaş',
      message:
        'Tek bir fotoğrafla 24 saat boyunca Keşfet’in en üstünde yer al.',
    },
    past: {
      title: 'Geçmiş hikâye yok',
      message:
        'Biten hikâyeleri bir hafta boyunca buradan yeniden paylaşabilirsin.',
    },
  },
  writes: {save: 'Hikâye paylaşımı', end: 'Hikâyeyi bitirme'},
};

export const storyManager = {en, tr};
