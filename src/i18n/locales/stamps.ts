const en = {
  progress: '{{stampCount}} of {{stampsNeeded}}',
  gridLabel: '{{stampCount}} of {{stampsNeeded}} stamps',
  remaining_one: '{{count}} more stamp: {{reward}}',
  remaining_other: '{{count}} more stamps: {{reward}}',
  notStarted: 'Collect {{count}} stamps: {{reward}}',
  ready: 'Ready: {{reward}}',
  status: {active: 'Active', paused: 'Paused', archived: 'Ended'},
  voucher: {
    source: {stamp_card: 'Stamp reward', contest: 'Contest reward'},
    qrLabel: 'Reward QR code',
    code: 'Reward code',
    instruction: 'Show this at the till. It works once, at {{venue}}.',
    pending: 'Not valid yet',
    pendingMessage: 'Your code appears here as soon as you’re back online.',
    collected: 'Collected',
    collectedAt: 'You collected this reward on {{time}}. Enjoy!',
  },
  events: {
    stamp: 'Stamp',
    undone: 'Void',
    undo: 'Undo',
    redemption: 'Reward',
  },
};

const tr: typeof en = {
  progress: '{{stampCount}} / {{stampsNeeded}}',
  gridLabel: '{{stampsNeeded}} damgadan {{stampCount}} tanesi tamam',
  remaining_one: '{{count}} damga kaldı: {{reward}}',
  remaining_other: '{{count}} damga kaldı: {{reward}}',
  notStarted: '{{count}} damga topla: {{reward}}',
  ready: 'Hazır: {{reward}}',
  status: {active: 'Yayında', paused: 'Duraklatıldı', archived: 'Sona erdi'},
  voucher: {
    source: {stamp_card: 'Damga ödülü', contest: 'Yarışma ödülü'},
    qrLabel: 'Ödülün QR kodu',
    code: 'Ödül kodu',
    instruction: '{{venue}} kasasında göster. Tek kullanımlıktır.',
    pending: 'Henüz geçerli değil',
    pendingMessage: 'İnternete bağlandığın anda kodun burada görünecek.',
    collected: 'Teslim alındı',
    collectedAt: '{{time}}. Keyfini çıkar!',
  },
  events: {
    stamp: 'Damga',
    undone: 'İptal',
    undo: 'Geri alma',
    redemption: 'Ödül',
  },
};

export const stamps = {en, tr};
