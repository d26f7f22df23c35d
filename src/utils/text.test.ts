import {
  compareTurkish,
  convertToUpperCase,
  formatOverline,
  formatWrappableEmail,
  getInitials,
  matchesQuery,
} from './text';

describe('matchesQuery', () => {
  test.each([
    ['izmir', 'İzmir'],
    ['isik', 'Işık'],
    ['ciborek', 'ÇİBÖREK'],
    ['sis kagit', 'Kağıt Şiş'],
    ['kop', 'Köprübaşı Kahve'],
    ['  ', 'Latte'],
  ])('%p matches %p', (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test('does not match inside a word', () => {
    expect(matchesQuery('Çibörek', 'borek')).toBe(false);
  });

  test('requires every word of the query', () => {
    expect(matchesQuery('Kağıt Şiş', 'kagit kebap')).toBe(false);
  });
});

test.each([
  ['Cam', 'Çay'],
  ['Çay', 'Dere'],
  ['Irmak', 'İnci'],
  ['ada', 'Bahçe'],
  ['Kâğıt', 'Kahve'],
  ['Su Bar', 'Suadiye'],
])('compareTurkish orders %p before %p', (first, second) => {
  expect([second, first].sort(compareTurkish)).toEqual([first, second]);
});

test.each([
  ['tr', 'SERGİ ILIK'],
  ['en', 'SERGI ILIK'],
] as const)(
  'convertToUpperCase follows the rules of %s',
  (language, expected) => {
    expect(convertToUpperCase('sergi ılık', language)).toBe(expected);
  },
);

test.each([
  ['ipek nur ışık', 'İI'],
  ['Deniz', 'D'],
  [' ', ''],
])('getInitials(%p) is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

describe('formatOverline', () => {
  test('a name keeps its Turkish casing in an English overline', () => {
    const overline = formatOverline('Historic site', 'Eskişehir');

    expect(convertToUpperCase(overline, 'en')).toBe(
      'HISTORIC SITE · ESKİŞEHİR',
    );
  });

  test('an empty name leaves no separator', () => {
    expect(formatOverline('Park', '')).toBe('Park');
  });
});

test('an email address can wrap before each dot and the at sign', () => {
  expect(formatWrappableEmail('ada.y@example.test').split('\u200b')).toEqual([
    'ada',
    '.y',
    '@example',
    '.test',
  ]);
});
