const en = {
  title: 'Events',
  detailTitle: 'Event',
  view: {label: 'Calendar view', week: 'Week', month: 'Month'},
  types: {
    concert: 'Concerts',
    festival: 'Festivals',
    exhibition: 'Exhibitions',
    workshop: 'Workshops',
  },
  states: {cancelled: 'Cancelled', ended: 'Ended', started: 'On now'},
  allDay: 'All day',
  lastDay: 'Last day',
  untilTime: 'Until {{time}}',
  untilDate: 'Until {{date}}',
  startAndEnd: 'Starts at {{startTime}}, ends at {{endTime}}',
  dayWithEvents: '{{date}}, has events',
  previous: {week: 'Previous week', month: 'Previous month'},
  next: {week: 'Next week', month: 'Next month'},
  empty: {
    title: 'Nothing planned yet',
    week: 'There are no events on these days. Take a look at the next week.',
    day: 'Nothing is on that day. Try a day marked with a dot.',
    month: 'There are no events this month. Take a look at the next one.',
    filtered: 'There are no events of this type on the chosen dates.',
  },
  offlinePartial:
    'You’re offline. These events were saved earlier; connect to see them all.',
  organizer: 'Organiser',
  addToCalendar: 'Add to calendar',
  cancelledNotice: 'The organiser cancelled this event.',
  endedNotice: 'This event has ended.',
  browse: 'See other events',
  feed: {
    title: 'City calendar',
    open: 'Subscribe to the city calendar',
    message:
      'Every event in the city appears in your own calendar and stays up to date, cancellations included.',
    subscribe: 'Subscribe',
    share: 'Share the link',
  },
  errors: {
    event_in_past: 'The event must end in the future.',
    event_closed: 'This event has ended or was cancelled, so it can’t change.',
    ends_before_start: 'The end must be after the start.',
    event_too_long: 'An event can last a year at most.',
  },
};

const tr: typeof en = {
  title: 'Etkinlikler',
  detailTitle: 'Etkinlik',
  view: {label: 'Takvim görünümü', week: 'Hafta', month: 'Ay'},
  types: {
    concert: 'Konserler',
    festival: 'Festivaller',
    exhibition: 'Sergiler',
    workshop: 'Atölyeler',
  },
  states: {cancelled: 'İptal edildi', ended: 'Sona erdi', started: 'Sürüyor'},
  allDay: 'Tüm gün',
  lastDay: 'Son gün',
  untilTime: 'Bitiş {{time}}',
  untilDate: 'Son gün {{date}}',
  startAndEnd: 'Başlangıç {{startTime}}, bitiş {{endTime}}',
  dayWithEvents: '{{date}}, etkinlik var',
  previous: {week: 'Önceki hafta', month: 'Önceki ay'},
  next: {week: 'Sonraki hafta', month: 'Sonraki ay'},
  empty: {
    title: 'Henüz etkinlik yok',
    week: 'Bu günler için bir şey planlanmamış. Sonraki haftaya göz at.',
    day: 'Seçtiğin gün boş. Takvimde noktayla işaretli günlere bak.',
    month: 'Bu ay için bir şey planlanmamış. Sonraki aya göz at.',
    filtered: 'Seçtiğin tarihlerde bu türde etkinlik yok.',
  },
  offlinePartial:
    'Çevrimdışısın. Bunlar önceden kaydedilen etkinlikler; tümünü görmek için internete bağlan.',
  organizer: 'Düzenleyen',
  addToCalendar: 'Takvime ekle',
  cancelledNotice: 'Bu etkinlik iptal edildi.',
  endedNotice: 'Bu etkinlik sona erdi.',
  browse: 'Diğer etkinliklere bak',
  feed: {
    title: 'Şehir takvimi',
    open: 'Şehir takvimine abone ol',
    message:
      'Şehirdeki bütün etkinlikler kendi takviminde görünür; değişiklikler ve iptaller kendiliğinden güncellenir.',
    subscribe: 'Abone ol',
    share: 'Bağlantıyı paylaş',
  },
  errors: {
    event_in_past: 'Etkinliğin bitişi ileri bir tarihte olmalı.',
    event_closed: 'Sona eren veya iptal edilen etkinlik değiştirilemez.',
    ends_before_start: 'Bitiş, başlangıçtan sonra olmalı.',
    event_too_long: 'Bir etkinlik en fazla bir yıl sürebilir.',
  },
};

export const events = {en, tr};
