const en = {
  mapOf: 'Map of {{name}}',
  location: 'Location',
  backToDiscover: 'Go to Discover',
  showAll: 'Show all',
};

const tr: typeof en = {
  mapOf: '{{name}} haritası',
  location: 'Konum',
  backToDiscover: 'Keşfet’e git',
  showAll: 'Tümünü göster',
};

export const content = {en, tr};
