const en = {
  title: 'Events',
  cityTitle: 'City events',
  create: 'New event',
  edit: 'Edit event',
  duplicateHint: 'Same details, on a later date',
  moveNotice:
    'If the time or the location changes, everyone who saved this event is told.',
  sections: {details: 'Details', schedule: 'Time', location: 'Location'},
  steps: {
    details: 'What’s on?',
    schedule: 'When is it?',
    location: 'Where is it?',
  },
  fields: {
    title: 'Event name',
    titlePlaceholder: 'Friday jazz night',
    type: 'Type',
    description: 'Description',
    descriptionHint: 'Mention tickets, booking and any age limit.',
    date: 'Date',
    allDay: 'All day',
    startTime: 'Starts',
    endTime: 'Ends',
    nextDayHint: 'The next day',
    endDate: 'End date',
    endDateHint: 'Only for events that last several days.',
    venueName: 'Venue name',
  },
  cancel: {
    action: 'Cancel event',
    keep: 'Keep it',
    title: 'Cancel “{{title}}”?',
    message: 'Everyone who saved it is told. This can’t be undone.',
  },
  empty: {
    current: {
      title: 'Nothing planned yet',
      message:
        'Add a concert, exhibition, workshop or festival and it appears in the city’s calendar.',
    },
    past: {
      title: 'No past events',
      message: 'Finished and cancelled events are kept here, ready to repeat.',
    },
  },
  writes: {save: 'Save event “{{title}}”', cancel: 'Cancel event “{{title}}”'},
};

const tr: typeof en = {
  title: 'Etkinlikler',
  cityTitle: 'Şehir etkinlikleri',
  create: 'Yeni etkinlik',
  edit: 'Etkinliği düzenle',
  duplicateHint: 'Aynı bilgilerle, ileri bir tarihe',
  moveNotice:
    'Zaman ya da yer değişirse etkinliği favorilerine ekleyen herkese haber veririz.',
  sections: {details: 'Bilgiler', schedule: 'Zaman', location: 'Yer'},
  steps: {
    details: 'Nasıl bir etkinlik?',
    schedule: 'Ne zaman?',
    location: 'Nerede?',
  },
  fields: {
    title: 'Etkinliğin adı',
    titlePlaceholder: 'Cuma caz gecesi',
    type: 'Tür',
    description: 'Açıklama',
    descriptionHint: 'Bilet, rezervasyon ve varsa yaş sınırını yaz.',
    date: 'Tarih',
    allDay: 'Tüm gün',
    startTime: 'Başlangıç',
    endTime: 'Bitiş',
    nextDayHint: 'Ertesi gün',
    endDate: 'Bitiş tarihi',
    endDateHint: 'Yalnızca birkaç gün süren etkinlikler için.',
    venueName: 'Mekânın adı',
  },
  cancel: {
    action: 'Etkinliği iptal et',
    keep: 'Vazgeç',
    title: '“{{title}}” iptal edilsin mi?',
    message:
      'Favorilerine ekleyen herkese haber veririz. Bu işlem geri alınamaz.',
  },
  empty: {
    current: {
      title: 'Henüz planlanan etkinlik yok',
      message:
        'Konser, sergi, atölye ya da festival ekle, şehrin takviminde görünsün.',
    },
    past: {
      title: 'Geçmiş etkinlik yok',
      message:
        'Biten ve iptal edilen etkinlikler burada durur, dilersen tekrarlarsın.',
    },
  },
  writes: {
    save: '“{{title}}” etkinliği',
    cancel: '“{{title}}” etkinliğinin iptali',
  },
};

export const eventManager = {en, tr};
