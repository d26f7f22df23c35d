const en = {
  title: 'Campaigns',
  order: 'Ending soonest first',
  detailTitle: 'Campaign',
  starts: 'Starts {{date}}',
  until: 'Until {{date}}',
  lastDayToday: 'Last day today',
  lastDayTomorrow: 'Last day tomorrow',
  ended: 'Ended',
  validity: 'Valid through the end of the last day',
  openVenue: 'See the venue',
  empty: {
    title: 'No campaigns right now',
    message: 'Follow the venues you like to hear first when one starts.',
  },
  errors: {
    campaign_ended: 'This campaign has ended. Duplicate it to run it again.',
    campaign_period_invalid:
      'The last day can’t be in the past or before the start.',
  },
};

const tr: typeof en = {
  title: 'Kampanyalar',
  order: 'Bitişi yaklaşanlar önce',
  detailTitle: 'Kampanya',
  starts: 'Başlangıç {{date}}',
  until: 'Son gün {{date}}',
  lastDayToday: 'Bugün son gün',
  lastDayTomorrow: 'Yarın son gün',
  ended: 'Sona erdi',
  validity: 'Son günün bitimine kadar geçerli',
  openVenue: 'Mekânı gör',
  empty: {
    title: 'Şu an kampanya yok',
    message: 'Sevdiğin mekânları takip et, yeni kampanyaları ilk sen duy.',
  },
  errors: {
    campaign_ended: 'Bu kampanya sona erdi. Yeniden yayınlamak için kopyala.',
    campaign_period_invalid: 'Son gün geçmişte veya başlangıçtan önce olamaz.',
  },
};

export const campaigns = {en, tr};
